import { PAGE_SIZE } from '#core/limits.js';
import { toIso } from '#core/time.js';
import { notFound, orNotFound, SetupError } from '../../errors.js';
import { deleteFinishedReports } from '../../models/purge.js';
import {
  findOpenReportsOn,
  findReports,
  insertDecision,
  pageCases,
  pageDecisions,
  pageSuspended,
  updateReports,
} from '../../models/reports.js';
import { findUser, findUserByEmail } from '../../models/users.js';
import { newId } from '../../secrets.js';
import { changeUser } from '../accounts.js';
import { transact } from '../context.js';
import { pushLive } from '../live.js';
import { photoUrl } from '../photos/links.js';
import { isAutoHidden, lockSubject, updateHold } from './reports.js';
import { TARGETS } from './targets.js';

const presentReport = (ctx, { evidence, createdAt, ...report }) => ({
  ...report,
  evidence: { ...evidence, photoUrls: evidence.photoKeys.map((key) => photoUrl(ctx, key)) },
  createdAt: toIso(createdAt),
});

export async function listCases(ctx, cursor) {
  const page = await pageCases(ctx.db, ctx.viewer.id, cursor);
  const open = await findOpenReportsOn(
    ctx.db,
    page.items.map(({ targetId }) => targetId),
  );
  const items = page.items.flatMap(({ targetType, targetId }) => {
    const reports = open.filter((report) => report.targetId === targetId);
    if (reports.length === 0) return [];
    return {
      targetType,
      targetId,
      underage: reports.some(({ reason }) => reason === 'underage'),
      autoHidden: isAutoHidden(targetType, reports),
      reportCount: reports.length,
      openedAt: toIso(reports.at(-1).createdAt),
      reports: reports.slice(0, PAGE_SIZE).map((report) => presentReport(ctx, report)),
    };
  });
  return { ...page, items };
}

const record = ({ db, viewer, now }, decision) =>
  insertDecision(db, { id: newId(), moderatorId: viewer.id, createdAt: now, ...decision });

/** The open reports on a target, kept from other moderators until the transaction ends. */
async function lockCase(ctx, target) {
  const findOpen = () => findReports(ctx.db, { ...target, state: 'open' });
  const { subjectId } = orNotFound((await findOpen())[0]);
  if (subjectId === ctx.viewer.id) throw notFound();
  await lockSubject(ctx, subjectId);
  const reports = await findOpen();
  return { subjectId: orNotFound(reports[0]).subjectId, reports };
}

function commonestReason(reports) {
  const count = (reason) => reports.filter((report) => report.reason === reason).length;
  return reports.map(({ reason }) => reason).sort((a, b) => count(b) - count(a))[0];
}

async function carryOut(ctx, action, { targetType, targetId }, { subjectId, reports }) {
  const { hide, restore } = TARGETS[targetType];
  if (action === 'dismiss') {
    const upheld = await findReports(ctx.db, { targetType, targetId, state: 'actioned' });
    if (upheld.length === 0) await restore?.(ctx, targetId);
    return;
  }
  // A suspended profile is hidden whole, and stays whole in case the suspension is lifted.
  if (action === 'hide' || targetType !== 'user') await hide(ctx, targetId);
  const subject = await findUser(ctx.db, subjectId);
  if (action === 'suspend' && subject.status === 'active') {
    await changeUser(ctx, subject, {
      status: 'suspended',
      suspensionReason: commonestReason(reports),
    });
  }
  pushLive(ctx, [subjectId], 'account:changed');
}

export async function decideCase(ctx, { action, note, ...target }) {
  const { db, viewer, now } = ctx;
  const { subjectId, reports } = await lockCase(ctx, target);
  const state = action === 'dismiss' ? 'dismissed' : 'actioned';
  await updateReports(db, { ...target, state: 'open' }, { state, handledBy: viewer.id });
  if (subjectId) {
    await carryOut(ctx, action, target, { subjectId, reports });
    await updateHold(ctx, subjectId);
    await record(ctx, { ...target, subjectId, action, note });
  } else {
    await record(ctx, { targetType: target.targetType, action, note: '' });
  }
  await deleteFinishedReports(db, now);
}

export async function unsuspend(ctx, userId) {
  await lockSubject(ctx, userId);
  const user = await findUser(ctx.db, userId);
  if (!user || user.status === 'deleted') throw notFound();
  if (user.status === 'active') return;
  await changeUser(ctx, user, { status: 'active', suspensionReason: null });
  await record(ctx, {
    subjectId: userId,
    targetType: 'user',
    targetId: userId,
    action: 'unsuspend',
    note: '',
  });
}

export const listSuspended = ({ db }, cursor) => pageSuspended(db, cursor);

export async function listDecisions({ db, viewer }, cursor) {
  const page = await pageDecisions(db, viewer.id, cursor);
  return { ...page, items: page.items.map((row) => ({ ...row, createdAt: toIso(row.createdAt) })) };
}

export const setRole = (ctx, email, role) =>
  transact(ctx, async (tx) => {
    const user = await findUserByEmail(tx.db, email);
    if (!user)
      throw new SetupError(`No account has the address ${email}. They need to sign in once first.`);
    await changeUser(tx, user, { role });
    pushLive(tx, [user.id], 'account:changed');
  });
