import { sql } from 'kysely';
import { readPage } from './paging.js';

/** Added to a case's opening time, this sorts it after every underage case. */
const AFTER_ANY_TIME = 10 ** 15;

const fromRow = (row) => ({ ...row, evidence: JSON.parse(row.evidence) });

const reports = (db) => db.selectFrom('reports').selectAll();

/** The reports that match every field of `match`, newest first. */
export async function findReports(db, match) {
  const query = reports(db).where((eb) => eb.and(match));
  return (await query.orderBy('createdAt', 'desc').execute()).map(fromRow);
}

export async function findOpenReportsOn(db, targetIds) {
  if (targetIds.length === 0) return [];
  const query = reports(db).where('state', '=', 'open').where('targetId', 'in', targetIds);
  return (await query.orderBy('createdAt', 'desc').execute()).map(fromRow);
}

/** A condition on rows with a `subjectId`: moderators never see what is about themselves. */
const notAbout = (moderatorId) => sql`coalesce("subjectId", '') != ${moderatorId}`;

/** Targets with open reports: underage first, then the longest waiting. */
export function pageCases(db, moderatorId, cursor) {
  const priority = sql`min("createdAt" + case when reason = 'underage' then 0 else ${sql.lit(AFTER_ANY_TIME)} end)`;
  const cases = db
    .selectFrom('reports')
    .select(['targetType', 'targetId', priority.as('priority')])
    .where('state', '=', 'open')
    .where(notAbout(moderatorId))
    .groupBy(['targetType', 'targetId']);
  return readPage(db.selectFrom(cases.as('cases')).selectAll(), {
    cursor,
    by: ['priority', 'targetId'],
    order: 'asc',
  });
}

export const insertReport = (db, report) =>
  db
    .insertInto('reports')
    .values({ ...report, evidence: JSON.stringify(report.evidence) })
    .execute();

export const updateReports = (db, match, change) =>
  db
    .updateTable('reports')
    .set(change)
    .where((eb) => eb.and(match))
    .execute();

export const insertDecision = (db, decision) =>
  db.insertInto('decisions').values(decision).execute();

export const pageDecisions = (db, moderatorId, cursor) =>
  readPage(
    db
      .selectFrom('decisions')
      .leftJoin('users as moderator', 'moderator.id', 'moderatorId')
      .leftJoin('users as subject', 'subject.id', 'subjectId')
      .selectAll('decisions')
      .select(['moderator.displayName as moderatorName', 'subject.displayName as subjectName'])
      .where(notAbout(moderatorId)),
    { cursor, by: ['decisions.createdAt', 'decisions.id'] },
  );

export const pageSuspended = (db, cursor) =>
  readPage(
    db
      .selectFrom('users')
      .select(['id', 'displayName', 'suspensionReason', 'createdAt'])
      .where('status', '=', 'suspended'),
    { cursor, by: ['createdAt', 'id'] },
  );
