import { findBlock } from '../../models/blocks.js';
import { findConversationIds } from '../../models/conversations.js';
import { findReports } from '../../models/reports.js';
import { findVisibleUser } from './members.js';

/** A block must not keep the blocker from reporting what led to it. */
export const hasBlocked = async ({ db, viewer }, blockedId) =>
  Boolean(await findBlock(db, { blockerId: viewer.id, blockedId }));

/** Someone who blocks first can still be reported from the conversation that remains. */
export const canReportMember = async (ctx, userId) =>
  Boolean(await findVisibleUser(ctx, userId)) ||
  (await findConversationIds(ctx.db, ctx.viewer.id, [userId])).size > 0;

export async function canSeeEvidence({ db, viewer }, reportId) {
  if (viewer.role !== 'moderator') return false;
  const [report] = await findReports(db, { id: reportId, state: 'open' });
  return Boolean(report) && report.subjectId !== viewer.id;
}
