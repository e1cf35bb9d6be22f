import { GAME_LIFETIME } from '#core/limits.js';
import { readPage } from './paging.js';
import { visibleTo } from './visibility/members.js';

const JSON_FIELDS = ['questionIds', 'frozenAnswers', 'guesses', 'answers'];

function convert(record, convertFlag, convertJson) {
  const result = { ...record };
  if ('revealed' in record) result.revealed = convertFlag(record.revealed);
  for (const name of JSON_FIELDS) if (record[name]) result[name] = convertJson(record[name]);
  return result;
}

const fromRow = (row) => row && convert(row, Boolean, JSON.parse);
const toRow = (game) => convert(game, Number, JSON.stringify);

/** The viewer's games with members whom they may see, each with the viewer's side of it. */
const gamesOf = (db, viewerId) =>
  db
    .selectFrom('gameSides')
    .innerJoin('games', 'games.id', 'gameSides.gameId')
    .innerJoin('users', 'users.id', 'gameSides.otherId')
    .selectAll('games')
    .select(['gameId', 'otherId', 'turn', 'activeAt'])
    .where('gameSides.userId', '=', viewerId)
    .where(visibleTo(viewerId, 'users'));

export const findGame = async (db, viewerId, id) =>
  fromRow(await gamesOf(db, viewerId).where('gameId', '=', id).executeTakeFirst());

/** A turn that nobody takes lapses by the clock alone, with no job to run. */
function hasTurn(turn, now) {
  const lapsedAt = now - GAME_LIFETIME;
  return turn === 'finished'
    ? (eb) => eb.or([eb('turn', '=', turn), eb('activeAt', '<=', lapsedAt)])
    : (eb) => eb.and([eb('turn', '=', turn), eb('activeAt', '>', lapsedAt)]);
}

export async function pageGames(db, viewerId, now, { turn, userId, cursor }) {
  const query = gamesOf(db, viewerId)
    .$if(Boolean(turn), (q) => q.where(hasTurn(turn, now)))
    .$if(Boolean(userId), (q) => q.where('otherId', '=', userId));
  const page = await readPage(query, { cursor, by: ['activeAt', 'gameId'] });
  return { ...page, items: page.items.map(fromRow) };
}

/**
 * The rounds in which one member guessed, or is guessing, another; oldest first. They are few,
 * since each completed one uses up five of the bank's questions.
 */
export async function findGuessRounds(db, guesserId, partnerId) {
  const rows = await db
    .selectFrom('games')
    .selectAll()
    .where((eb) => eb.and({ starterId: guesserId, partnerId, mode: 'guess' }))
    .where('state', 'in', ['open', 'completed'])
    .orderBy('createdAt')
    .execute();
  return rows.map(fromRow);
}

/** The game starts on the turn of `playerId`. */
export async function insertGame(db, game, playerId) {
  const side = (userId, otherId) => ({
    gameId: game.id,
    userId,
    otherId,
    turn: userId === playerId ? 'yours' : 'theirs',
    activeAt: game.createdAt,
  });
  await db.insertInto('games').values(toRow(game)).execute();
  await db
    .insertInto('gameSides')
    .values([side(game.starterId, game.partnerId), side(game.partnerId, game.starterId)])
    .execute();
}

export const updateGame = (db, id, change) =>
  db.updateTable('games').set(toRow(change)).where('id', '=', id).execute();

export const updateSide = (db, gameId, userId, change) =>
  db
    .updateTable('gameSides')
    .set(change)
    .where((eb) => eb.and({ gameId, userId }))
    .execute();

/** Expires two members' open games, and leaves neither of them a turn. */
export async function endGamesBetween(db, [a, b]) {
  const eitherWay = (first, second) => (eb) =>
    eb.or([eb.and({ [first]: a, [second]: b }), eb.and({ [first]: b, [second]: a })]);
  await db
    .updateTable('games')
    .set({ state: 'expired', frozenAnswers: null })
    .where(eitherWay('starterId', 'partnerId'))
    .where('state', '=', 'open')
    .execute();
  await db
    .updateTable('gameSides')
    .set({ turn: 'finished' })
    .where(eitherWay('userId', 'otherId'))
    .where('turn', '!=', 'finished')
    .execute();
}
