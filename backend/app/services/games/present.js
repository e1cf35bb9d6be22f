import { GAME_LIFETIME } from '#core/limits.js';
import { toIso } from '#core/time.js';

export const stateOf = ({ now }, game) =>
  game.state === 'open' && game.expiresAt <= now ? 'expired' : game.state;

const turnOf = ({ now }, game) => (game.activeAt + GAME_LIFETIME <= now ? 'finished' : game.turn);

export const marksOf = ({ questionIds, guesses, frozenAnswers }) =>
  questionIds.map((questionId) => ({
    questionId,
    guess: guesses[questionId],
    answer: frozenAnswers[questionId],
    correct: guesses[questionId] === frozenAnswers[questionId],
  }));

const canSeeMarks = ({ viewer }, game) =>
  game.guesses !== null && (game.revealed || viewer.id === game.partnerId);

/**
 * A game as the viewer sees it. Fields are copied by name, so that the frozen answers can leave
 * only as marks: the result is also stored for idempotent replays and put in the data download.
 */
export const presentGame = (ctx, game, member) => ({
  id: game.id,
  mode: game.mode,
  state: stateOf(ctx, game),
  starterId: game.starterId,
  partnerId: game.partnerId,
  member,
  turn: turnOf(ctx, game),
  questionIds: game.questionIds,
  guesses: game.guesses,
  correctCount: game.correctCount,
  revealed: game.revealed,
  marks: canSeeMarks(ctx, game) ? marksOf(game) : null,
  customQuestion: game.customQuestion,
  answers: game.answers,
  customAnswer: game.customAnswer,
  createdAt: toIso(game.createdAt),
  expiresAt: toIso(game.expiresAt),
});
