import { sql } from 'kysely';
import { DECLINE_SILENCE } from '#core/limits.js';
import { readPage } from './paging.js';
import { visibleTo } from './visibility/members.js';

const between = (a, b) => (eb) =>
  eb.or([eb.and({ requesterId: a, addresseeId: b }), eb.and({ requesterId: b, addresseeId: a })]);

/** A request that its sender sees as pending, which a declined one is for 30 days. */
export const seemsPending = (now) => (eb) =>
  eb.or([
    eb('state', '=', 'pending'),
    eb.and([eb('state', '=', 'declined'), eb('declinedAt', '>', now - DECLINE_SILENCE)]),
  ]);

/** The connections and requests that the viewer knows to be open. */
const openTo = (db, viewerId, now) =>
  db
    .selectFrom('connections')
    .selectAll('connections')
    .where((eb) =>
      eb.or([
        eb.and([eb('addresseeId', '=', viewerId), eb('state', 'in', ['pending', 'accepted'])]),
        eb.and([
          eb('requesterId', '=', viewerId),
          eb.or([eb('state', '=', 'accepted'), seemsPending(now)(eb)]),
        ]),
      ]),
    );

export const findConnection = (db, id) =>
  db.selectFrom('connections').selectAll().where('id', '=', id).executeTakeFirst();

export const findOpenConnection = (db, viewerId, otherId, now) =>
  openTo(db, viewerId, now).where(between(viewerId, otherId)).executeTakeFirst();

export async function lastDeclinedAt(db, { requesterId, addresseeId }) {
  const { declinedAt } = await db
    .selectFrom('connections')
    .select(db.fn.max('declinedAt').as('declinedAt'))
    .where((eb) => eb.and({ requesterId, addresseeId }))
    .executeTakeFirst();
  return declinedAt;
}

export function pageConnections(db, viewerId, now, { state, direction, cursor }) {
  const otherId = sql`case when "requesterId" = ${viewerId} then "addresseeId" else "requesterId" end`;
  const query = openTo(db, viewerId, now)
    .innerJoin('users', (join) => join.on('users.id', '=', otherId))
    .where(visibleTo(viewerId, 'users'))
    .$if(Boolean(state), (q) => q.where('state', state === 'accepted' ? '=' : '!=', 'accepted'))
    .$if(Boolean(direction), (q) =>
      q.where(direction === 'incoming' ? 'addresseeId' : 'requesterId', '=', viewerId),
    );
  return readPage(query, { cursor, by: ['connections.createdAt', 'connections.id'] });
}

export async function countIncomingRequests(db, viewerId) {
  const { count } = await db
    .selectFrom('connections')
    .innerJoin('users', 'users.id', 'requesterId')
    .select(db.fn.countAll().as('count'))
    .where((eb) => eb.and({ addresseeId: viewerId, state: 'pending' }))
    .where(visibleTo(viewerId, 'users'))
    .executeTakeFirst();
  return count;
}

export const insertConnection = (db, connection) =>
  db.insertInto('connections').values(connection).execute();

export const updateConnection = (db, id, change) =>
  db.updateTable('connections').set(change).where('id', '=', id).execute();

export const updateConnectionsBetween = (db, [a, b], change) =>
  db.updateTable('connections').set(change).where(between(a, b)).execute();
