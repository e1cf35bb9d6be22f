import { GAME_QUESTIONS } from '#core/limits.js';
import { SCALE_VALUES } from '#core/patterns.js';
import { pick } from '../chance.js';

const REPLIES = [
  'Nobody has asked me that before. My honest answer changes with the weather. What is yours?',
  'I started three answers and deleted them all. Ask me again on a long walk.',
  'The short version would be a lie, and the long one needs coffee.',
];

const anyValue = ({ type, options }) =>
  type === 'scale' ? pick(Math.random, SCALE_VALUES) : pick(Math.random, options).id;

/** The sample's own answers where it has them. Like most people, it guesses that others agree. */
async function valuesFor(actor, { questionIds }) {
  const [questions, answers] = await Promise.all([actor.get('/questions'), actor.get('/answers')]);
  const valueFor = (id) => {
    const own = answers.items.find(({ questionId }) => questionId === id);
    return own?.optionId ?? own?.scale ?? anyValue(questions.items.find((each) => each.id === id));
  };
  return Object.fromEntries(questionIds.map((id) => [id, valueFor(id)]));
}

async function playOpenGame(actor, game) {
  const values = await valuesFor(actor, game);
  if (game.mode === 'guess') return actor.post(`/games/${game.id}/guesses`, { guesses: values });
  const customAnswer = game.customQuestion && pick(Math.random, REPLIES);
  return actor.post(`/games/${game.id}/answers`, { answers: values, customAnswer });
}

async function takeTurn(actor, { gameId }) {
  const game = await actor.get(`/games/${gameId}`);
  if (game.turn !== 'yours') return;
  if (game.state === 'open') await playOpenGame(actor, game);
  else if (game.starterId === actor.id) await actor.post(`/games/${gameId}/seen`);
  else {
    await actor.post(`/games/${gameId}/reveal`);
    await actor.post('/games', { mode: 'guess', partnerId: game.starterId });
  }
}

async function answerMore(actor) {
  const { items } = await actor.get('/questions/next');
  for (const question of items.slice(0, 2 * GAME_QUESTIONS)) {
    const field = question.type === 'scale' ? 'scale' : 'optionId';
    await actor.put(`/answers/${question.id}`, { [field]: anyValue(question) });
  }
}

export const onLive = { 'game:changed': takeTurn, 'game:nudged': answerMore };
