import { idParams, pageOf } from '#core/schemas/common.js';
import {
  connection,
  connectionRequest,
  connectionsQuery,
  connectionState,
} from '#core/schemas/connections.js';
import { route } from '../http/route.js';
import {
  acceptRequest,
  declineRequest,
  listConnections,
  removeConnection,
  requestConnection,
} from '../services/connections.js';

export default async function connectionRoutes(app) {
  route(
    app,
    'GET /connections',
    {
      summary: 'List connections and requests',
      query: connectionsQuery,
      reply: pageOf(connection),
    },
    (ctx, { query }) => listConnections(ctx, query),
  );

  route(
    app,
    'POST /connections',
    { summary: 'Ask to connect', body: connectionRequest, reply: connectionState },
    (ctx, { body }) => requestConnection(ctx, body.userId),
  );

  route(
    app,
    'POST /connections/:id/accept',
    { summary: 'Accept a request', params: idParams, reply: connectionState },
    (ctx, { params }) => acceptRequest(ctx, params.id),
  );

  route(
    app,
    'POST /connections/:id/decline',
    { summary: 'Decline a request, silently', params: idParams, reply: connectionState },
    (ctx, { params }) => declineRequest(ctx, params.id),
  );

  route(
    app,
    'DELETE /connections/:id',
    { summary: 'Cancel a request or remove a connection', params: idParams },
    (ctx, { params }) => removeConnection(ctx, params.id),
  );
}
