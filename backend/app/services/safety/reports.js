import { REPORTERS_TO_HIDE, REPORTS_PER_DAY } from '#core/limits.js';
import { DAY, HOUR } from '#core/time.js';
import { badInput, notFound, orNotFound } from '../../errors.js';
import { lock } from '../../models/dialect.js';
import { setMediaUses } from '../../models/media.js';
import { findReports, insertReport } from '../../models/reports.js';
import { findUser } from '../../models/users.js';
import { newId } from '../../secrets.js';
import { changeUser } from '../accounts.js';
import { spendDailyAllowance } from '../dailyLimit.js';
import { hasBlocked } from '../visibility/reports.js';
import { TARGETS } from './targets.js';

/** Evidence outlasts a deleted account by at most 30 days; the job that ends it runs hourly. */
export const evidenceExpiry = (deletedAt) => deletedAt + 30 * DAY - HOUR;

/** Reports and decisions about one member, and their deletion, happen one at a time. */
export const lockSubject = ({ db }, subjectId) => lock(db, `subject:${subjectId}`);

export const isAutoHidden = (targetType, openReports) =>
  Boolean(TARGETS[targetType].restore) &&
  openReports.filter(({ counts }) => counts).length >= REPORTERS_TO_HIDE;

/** Holds a member back from strangers for as long as an underage report on them is open. */
export async function updateHold(ctx, subjectId) {
  const subject = await findUser(ctx.db, subjectId);
  const held = (await findReports(ctx.db, { subjectId, state: 'open', holds: 1 })).length > 0;
  if (subject.held !== held) await changeUser(ctx, subject, { held });
}

async function lockReportable(ctx, { targetType, targetId }) {
  const { read, isOpenTo } = TARGETS[targetType];
  const content = orNotFound(await read(ctx, targetId));
  const { subjectId } = content;
  if (subjectId === ctx.viewer.id) throw badInput('self', 'You cannot do this with yourself.');
  if (!(await isOpenTo(ctx, targetId)) && !(await hasBlocked(ctx, subjectId))) throw notFound();
  await lockSubject(ctx, subjectId);
  return content;
}

export async function fileReport(ctx, { reason, note, ...target }) {
  const { db, viewer, now } = ctx;
  const { subjectId, text, photoKeys } = await lockReportable(ctx, target);
  const earlier = await findReports(db, { ...target, reporterId: viewer.id });
  const same = earlier.find(
    (report) => report.state === 'open' && report.reason === reason && report.note === note,
  );
  if (same) return same;

  await spendDailyAllowance(ctx, {
    kind: 'report',
    max: REPORTS_PER_DAY,
    code: 'tooManyReports',
    message: `You can send ${REPORTS_PER_DAY} reports a day.`,
  });
  const subject = await findUser(db, subjectId);
  const dismissed = earlier.filter(({ state }) => state === 'dismissed');
  const isUnderage = (report) => report.reason === 'underage';
  const report = {
    id: newId(),
    ...target,
    reporterId: viewer.id,
    subjectId,
    reason,
    note,
    evidence: { displayName: subject.displayName, text, photoKeys },
    counts: Number(earlier.length === 0),
    holds: Number(isUnderage({ reason }) && !dismissed.some(isUnderage)),
    state: 'open',
    createdAt: now,
    expiresAt: subject.deletedAt && evidenceExpiry(subject.deletedAt),
  };
  await insertReport(db, report);
  await setMediaUses(db, { kind: 'evidence', targetId: report.id }, photoKeys);

  if (isAutoHidden(target.targetType, await findReports(db, { ...target, state: 'open' }))) {
    await TARGETS[target.targetType].hide(ctx, target.targetId);
  }
  await updateHold(ctx, subjectId);
  return report;
}
