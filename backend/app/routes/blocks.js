import { pageOf, pageQuery, userIdParams } from '#core/schemas/common.js';
import { member } from '#core/schemas/users.js';
import { route } from '../http/route.js';
import { block, listBlocked, unblock } from '../services/blocks.js';

export default async function blockRoutes(app) {
  route(
    app,
    'GET /blocks',
    { summary: 'List the members you blocked', query: pageQuery, reply: pageOf(member) },
    (ctx, { query }) => listBlocked(ctx, query.cursor),
  );

  route(
    app,
    'PUT /blocks/:userId',
    { summary: 'Block a member', params: userIdParams },
    (ctx, { params }) => block(ctx, params.userId),
  );

  route(
    app,
    'DELETE /blocks/:userId',
    { summary: 'Unblock a member', params: userIdParams },
    (ctx, { params }) => unblock(ctx, params.userId),
  );
}
