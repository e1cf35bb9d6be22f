import { visibleTo } from './visibility/members.js';

export const insertPass = (db, pass) =>
  db
    .insertInto('passes')
    .values(pass)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Deletes the passes that match every field of `match`, and tells whether there were any. */
export async function deletePasses(db, match) {
  const query = db.deleteFrom('passes').where((eb) => eb.and(match));
  return (await query.executeTakeFirst()).numDeletedRows > 0;
}

export async function findPassedIds(db, userId) {
  const query = db.selectFrom('passes').select('passedId').where('userId', '=', userId);
  return (await query.execute()).map(({ passedId }) => passedId);
}

export const countVisiblePasses = (db, userId) =>
  db
    .selectFrom('passes')
    .innerJoin('users', 'users.id', 'passedId')
    .select(db.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where(visibleTo(userId, 'users'))
    .executeTakeFirst();
