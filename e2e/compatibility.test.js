import { expect, test } from 'vitest';
import { connect } from '../backend/tests/support/client.js';
import { browserStage } from './support/stage.js';

const stage = browserStage();

const varied = (slot) => (slot * 7) % 4;
const join = (displayName, options) => stage.server.join({ displayName, answers: 20, ...options });

test('Acceptance check 3: two members with identical answers see 100 on each other’s profiles', async () => {
  const ada = await join('Ada', { choice: varied });
  const bea = await join('Bea', { choice: varied });
  for (const [member, other] of [
    [ada, 'Bea'],
    [bea, 'Ada'],
  ]) {
    const phone = await stage.open({ member });
    await phone.tap(`Open ${other}’s profile`);
    await phone.sees('Compatibility');
    const score = phone.role('button', `Compatibility with ${other}: 100, Kindred spirits`).first();
    expect(await score.innerText()).toMatch(/^100\b/);
    await phone.role('img', 'Love, 100 out of 100').waitFor();
    expect(await phone.accessibilityFaults()).toEqual([]);
  }
});

test('the score opens a comparison that uses only what the other member shows', async () => {
  const ada = await join('Ada', { intent: 'friendship' });
  const bea = await join('Bea', { choice: varied });
  const { compatibility, breakdown } = await ada.get(`/users/${bea.id}`);
  const phone = await stage.open({ member: ada });
  const openComparison = () =>
    phone.page.getByRole('button', { name: `Compatibility with Bea: ${compatibility},` }).click();
  const rowsWithHerScore = () => phone.page.getByRole('button', { name: /: you \d+, Bea \d+$/ });

  await openComparison();
  await phone.role('img', `Risk, ${breakdown.risk} out of 100`).waitFor();
  await phone.sees(/^Most different: /);
  await phone.sees('A first reading');
  expect(await rowsWithHerScore().count()).toBe(5);
  expect(await phone.role('radio', 'As partners').count()).toBe(0);
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap('How the score works');
  await phone.sees('70%');
  await phone.tap('Close');

  await bea.patch('/preferences', { showFullPatterns: true });
  await phone.tap('Back');
  await openComparison();
  await phone.tap('Show all 31 patterns');
  await expect.poll(() => rowsWithHerScore().count()).toBe(31);
});

test('a missing score says who must answer, and leads to the questions', async () => {
  const ada = await join('Ada', { answers: 19 });
  await join('Bea');
  const phone = await stage.open({ member: ada });
  await phone.sees('1 more answer to go');
  await phone.text('—').click();
  await phone.sees(/Bea is ready, so it only needs yours\.$/);
  await phone.tap('Answer questions');
  await phone.sees('Pattern forming (19/20)');
});

test('a profile follows the connection, and shows shared answers only while it lasts', async () => {
  const ada = await join('Ada');
  const bea = await join('Bea');
  await bea.answer(1, 0, { visibility: 'connections' });
  const phone = await stage.open({ member: ada });
  await phone.tap('Open Bea’s profile');
  await phone.sees('Compatibility');
  await phone.tap('Connect');
  await phone.tap('Requested');
  await phone.tap('Cancel request');
  await expect.poll(() => bea.all('/connections')).toEqual([]);

  await bea.post('/connections', { userId: ada.id });
  await phone.tap('Accept');
  await phone.sees('Answers shared with connections');
  await phone.role('button', 'Start game').waitFor();

  await phone.tap('Options');
  await phone.tap('Remove connection');
  await phone.sees('Remove Bea from your connections?');
  await phone.tap('Remove connection');
  await phone.seesNo('Answers shared with connections');
  await expect.poll(() => bea.all('/connections')).toEqual([]);
});

test('between connections, a conversation starter becomes a draft in the chat', async () => {
  const ada = await join('Ada');
  const bea = await join('Bea');
  const phone = await stage.open({ member: ada });
  await phone.page.getByRole('button', { name: /^Compatibility with Bea/ }).click();
  await phone.sees('Three ways to start');
  await connect(ada, bea);
  const starter = phone.page.getByRole('button', { name: /^You share / }).first();
  const words = (await starter.innerText()).split('\n').at(-1);
  await starter.click();
  await expect.poll(() => phone.page.getByRole('textbox').inputValue()).toBe(words);
});
