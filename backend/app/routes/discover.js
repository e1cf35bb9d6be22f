import { pageOf, pageQuery } from '#core/schemas/common.js';
import { discoverCard } from '#core/schemas/users.js';
import { route } from '../http/route.js';
import { discover } from '../services/discover.js';

export default async function discoverRoutes(app) {
  route(
    app,
    'GET /discover',
    {
      summary: 'List the members who fit you, most compatible first',
      query: pageQuery,
      reply: pageOf(discoverCard),
    },
    (ctx, { query }) => discover(ctx, query.cursor),
  );
}
