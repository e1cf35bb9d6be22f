import { bank } from '../../app/bank/index.js';
import { answerAt, connect } from './client.js';

/** The guess at place `choice` of a question: an option's id or a scale number. */
export function valueAt(questionId, choice) {
  const { optionId, scale } = answerAt(bank.questions[bank.slotOf.get(questionId)], choice);
  return optionId ?? scale;
}

/** Guesses for a partner who always chose place 0, of which the first `right` are right. */
export const guessesFor = (game, right) =>
  Object.fromEntries(game.questionIds.map((id, at) => [id, valueAt(id, at < right ? 0 : 1)]));

/** Two connected members, each with `answers` answers at place 0. */
export async function connectedPair(server, answers = 10) {
  const [guesser, partner] = await Promise.all([
    server.join({ answers }),
    server.join({ answers }),
  ]);
  return { guesser, partner, ...(await connect(guesser, partner)) };
}

export const startRound = (guesser, partner) =>
  guesser.post('/games', { mode: 'guess', partnerId: partner.id });

export const lockIn = (guesser, game, right) =>
  guesser.post(`/games/${game.id}/guesses`, { guesses: guessesFor(game, right) });

export const playRound = async (guesser, partner, right) =>
  lockIn(guesser, await startRound(guesser, partner), right);
