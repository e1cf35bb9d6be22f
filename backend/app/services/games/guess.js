import { randomInt } from 'node:crypto';
import { GAME_QUESTIONS } from '#core/limits.js';
import { badInput, wrongState } from '../../errors.js';
import { drawGuessQuestions } from '../../matching/drawGuessQuestions.js';
import { findAnswers } from '../../models/answers.js';
import { findGuessRounds, updateGame } from '../../models/games.js';
import { questionById } from '../questions.js';
import { showGame } from './games.js';
import { marksOf, stateOf } from './present.js';
import { checkOpen, checkValues, lockGame, lockPartner, openGame, passTurn } from './turns.js';

const RANDOM_STEPS = 2 ** 32;
const random = () => randomInt(RANDOM_STEPS) / RANDOM_STEPS;

/** One direction of a pair: its played rounds, its open one, and the answers still to guess. */
export async function loadDirection(ctx, guesserId, partnerId) {
  const rounds = await findGuessRounds(ctx.db, guesserId, partnerId);
  const played = rounds.filter((round) => round.state === 'completed');
  const asked = new Set(played.flatMap((round) => round.questionIds));
  const unasked = (await findAnswers(ctx.db, partnerId)).filter(
    ({ questionId, inGames }) =>
      inGames && !asked.has(questionId) && questionById(ctx, questionId).active,
  );
  return { played, unplayed: rounds.find((round) => round.state === 'open'), unasked };
}

function drawRound(ctx, answers) {
  const candidates = answers.map(({ questionId, visibility }) => ({
    questionId,
    area: questionById(ctx, questionId).area,
    readable: visibility === 'connections',
  }));
  const questionIds = drawGuessQuestions(candidates, random);
  const frozen = answers
    .filter(({ questionId }) => questionIds.includes(questionId))
    .map(({ questionId, optionId, scale }) => [questionId, optionId ?? scale]);
  return { questionIds, frozenAnswers: Object.fromEntries(frozen) };
}

export async function startGuess(ctx, { partnerId }) {
  await lockPartner(ctx, partnerId);
  const { unplayed, unasked } = await loadDirection(ctx, ctx.viewer.id, partnerId);
  if (unplayed && stateOf(ctx, unplayed) === 'open') {
    throw wrongState('roundOpen', 'Finish your open round first.', { gameId: unplayed.id });
  }
  if (unasked.length < GAME_QUESTIONS) {
    throw wrongState('notEnoughAnswers', 'Fewer than five answers are left to guess. Try Ask.');
  }
  // Written down, or a server whose clock is behind could still take guesses on the same questions.
  if (unplayed) await updateGame(ctx.db, unplayed.id, { state: 'expired', frozenAnswers: null });
  return openGame(ctx, { mode: 'guess', partnerId, ...drawRound(ctx, unasked) }, ctx.viewer.id);
}

/** "Always reveal" stops short of an answer that was taken out of games during the round. */
async function revealsItself({ db }, game, partner) {
  if (!partner.alwaysReveal) return false;
  const answers = await findAnswers(db, partner.id);
  return answers.every(({ questionId, inGames }) => inGames || !(questionId in game.frozenAnswers));
}

export async function lockInGuesses(ctx, id, guesses) {
  const { game, other } = await lockGame(ctx, id, { mode: 'guess', player: 'starterId' });
  checkOpen(ctx, game);
  checkValues(ctx, game, guesses);
  if (Object.keys(guesses).length < GAME_QUESTIONS) {
    throw badInput('missingGuesses', 'Guess all five questions, then send them together.');
  }
  const correctCount = marksOf({ ...game, guesses }).filter((mark) => mark.correct).length;
  const revealed = await revealsItself(ctx, game, other);
  return passTurn(ctx, game, {
    change: { state: 'completed', guesses, correctCount, revealed },
    ownTurn: revealed ? 'yours' : 'theirs',
    notice: 'gamePlayed',
  });
}

export async function revealRound(ctx, id) {
  const { game } = await lockGame(ctx, id, { mode: 'guess', player: 'partnerId' });
  if (game.state !== 'completed') {
    throw wrongState('notPlayed', 'There are no guesses to reveal.');
  }
  if (game.revealed) return showGame(ctx, id);
  return passTurn(ctx, game, {
    change: { revealed: true },
    ownTurn: 'finished',
    notice: 'gameRevealed',
  });
}
