import { expect, test } from 'vitest';
import { connect } from '../backend/tests/support/client.js';
import { playRound, startRound } from '../backend/tests/support/games.js';
import { browserStage } from './support/stage.js';

const stage = browserStage();

/** Ana and Ben, connected. Each took the first option of every question that they answered. */
async function twoPlayers(answers = 20) {
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map((displayName) => stage.server.join({ displayName, answers })),
  );
  await connect(ana, ben);
  return { ana, ben };
}

const tapLike = (phone, words) => phone.page.getByRole('button', { name: words }).first().click();

async function openGames(member) {
  const phone = await stage.open({ member });
  await phone.page.getByRole('tab', { name: /^Games/ }).click();
  return phone;
}

/** Picks the option at each of `places` in turn, from card `first` on. */
async function choose(phone, places, first = 1) {
  for (const [at, place] of places.entries()) {
    await phone.sees(`Card ${first + at} of 5`);
    await phone.page.getByRole('radio').nth(place).click();
    await tapLike(phone, /^(Next|Review)$/);
  }
}

async function expectAccessible(phone, name) {
  await phone.shot(`games-${name}`);
  expect(await phone.accessibilityFaults()).toEqual([]);
}

test('Acceptance check 5: A guesses 3 of 5 correctly, and the result shows 3/5 for both', async () => {
  const { ana, ben } = await twoPlayers();
  const [a, b] = await Promise.all([openGames(ana), openGames(ben)]);
  await a.sees('How well do you know them?');
  await expectAccessible(a, 'empty');
  await a.tap('New game');
  await tapLike(a, /^Ben/);
  await a.sees('4 rounds left');
  await expectAccessible(a, 'modes');
  await a.tap('Start guessing');
  await a.sees('How did Ben answer?');
  await expectAccessible(a, 'card');
  await b.sees('Guess · 7 days left');

  await choose(a, [0, 1, 0, 3, 0]);
  await expectAccessible(a, 'review');
  await a.tap('Lock in guesses');
  await a.sees('3/5');
  await a.sees('Which ones did you get?');
  await a.seesNo('Spot on');
  await expectAccessible(a, 'withheld');

  await b.role('tab', 'Games, 1 waiting').waitFor();
  await tapLike(b, /Reveal the round/);
  await b.sees('Ana sees only the total');
  await b.sees('3/5');
  expect(await b.text('Spot on').count()).toBe(3);
  await expectAccessible(b, 'deciding');

  await b.tap('Reveal');
  await a.tap('Turn the cards over');
  for (const [at, isRight] of [true, false, true, false, true].entries()) {
    await a.sees('Tap to see what Ben said');
    await a.seesNo(/^Ben said/);
    await a.tap('Turn this card');
    await a.sees(isRight ? 'Spot on' : /^(Not this time|So close)$/);
    await a.tap(at < 4 ? 'Next card' : 'See the whole round');
  }
  await a.role('button', 'Play again').waitFor();
  expect(await a.text('Spot on').count()).toBe(3);

  await a.tap('Knowing each other');
  await a.sees('60%');
  await a.sees('3 rounds left');
  await expectAccessible(a, 'history');
  await b.tap('Guess back');
  await b.sees('How did Ana answer?');
});

test('a round survives a restart with no network, and is sent once there is one', async () => {
  const { ana, ben } = await twoPlayers();
  const game = await startRound(ana, ben);
  const a = await openGames(ana);
  await tapLike(a, /Make your five guesses/);
  await choose(a, [0, 1]);
  await a.tap('Previous');
  await choose(a, [0], 2);
  await a.page.waitForFunction(
    (id) =>
      Object.keys(localStorage).some(
        (key) => key.includes('games') && localStorage[key].includes(id),
      ),
    game.id,
  );

  await a.restartOffline();
  await a.role('tab', 'Games, 1 waiting').click();
  await tapLike(a, /Make your five guesses/);
  await choose(a, [0, 0, 1], 3);
  await a.tap('Lock in guesses');
  await a.sees('Sending…');
  await a.shot('games-sending');
  expect((await ben.get(`/games/${game.id}`)).state).toBe('open');

  await a.goOnline();
  await a.sees('4/5');
});

