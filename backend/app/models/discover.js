import { seemsPending } from './connections.js';
import { scanKey } from './dialect.js';

const USERS_PER_READ = 2500;

const RANKED_COLUMNS = [
  'id',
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
    .select((eb) => eb.and({ status: 'active', held: 0 }).as('discoverable'))
    .where('onboarded', '=', 1)
    .where('status', '!=', 'deleted');

/** Leaner than `userFromRow`, since a start reads every member. Flags stay 0 or 1. */
async function readUsers(query) {
  const users = await query.execute();
  for (const user of users) user.interestedIn = JSON.parse(user.interestedIn);
  return users;
}

export const findRankedUsers = (db, ids) => readUsers(rankedUsers(db).where('id', 'in', ids));

/** Every ranked user, a few thousand at a time. */
export async function* readAllRankedUsers(db) {
  const { column, start } = scanKey(db);
  const query = rankedUsers(db)
    .select(`${column} as scanned`)
    .orderBy(column)
    .limit(USERS_PER_READ);
  for (let after = start; after !== undefined;) {
    const users = await readUsers(query.where(column, '>', after));
    yield users;
    after = users.at(-1)?.scanned;
  }
}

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
