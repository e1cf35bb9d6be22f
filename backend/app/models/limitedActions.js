export async function countActionsSince(db, { userId, kind }, since) {
  const { count } = await db
    .selectFrom('limitedActions')
    .select(db.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .where('createdAt', '>', since)
    .executeTakeFirst();
  return count;
}

export const insertAction = (db, action) =>
  db.insertInto('limitedActions').values(action).execute();
