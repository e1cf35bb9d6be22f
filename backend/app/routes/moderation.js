import { pageOf, pageQuery, userIdParams } from '#core/schemas/common.js';
import {
  decision,
  decisionInput,
  filedReport,
  moderationCase,
  reportInput,
  suspension,
} from '#core/schemas/safety.js';
import { route } from '../http/route.js';
import {
  decideCase,
  listCases,
  listDecisions,
  listSuspended,
  unsuspend,
} from '../services/safety/moderation.js';
import { fileReport } from '../services/safety/reports.js';

export default async function moderationRoutes(app) {
  route(
    app,
    'POST /reports',
    { summary: 'Report a member, post, comment or message', body: reportInput, reply: filedReport },
    (ctx, { body }) => fileReport(ctx, body),
  );

  const access = 'moderator';
  const list = (path, summary, item, read) =>
    route(
      app,
      `GET ${path}`,
      { summary, access, query: pageQuery, reply: pageOf(item) },
      (ctx, { query }) => read(ctx, query.cursor),
    );

  list('/moderation/reports', 'List open cases, underage first', moderationCase, listCases);
  list('/moderation/decisions', 'List past decisions', decision, listDecisions);
  list('/moderation/suspensions', 'List suspended members', suspension, listSuspended);

  route(
    app,
    'POST /moderation/decisions',
    { summary: 'Decide a case', access, body: decisionInput },
    (ctx, { body }) => decideCase(ctx, body),
  );

  route(
    app,
    'DELETE /moderation/suspensions/:userId',
    { summary: 'Lift a suspension', access, params: userIdParams },
    (ctx, { params }) => unsuspend(ctx, params.userId),
  );
}
