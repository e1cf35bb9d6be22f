/** Newest first. */
export const findCodesSince = (db, emailHash, since) =>
  db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .where('createdAt', '>', since)
    .orderBy('id', 'desc')
    .execute();

export const insertCode = (db, code) =>
  db.insertInto('signInCodes').values(code).returning('id').executeTakeFirst();

export const setTriesLeft = (db, id, triesLeft) =>
  db.updateTable('signInCodes').set({ triesLeft }).where('id', '=', id).execute();

export const deleteCode = (db, id) => db.deleteFrom('signInCodes').where('id', '=', id).execute();
