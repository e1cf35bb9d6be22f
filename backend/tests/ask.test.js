import { expect, test } from 'vitest';
import { DAY } from '#core/time.js';
import { bank } from '../app/bank/index.js';
import { connectedPair, valueAt } from './support/games.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();
const ids = bank.questions.map(({ id }) => id);

async function askingPair() {
  const { guesser: asker, partner } = await connectedPair(server, 3);
  const request = (fields) => ({ mode: 'ask', partnerId: partner.id, ...fields });
  return { asker, partner, request, ask: (fields) => asker.post('/games', request(fields)) };
}

test('an Ask goes open, answered, completed; its replies may be skipped and change no score', async () => {
  const { asker, partner, ask } = await askingPair();
  const profile = await partner.get('/pattern-profile');
  const game = await ask({ questionIds: ids.slice(0, 5) });
  expect(game).toMatchObject({ state: 'open', turn: 'theirs', answers: null });

  const answers = { [ids[0]]: valueAt(ids[0], 2), [ids[4]]: valueAt(ids[4], 1) };
  await partner.post(`/games/${game.id}/answers`, { answers });
  expect((await partner.post(`/games/${game.id}/seen`)).state).toBe('answered');
  const answered = await asker.get(`/games/${game.id}`);
  expect(answered).toMatchObject({ state: 'answered', turn: 'yours', marks: null });
  expect(answered.answers).toEqual(answers);
  expect((await asker.post(`/games/${game.id}/seen`)).state).toBe('completed');
  expect(await partner.get('/pattern-profile')).toEqual(profile);
});

test('a custom question holds 200 characters and its answer 500', async () => {
  const { asker, partner, ask, request } = await askingPair();
  const tooLong = request({ customQuestion: '🌸'.repeat(201) });
  expect(await asker.refusal('POST', '/games', tooLong)).toBe('400 textTooLong');
  const game = await ask({ customQuestion: ` ${'🌸'.repeat(200)} ` });
  const answer = (customAnswer) => ['POST', `/games/${game.id}/answers`, { customAnswer }];
  expect(await partner.refusal(...answer('a'.repeat(501)))).toBe('400 textTooLong');
  expect(await asker.refusal(...answer('Mine'))).toBe('403 notYourMove');
  expect((await partner.send(...answer(' Yes '))).body.customAnswer).toBe('Yes');
  expect(await partner.refusal(...answer('No'))).toBe('409 alreadyPlayed');
});

test('an Ask takes up to five bank questions or one custom question', async () => {
  const { asker, request } = await askingPair();
  const refusal = (fields) => asker.refusal('POST', '/games', request(fields));
  expect(await refusal({})).toBe('400 askOneKind');
  expect(await refusal({ questionIds: [ids[0]], customQuestion: 'Why?' })).toBe('400 askOneKind');
  expect(await refusal({ questionIds: ['nothing'] })).toBe('400 unknownQuestion');
  expect(await refusal({ questionIds: ids.slice(0, 6) })).toMatch(/^400/);
});

test('an Ask refuses foreign answers and the moves of Guess, and expires after 7 days', async () => {
  const { asker, partner, ask } = await askingPair();
  const path = `/games/${(await ask({ questionIds: [ids[0]] })).id}`;
  const answer = (body) => partner.refusal('POST', `${path}/answers`, body);
  expect(await answer({ answers: { [ids[1]]: valueAt(ids[1], 0) } })).toBe('400 foreignQuestion');
  expect(await answer({ customAnswer: 'Hello' })).toBe('400 foreignQuestion');
  const guesses = { [ids[0]]: valueAt(ids[0], 0) };
  expect(await asker.refusal('POST', `${path}/guesses`, { guesses })).toBe('409 wrongMode');
  server.advance(7 * DAY);
  expect(await answer({})).toBe('409 gameExpired');
});

test('games page by 20 and can be narrowed to one member', async () => {
  const { asker, partner, ask } = await askingPair();
  for (const id of ids.slice(0, 21)) await ask({ questionIds: [id] });
  const pages = await partner.pages(`/games?userId=${asker.id}`);
  expect(pages.map(({ items }) => items.length)).toEqual([20, 1]);
  expect(await partner.all(`/games?userId=${partner.id}`)).toEqual([]);
});
