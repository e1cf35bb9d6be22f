import { game, pairRecord } from '#core/schemas/games.js';
import { SECOND } from '#core/time.js';
import { defineAction } from './actions';
import { api, definePagedList, defineQuery, refresh } from './api';
import { blockMember } from './blocks';
import { isGone } from './failure';
import { onLiveConnect, onLiveEvent } from './live';
import { alsoChanges, defineWrite } from './outbox/writeKinds';
import { findItem, removeItems } from './pages';
import { useCached, usePagedList, useQuery } from './queries';
import { saveValue, useSavedValue } from './savedValues';

const gamesList = definePagedList('games', {
  url: () => '/games',
  params: (filter) => filter,
  item: game,
});
const gameQuery = defineQuery('game', { url: (id) => `/games/${id}`, schema: game });
const recordQuery = defineQuery('guessRecord', {
  url: (userId) => `/users/${userId}/guess-record`,
  schema: pairRecord,
});

/** `filter` is `{ turn }` or `{ userId }`. */
export const useGames = (filter) => usePagedList(gamesList, filter);

export const useGuessRecord = (userId) => useQuery(recordQuery, userId, { skip: !userId });

/** No event tells of another member's answers, so after a nudge the record is polled. */
export const useNewAnswersWatch = (userId, isWaiting) =>
  useQuery(recordQuery, userId, { skip: !isWaiting, pollingInterval: 5 * SECOND });

/** Falls back on the game's row in the lists, so that a game never opened before opens offline. */
export function useGame(id) {
  const query = useQuery(gameQuery, id);
  const listed = [
    useCached(gamesList, { turn: 'yours' }),
    useCached(gamesList, { turn: 'theirs' }),
    useCached(gamesList, { turn: 'finished' }),
  ]
    .map((list) => list && findItem(list, (item) => item.id === id))
    .find(Boolean);
  return { ...query, data: query.data ?? (isGone(query.error) ? undefined : listed) };
}

const draftKey = (gameId) => `game:${gameId}`;
const NO_DRAFT = { step: 0, values: {}, text: '' };

/** What has been chosen or typed in a game so far. It stays on the device until the move lands. */
export function useGameDraft(gameId) {
  const [draft = NO_DRAFT, save] = useSavedValue(draftKey(gameId));
  return [draft, (change) => save({ ...draft, ...change })];
}

const changedBy = ({ gameId }) => ['games', ['game', gameId], 'guessRecord'];

/** A move of `{ gameId, ...body }`. `whileWaiting(body)` gives the fields that it is sure to change. */
function defineMove(kind, path, whileWaiting, options) {
  const apply = (draft, { gameId, ...body }, { reply }) => {
    if (draft?.id === gameId) Object.assign(draft, reply ?? whileWaiting(body));
  };
  return defineWrite(kind, {
    target: ({ gameId }) => `game:${gameId}`,
    request: ({ gameId, ...data }) => ({ url: `/games/${gameId}/${path}`, data }),
    schema: game,
    changes: {
      game: apply,
      games: (list, move, context) =>
        apply(
          findItem(list, ({ id }) => id === move.gameId),
          move,
          context,
        ),
    },
    refreshes: changedBy,
    onDone: ({ gameId }, { dispatch }) => dispatch(saveValue(draftKey(gameId), undefined)),
    onRefused: (move, { dispatch }) => dispatch(refresh(...changedBy(move))),
    ...options,
  });
}

export const lockInGuesses = defineMove('lockInGuesses', 'guesses', ({ guesses }) => ({
  guesses,
  turn: 'theirs',
}));

export const revealRound = defineMove('revealRound', 'reveal', () => ({
  revealed: true,
  turn: 'finished',
}));

export const answerAsk = defineMove('answerAsk', 'answers', (replies) => ({
  answers: {},
  ...replies,
  turn: 'finished',
}));

export const markGameSeen = defineMove('markGameSeen', 'seen', () => ({ turn: 'finished' }), {
  isQuiet: () => true,
});

export const useStartGame = defineAction('startGame', {
  request: (data) => ({ url: '/games', data }),
  schema: game,
  refreshes: ['games', 'guessRecord'],
  onDone: (_input, { reply, dispatch }) =>
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'game', arg: reply.id, value: reply }])),
});

export const useNudge = defineAction('nudge', {
  request: ({ userId }) => ({ url: `/users/${userId}/nudge` }),
  changes: {
    guessRecord(record, { userId }) {
      if (record.member.id === userId) record.nudged = true;
    },
  },
});

alsoChanges(blockMember, {
  games: (list, { userId }) => removeItems(list, ({ member }) => member.id === userId),
});

const refreshGames = ({ dispatch }) => dispatch(refresh('games', 'game', 'guessRecord'));

onLiveEvent('game:changed', (change, { dispatch }) => dispatch(refresh(...changedBy(change))));
onLiveEvent('connection:changed', (_data, store) => refreshGames(store));
onLiveConnect(refreshGames);
