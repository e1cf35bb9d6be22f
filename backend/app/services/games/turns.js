import { GAME_LIFETIME } from '#core/limits.js';
import { SCALE_VALUES } from '#core/patterns.js';
import { badInput, notAllowed, wrongState } from '../../errors.js';
import { insertGame, updateGame, updateSide } from '../../models/games.js';
import { newId } from '../../secrets.js';
import { pushLive } from '../live.js';
import { notify } from '../notifications.js';
import { questionById } from '../questions.js';
import { connectedUser, lockPair } from '../visibility/members.js';
import { showGame, visibleGame } from './games.js';
import { stateOf } from './present.js';

/** The member to play with, once nothing else can change between the two. */
export async function lockPartner(ctx, userId) {
  if (userId === ctx.viewer.id) throw badInput('self', 'You cannot do this with yourself.');
  await lockPair(ctx, userId);
  return connectedUser(ctx, userId);
}

/** A game of `mode` in which the viewer is the `player` (`starterId` or `partnerId`). */
export async function lockGame(ctx, id, { mode, player }) {
  const { otherId } = await visibleGame(ctx, id);
  const other = await lockPartner(ctx, otherId);
  const game = await visibleGame(ctx, id);
  if (game.mode !== mode) throw wrongState('wrongMode', 'This game is not played that way.');
  if (game[player] !== ctx.viewer.id) {
    throw notAllowed('notYourMove', 'Only the other player can do this.');
  }
  return { game, other };
}

export function checkOpen(ctx, game) {
  const state = stateOf(ctx, game);
  if (state === 'expired') throw wrongState('gameExpired', 'This game has ended.');
  if (state !== 'open') throw wrongState('alreadyPlayed', 'This game has already been played.');
}

const valuesOf = (question) =>
  question.type === 'scale' ? SCALE_VALUES : question.options.map((option) => option.id);

/** Judges `values` by the questions alone, so that no refusal depends on a stored answer. */
export function checkValues(ctx, game, values) {
  for (const [questionId, value] of Object.entries(values)) {
    if (!game.questionIds.includes(questionId)) {
      throw badInput('foreignQuestion', `${questionId} is not a question of this game.`);
    }
    if (!valuesOf(questionById(ctx, questionId)).includes(value)) {
      throw badInput(
        'invalidAnswer',
        `${questionId} takes the id of one of its options, or on a scale a number from 1 to 5.`,
      );
    }
  }
}

async function announce(ctx, { id: gameId, mode }, otherId, kind) {
  pushLive(ctx, [ctx.viewer.id, otherId], 'game:changed', { gameId });
  const target = { type: 'game', id: gameId };
  await notify(ctx, { userId: otherId, kind, actorId: ctx.viewer.id, target, detail: mode });
  return showGame(ctx, gameId);
}

/** Starts the viewer's game on the turn of `playerId`, and tells the partner. */
export async function openGame(ctx, fields, playerId) {
  const game = {
    ...fields,
    id: newId(),
    state: 'open',
    starterId: ctx.viewer.id,
    revealed: false,
    createdAt: ctx.now,
    expiresAt: ctx.now + GAME_LIFETIME,
  };
  await insertGame(ctx.db, game, playerId);
  return announce(ctx, game, game.partnerId, 'gameStarted');
}

/** Saves the viewer's move, leaves them with `ownTurn`, and gives the other player theirs. */
export async function passTurn(ctx, game, { change, ownTurn, notice }) {
  const { db, viewer, now } = ctx;
  await updateGame(db, game.id, change);
  await updateSide(db, game.id, viewer.id, { turn: ownTurn, activeAt: now });
  await updateSide(db, game.id, game.otherId, { turn: 'yours', activeAt: now });
  return announce(ctx, game, game.otherId, notice);
}

/**
 * Ends the viewer's turn on a result. It completes an Ask. In Guess the other player is not told,
 * which makes keeping a round private silent.
 */
export async function markSeen(ctx, id) {
  const { db, viewer } = ctx;
  await lockPair(ctx, (await visibleGame(ctx, id)).otherId);
  const game = await visibleGame(ctx, id);
  if (game.state !== 'open' && game.turn === 'yours') {
    await updateSide(db, id, viewer.id, { turn: 'finished' });
    pushLive(ctx, [viewer.id], 'game:changed', { gameId: id });
  }
  if (game.state === 'answered' && game.starterId === viewer.id) {
    await updateGame(db, id, { state: 'completed' });
  }
  return showGame(ctx, id);
}
