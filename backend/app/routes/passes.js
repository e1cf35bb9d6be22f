import * as z from 'zod';
import { userIdParams } from '#core/schemas/common.js';
import { route } from '../http/route.js';
import { countPasses, pass, undoAllPasses, undoPass } from '../services/passes.js';

export default async function passRoutes(app) {
  route(
    app,
    'PUT /passes/:userId',
    { summary: 'Leave a member out of Discover', params: userIdParams },
    (ctx, { params }) => pass(ctx, params.userId),
  );

  route(
    app,
    'DELETE /passes/:userId',
    { summary: 'Undo a pass', params: userIdParams },
    (ctx, { params }) => undoPass(ctx, params.userId),
  );

  route(app, 'DELETE /passes', { summary: 'Bring back everyone you passed' }, undoAllPasses);

  route(
    app,
    'GET /passes/count',
    { summary: 'Count the members you passed', reply: z.object({ count: z.int() }) },
    countPasses,
  );
}
