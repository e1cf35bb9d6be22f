export const findReply = (db, userId, key) =>
  db
    .selectFrom('replies')
    .selectAll()
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();

export const insertReply = (db, reply) => db.insertInto('replies').values(reply).execute();
