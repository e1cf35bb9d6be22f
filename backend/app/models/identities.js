export const findIdentity = (db, identity) =>
  db
    .selectFrom('identities')
    .select('userId')
    .where((eb) => eb.and(identity))
    .executeTakeFirst();

export const insertIdentity = (db, identity) =>
  db.insertInto('identities').values(identity).execute();

/** Returns what it deleted. */
export const deleteIdentities = (db, userId) =>
  db
    .deleteFrom('identities')
    .where('userId', '=', userId)
    .returning(['provider', 'subject'])
    .execute();

export const insertNonce = (db, nonce) => db.insertInto('nonces').values(nonce).execute();

/** Whether the nonce was there to be used up. */
export async function takeNonce(db, hash, issuedSince) {
  const query = db
    .deleteFrom('nonces')
    .where('hash', '=', hash)
    .where('createdAt', '>', issuedSince);
  return (await query.executeTakeFirst()).numDeletedRows > 0;
}

export const findBan = (db, identityHash) =>
  db.selectFrom('bans').selectAll().where('identityHash', '=', identityHash).executeTakeFirst();

export const insertBan = (db, identityHash) =>
  db
    .insertInto('bans')
    .values({ identityHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
