import { seemsPending } from './connections.js';
import { userFromRow } from './users.js';

const RANKED_COLUMNS = [
  'id',
  'status',
  'held',
  'birthDate',
  'intent',
  'gender',
  'interestedIn',
  'ageMin',
  'ageMax',
  'showDistance',
  'lat',
  'lng',
  'packedProfile',
  'answerCount',
];

const rankedUsers = (db) =>
  db
    .selectFrom('users')
    .select(RANKED_COLUMNS)
    .where('onboarded', '=', 1)
    .where('status', '!=', 'deleted');

const readUsers = async (query) => (await query.execute()).map(userFromRow);

export const findRankedUsers = (db, ids) => readUsers(rankedUsers(db).where('id', 'in', ids));

export const findRankedUsersAfter = (db, id, limit) =>
  readUsers(rankedUsers(db).where('id', '>', id).orderBy('id').limit(limit));

/**
 * Those with whom the viewer has nothing left to decide: blocks either way, connections, the
 * viewer's own requests, and those the viewer declined, unless a new request of theirs is waiting.
 */
export async function findSettledIds(db, viewerId, now) {
  const others = (table, own, other) =>
    db.selectFrom(table).select(`${other} as id`).where(own, '=', viewerId);
  const askedByViewer = others('connections', 'requesterId', 'addresseeId');
  const askedViewer = others('connections', 'addresseeId', 'requesterId');
  const rows = await askedViewer
    .where('declinedAt', 'is not', null)
    .except(askedViewer.where('state', '=', 'pending'))
    .unionAll([
      askedViewer.where('state', '=', 'accepted'),
      askedByViewer.where((eb) => eb.or([eb('state', '=', 'accepted'), seemsPending(now)(eb)])),
      others('blocks', 'blockerId', 'blockedId'),
      others('blocks', 'blockedId', 'blockerId'),
    ])
    .execute();
  return rows.map(({ id }) => id);
}
