import { idParams, pageOf } from '#core/schemas/common.js';
import { garden, reactionParams, reactor, reactorsQuery } from '#core/schemas/posts.js';
import { route } from '../http/route.js';
import { addReaction, listReactors, removeReaction } from '../services/reactions.js';
import { readGarden } from '../services/garden.js';

export default async function reactionRoutes(app) {
  route(
    app,
    'PUT /posts/:id/reactions/:kind',
    { summary: 'Send a flower or a heart', params: reactionParams },
    (ctx, { params }) => addReaction(ctx, params.id, params.kind),
  );

  route(
    app,
    'DELETE /posts/:id/reactions/:kind',
    { summary: 'Take a flower or a heart back', params: reactionParams },
    (ctx, { params }) => removeReaction(ctx, params.id, params.kind),
  );

  route(
    app,
    'GET /posts/:id/reactions',
    {
      summary: 'List who reacted: everyone on your own post, else your connections',
      params: idParams,
      query: reactorsQuery,
      reply: pageOf(reactor),
    },
    (ctx, { params, query }) => listReactors(ctx, params.id, query),
  );

  route(
    app,
    'GET /garden',
    { summary: 'See the flowers and hearts that you received', reply: garden },
    readGarden,
  );
}
