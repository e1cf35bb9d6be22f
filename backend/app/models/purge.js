import { sql } from 'kysely';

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

const mentions = (column, id) => sql`replace(${sql.ref(column)}, ${id}, '') != ${sql.ref(column)}`;

/** Deletes a member's row. Foreign keys take all that is theirs, but for what this clears first. */
export async function purgeUser(db, id) {
  const ownMedia = db.selectFrom('media').select('key').where('ownerId', '=', id);
  const steps = [
    db.deleteFrom('mediaUses').where('kind', '!=', 'evidence').where('key', 'in', ownMedia),
    db.updateTable('reports').set({ note: '' }).where('reporterId', '=', id),
    db.updateTable('decisions').set({ note: '', targetId: null }).where('subjectId', '=', id),
    db.updateTable('decisions').set({ note: '' }).where('moderatorId', '=', id),
    db.deleteFrom('replies').where(mentions('reply', id)),
    db.deleteFrom('changes').where(mentions('data', id)),
    db.deleteFrom('users').where('id', '=', id),
  ];
  for (const step of steps) await step.execute();
}
