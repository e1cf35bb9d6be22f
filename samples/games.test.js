import { expect, test } from 'vitest';
import { bank } from '../backend/app/bank/index.js';
import { playRound } from '../backend/tests/support/games.js';
import { sharedServer } from '../backend/tests/support/server.js';
import { addSamples } from './index.js';

const server = sharedServer({ beforeListen: addSamples });
const soon = (read) => expect.poll(read, { timeout: 30_000 });

async function connectedToSample() {
  const member = await server.join({ answers: 10 });
  const sample = await server.db
    .selectFrom('users')
    .select('id')
    .where('sample', '=', 1)
    .orderBy('answerCount')
    .executeTakeFirst();
  await member.post('/connections', { userId: sample.id });
  await soon(() => member.all('/connections?state=accepted')).toHaveLength(1);
  return { member, sample, record: () => member.get(`/users/${sample.id}/guess-record`) };
}

test('a sample answers an Ask, reveals, guesses back, and answers more when nudged', async () => {
  const { member, sample, record } = await connectedToSample();
  const ask = (fields) => member.post('/games', { mode: 'ask', partnerId: sample.id, ...fields });
  const read = (game) => () => member.get(`/games/${game.id}`);
  const { id: questionId } = bank.questions.at(-1);
  const fromBank = await ask({ questionIds: [questionId] });
  const custom = await ask({ customQuestion: 'Tea or coffee?' });
  const round = await playRound(member, sample, 0);

  await soon(read(fromBank)).toMatchObject({ answers: { [questionId]: expect.anything() } });
  await soon(read(custom)).toMatchObject({ customAnswer: expect.any(String) });
  await soon(read(round)).toMatchObject({ revealed: true });
  await soon(record).toMatchObject({ theirs: { rounds: 1 } });

  while ((await record()).yours.roundsLeft > 0) await playRound(member, sample, 0);
  await member.post(`/users/${sample.id}/nudge`);
  await soon(record).toMatchObject({ yours: { roundsLeft: 2 } });
});
