import { sql } from 'kysely';
import { idList } from './dialect.js';
import { inSlices } from './slices.js';

export async function findUserIdsDeletedBefore(db, time) {
  const query = db.selectFrom('users').select('id').where('status', '=', 'deleted');
  return (await query.where('deletedAt', '<=', time).execute()).map(({ id }) => id);
}

/** Starts the clock on the reports about a member who has deleted their account. */
export const expireReportsOf = (db, userId, expiresAt) =>
  db.updateTable('reports').set({ expiresAt }).where('subjectId', '=', userId).execute();

/** Deletes, with their evidence, the reports about deleted accounts that are decided or out of time. */
export async function deleteFinishedReports(db, now) {
  const finished = db
    .selectFrom('reports')
    .select('id')
    .where('expiresAt', 'is not', null)
    .where((eb) => eb.or([eb('state', '!=', 'open'), eb('expiresAt', '<=', now)]));
  await db
    .deleteFrom('mediaUses')
    .where('kind', '=', 'evidence')
    .where('targetId', 'in', finished)
    .execute();
  await db.deleteFrom('reports').where('id', 'in', finished).execute();
}

/** Deletes the passes, saved replies and entries of the change log that name these members. */
export async function deleteMentionsOf(db, ids) {
  if (ids.length === 0) return;
  const mentioning = (table, column) =>
    db.deleteFrom(table).where(sql`exists (
      select 1 from ${idList(db, ids)} as ids
      where replace(${sql.ref(column)}, ids.value, '') != ${sql.ref(column)}
    )`);
  const passes = db.deleteFrom('passes').where('passedId', 'in', idList(db, ids));
  await inSlices(db, 'passes', 'userId', passes);
  await inSlices(db, 'replies', 'userId', mentioning('replies', 'reply'));
  await inSlices(db, 'changes', 'id', mentioning('changes', 'data'));
}

/** Deletes a member's row. Foreign keys take all that is theirs, but for what this clears first. */
export async function purgeUser(db, id) {
  const ownMedia = db.selectFrom('media').select('key').where('ownerId', '=', id);
  const steps = [
    db.deleteFrom('mediaUses').where('kind', '!=', 'evidence').where('key', 'in', ownMedia),
    db.updateTable('reports').set({ note: '' }).where('reporterId', '=', id),
    db.updateTable('decisions').set({ note: '', targetId: null }).where('subjectId', '=', id),
    db.updateTable('decisions').set({ note: '' }).where('moderatorId', '=', id),
    db.deleteFrom('users').where('id', '=', id),
  ];
  for (const step of steps) await step.execute();
}