test('a round can be kept private, taken to the chat, and followed by a nudge', async () => {
  const { ana, ben } = await twoPlayers(5);
  const game = await playRound(ana, ben, 2);
  await playRound(ben, ana, 1);
  const b = await openGames(ben);
  await b.sees('Their turn');
  await expectAccessible(b, 'list');
  await tapLike(b, /Reveal the round/);
  await b.tap('Keep private');
  await expect.poll(async () => (await ben.get(`/games/${game.id}`)).turn).toBe('finished');
  expect((await ana.get(`/games/${game.id}`)).marks).toBeNull();

  await b.tap('Talk about it');
  await expect
    .poll(() => b.page.getByRole('textbox').inputValue())
    .toBe('You got 2/5 guessing my answers!');
  await b.tap('Send');
  await b.sees('Guessed you. Kept private');
  await b.shot('games-chat');
  await b.tap('Back');

  await b.tap('Guess back');
  await b.tap('Nudge to answer more');
  await b.sees('Nudged today');
  await b.shot('games-ran-out');
  expect((await ana.all('/notifications')).map(({ kind }) => kind)).toContain('gameNudge');
  await ana.answer(10);
  await b.sees('1 round left');
});

test('Ask: bank questions may be skipped, and a custom one gets a written answer', async () => {
  const { ana, ben } = await twoPlayers();
  const [a, b] = await Promise.all([openGames(ana), openGames(ben)]);
  await a.tap('New game');
  await tapLike(a, /^Ben/);
  await a.tap('Ask questions');
  for (const place of [0, 1]) await a.page.getByRole('checkbox').nth(place).click();
  await expectAccessible(a, 'ask-bank');
  await a.tap('Send (2 of 5)');

  await tapLike(b, /Has something to ask you/);
  await b.page.getByRole('radio').nth(1).click();
  await b.tap('Next');
  await b.tap('Skip');
  await b.tap('Send answers');
  await a.sees('Ben said');
  await a.sees('Skipped');
  await expectAccessible(a, 'ask-answers');

  await b.tap('Ask back');
  await b.tap('Write your own', 'radio');
  await b.tap('Send');
  await b.sees('Write something first.');
  await b.field('Your question').fill('What do you miss?');
  await b.tap('Send');
  await a.tap('Back');
  await tapLike(a, /Has something to ask you/);
  await a.field('Your answer').fill('The sea <b>at night</b>');
  await a.shot('games-ask-custom');
  await a.tap('Send');
  await b.sees('The sea <b>at night</b>');
  await expect
    .poll(async () => (await ben.all('/games')).map(({ state }) => state))
    .toEqual(['completed', 'completed']);
});

test('a block in mid-round takes the round off the screen', async () => {
  const { ana, ben } = await twoPlayers();
  await startRound(ana, ben);
  const a = await openGames(ana);
  await tapLike(a, /Make your five guesses/);
  await choose(a, [0]);
  await ben.put(`/blocks/${ana.id}`);
  await a.sees('This content is no longer available.');
  await a.tap('Back');
  await a.sees('How well do you know them?');
});

test('with "Always reveal" on, the next round comes back ready to turn', async () => {
  const { ana, ben } = await twoPlayers();
  await playRound(ana, ben, 1);
  const b = await openGames(ben);
  await tapLike(b, /Reveal the round/);
  await b.page.getByRole('switch', { name: /Always reveal/ }).click();
  await expect.poll(async () => (await ben.get('/preferences')).alwaysReveal).toBe(true);

  const a = await stage.open({ member: ana });
  await a.tap('Chats', 'tab');
  await tapLike(a, /^Ben/);
  await tapLike(a, /^Start game$/);
  await a.tap('Start guessing');
  await choose(a, [0, 0, 0, 0, 0]);
  await a.tap('Lock in guesses');
  await a.sees('5/5');
  await a.tap('Turn the cards over');
  await expectAccessible(a, 'face-down');
  await a.tap('Show all');
  await a.role('button', 'Play again').waitFor();
  expect(await a.text('Spot on').count()).toBe(5);
});
