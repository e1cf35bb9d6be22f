import { lockingRows } from './dialect.js';
import { userFromRow } from './users.js';

export async function findViewerByToken(db, tokenHash, renewedSince) {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.id as sessionId')
    .where('tokenHash', '=', tokenHash)
    .where('renewedAt', '>', renewedSince)
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;
  const { sessionId, ...user } = row;
  return { sessionId, viewer: userFromRow(user) };
}

/** The status of the member behind a session, if the session still exists. */
export async function findSessionStatus(db, id) {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('users.status')
    .where('sessions.id', '=', id)
    .executeTakeFirst();
  return row?.status;
}

export const lockSession = (db, id) =>
  lockingRows(db, db.selectFrom('sessions').selectAll().where('id', '=', id)).executeTakeFirst();

export const insertSession = (db, session) => db.insertInto('sessions').values(session).execute();

export const updateSession = (db, id, change) =>
  db.updateTable('sessions').set(change).where('id', '=', id).execute();

/** Deletes the sessions that match every field of `match`, and returns their ids. */
export async function deleteSessions(db, match) {
  const query = db.deleteFrom('sessions').where((eb) => eb.and(match));
  return (await query.returning('id').execute()).map(({ id }) => id);
}
