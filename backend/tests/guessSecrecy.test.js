import { expect, test } from 'vitest';
import { DAY } from '#core/time.js';
import { bank } from '../app/bank/index.js';
import { answerAt, connect } from './support/client.js';
import { startRound, valueAt } from './support/games.js';
import { sharedServer } from './support/server.js';

/*
 * One guesser makes the same moves against two partners. Their answers differ in every question
 * and give the same total, so anything that differs in what the guesser is told is a leak.
 */

const server = sharedServer();
const questions = bank.questions.slice(0, 5);
const guessesAt = (choice) =>
  Object.fromEntries(questions.map(({ id }) => [id, valueAt(id, choice)]));
const guesses = guessesAt(0);

const RANDOM_FIELDS = /^(id|cursor|nextCursor)$|(Id|At)$/;

/** Without what chance decides: ids, times and the order of the draw. */
const comparable = (told) =>
  JSON.parse(
    JSON.stringify(told, (name, value) => {
      if (name === 'questionIds') return value.toSorted();
      if (name === 'userIds') return value.length;
      return value && RANDOM_FIELDS.test(name) ? 'random' : value;
    }),
  );

async function eventsFor({ id }) {
  const changes = await server.db.selectFrom('changes').selectAll().orderBy('id').execute();
  return changes.map(({ data }) => JSON.parse(data)).filter((data) => data.userIds?.includes(id));
}

async function allThatIsTold(choices, { partnerLooks = false, reveal = false } = {}) {
  const guesser = await server.join();
  const partner = await server.join();
  await partner.answer(5, (slot) => choices[slot]);
  let { connectionId } = await connect(guesser, partner);
  const told = [];

  async function send(...request) {
    const { status, body } = await guesser.send(...request);
    told.push({ status, body });
  }
  async function lookEverywhere(game) {
    const lists = ['yours', 'theirs', 'finished'].map((turn) => `/games?turn=${turn}`);
    const pair = ['guess-record', 'answers'].map((part) => `/users/${partner.id}/${part}`);
    for (const path of [`/games/${game.id}`, ...lists, ...pair, '/notifications']) {
      await send('GET', path);
    }
    await send('POST', `/games/${game.id}/reveal`);
    await send('POST', `/games/${game.id}/seen`);
  }
  const submit = (game, body, headers) =>
    send('POST', `/games/${game.id}/guesses`, { guesses: body }, headers);
  async function reconnect() {
    await guesser.delete(`/connections/${connectionId}`);
    ({ connectionId } = await connect(guesser, partner));
  }

  const expired = await startRound(guesser, partner);
  await lookEverywhere(expired);
  for (const { id } of questions) await submit(expired, { [id]: guesses[id] });
  server.advance(7 * DAY);
  await submit(expired, guesses);
  await lookEverywhere(expired);

  const abandoned = await startRound(guesser, partner);
  await reconnect();
  await submit(abandoned, guesses);
  await lookEverywhere(abandoned);

  const played = await startRound(guesser, partner);
  for (const attempt of [guesses, guesses, guessesAt(1)]) {
    await submit(played, attempt, { 'idempotency-key': 'once' });
    await submit(played, attempt);
  }
  if (partnerLooks) await partner.post(`/games/${played.id}/seen`);
  if (reveal) await partner.post(`/games/${played.id}/reveal`);
  await lookEverywhere(played);

  await partner.put(`/answers/${questions[0].id}`, answerAt(questions[0], 3));
  await reconnect();
  await send('POST', '/games', { mode: 'guess', partnerId: partner.id });
  await lookEverywhere(played);

  const { games: download } = await guesser.get('/account/export');
  expect(download[0].correctCount).toBe(2);
  return comparable({ told, download, events: await eventsFor(guesser) });
}

const ONE = [0, 0, 1, 1, 1];
const OTHER = [2, 3, 2, 0, 0];

test('before the reveal a guesser is told nothing but the total', async () => {
  expect(await allThatIsTold(ONE)).toEqual(await allThatIsTold(OTHER));
});

test('a guesser cannot tell that the partner has looked and kept the round private', async () => {
  expect(await allThatIsTold(ONE)).toEqual(await allThatIsTold(ONE, { partnerLooks: true }));
});

test('the comparison does see a reveal', async () => {
  const areasOf = ({ told }) => told.findLast(({ body }) => body.yours).body.yours.byArea;
  const [one, other] = [
    await allThatIsTold(ONE, { reveal: true }),
    await allThatIsTold(OTHER, { reveal: true }),
  ];
  expect(areasOf(one)).not.toEqual(areasOf(other));
});
