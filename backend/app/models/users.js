import { lockingRows } from './dialect.js';
import { visibleTo } from './visibility/members.js';

const FLAGS = [
  'held',
  'sample',
  'onboarded',
  'showDistance',
  'showAge',
  'showFullPatterns',
  'publicPosts',
  'alwaysReveal',
];
const JSON_FIELDS = ['interestedIn', 'photoKeys', 'notify'];

function convert(record, convertFlag, convertJson) {
  const result = { ...record };
  for (const name of FLAGS) if (name in record) result[name] = convertFlag(record[name]);
  for (const name of JSON_FIELDS) if (name in record) result[name] = convertJson(record[name]);
  return result;
}

export const userFromRow = (row) => row && convert(row, Boolean, JSON.parse);
export const userToRow = (user) => convert(user, Number, JSON.stringify);

const users = (db) => db.selectFrom('users').selectAll();

export const findUser = async (db, id) =>
  userFromRow(await users(db).where('id', '=', id).executeTakeFirst());

/** Reads a user and keeps their other writes waiting until the transaction ends. */
export const lockUser = async (db, id) =>
  userFromRow(await lockingRows(db, users(db).where('id', '=', id)).executeTakeFirst());

export const findUserByEmail = async (db, email) =>
  userFromRow(await users(db).where('email', '=', email).executeTakeFirst());

export async function findVisibleUsers(db, viewerId, ids) {
  if (ids.length === 0) return [];
  const rows = await users(db).where('id', 'in', ids).where(visibleTo(viewerId, 'users')).execute();
  return rows.map(userFromRow);
}

export const findUserStatuses = async (db, ids) =>
  ids.length === 0
    ? []
    : db.selectFrom('users').select(['id', 'status']).where('id', 'in', ids).execute();

export async function lockUserIdsAfter(db, id, limit) {
  const query = db.selectFrom('users').select('id').where('id', '>', id).orderBy('id').limit(limit);
  return (await lockingRows(db, query).execute()).map((row) => row.id);
}

export const insertUser = (db, user) => db.insertInto('users').values(userToRow(user)).execute();

export const updateUser = (db, id, change) =>
  db.updateTable('users').set(userToRow(change)).where('id', '=', id).execute();

/** Whether any user matches every field of `match`. */
export async function hasUser(db, match = {}) {
  const query = db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and(match));
  return Boolean(await query.limit(1).executeTakeFirst());
}
