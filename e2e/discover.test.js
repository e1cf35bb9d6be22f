import { expect, test } from 'vitest';
import { PAGE_SIZE } from '#core/limits.js';
import { browserStage } from './support/stage.js';

const MADRID = { lat: 40.42, lng: -3.7 };
const TOLEDO = { lat: 39.86, lng: -4.03 };

const stage = browserStage();

const topCard = (phone) => phone.page.getByTestId('top-card');
const seesOnTop = (phone, name) => phone.role('button', `Open ${name}’s profile`).waitFor();
const deckOf = async (member) => (await member.all('/discover')).map((card) => card.displayName);

/** Ada, and others who agree with her on ever fewer of the first 20 questions. */
async function adaAnd(names, location) {
  const ada = await stage.server.join({ displayName: 'Ada', answers: 20, location });
  for (const [rank, displayName] of names.entries()) {
    const choice = (slot) => (slot < 4 * rank ? 3 : 0);
    await stage.server.join({ displayName, answers: 20, choice, location: MADRID });
  }
  return ada;
}

/** Drags the top card sideways, starting on its score, which is a button of its own. */
async function drag(phone, distance) {
  const { mouse } = phone.page;
  const score = topCard(phone).getByRole('button', { name: /^Compatibility/ });
  await score.hover();
  const { x, y, width, height } = await score.boundingBox();
  const from = distance < 0 ? [x + width / 2, y + height / 2] : [60, y];
  await mouse.move(...from);
  await mouse.down();
  await mouse.move(from[0] + distance, from[1], { steps: 12 });
  await mouse.up();
}

test('Acceptance check 10: with location denied, Discover shows the banner and cards without distance', async () => {
  // She shared a position earlier, so it must also be deleted.
  const ada = await adaAnd(['Bea'], MADRID);
  const phone = await stage.open({ member: ada });
  await phone.sees('Turn on location');
  await seesOnTop(phone, 'Bea');
  await expect.poll(() => topCard(phone).innerText()).not.toContain('km');
  expect((await ada.get('/users/me')).location).toBeNull();
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.context.setGeolocation({ latitude: 40.41678, longitude: -3.70379 });
  await phone.context.grantPermissions(['geolocation']);
  await phone.text('Turn on location').click();
  await phone.sees('under 5 km');
  await phone.seesNo('Turn on location');
  expect((await ada.get('/users/me')).location).toMatchObject(MADRID);
});

test('a swipe passes or connects, a short drag does nothing, and Undo brings a pass back', async () => {
  const ada = await adaAnd(['Bea', 'Cy', 'Dee'], MADRID);
  const phone = await stage.open({ member: ada, position: MADRID });
  await seesOnTop(phone, 'Bea');
  await phone.sees(/^You are both strong in \w+ and \w+$/);

  await drag(phone, -40);
  await drag(phone, -220);
  await seesOnTop(phone, 'Cy');
  await drag(phone, 220);
  await seesOnTop(phone, 'Dee');
  await expect.poll(() => deckOf(ada)).toEqual(['Dee']);
  expect(await ada.all('/connections')).toMatchObject([{ member: { displayName: 'Cy' } }]);

  await phone.tap('Undo pass');
  await seesOnTop(phone, 'Bea');
  await expect.poll(() => deckOf(ada)).toEqual(['Bea', 'Dee']);
  await phone.tap('Open Bea’s profile');
  await phone.sees('Top 5 patterns');
});

test('going through several pages neither repeats nor skips anyone, and the passed can be brought back', async () => {
  const ada = await stage.server.join({ displayName: 'Ada' });
  for (let count = 1; count <= 2 * PAGE_SIZE + 3; count++) {
    await stage.server.join({ displayName: `Member ${count}` });
  }
  const everyone = await deckOf(ada);
  const phone = await stage.open({ member: ada });
  await phone.sees('20 more answers to go');
  for (const [at, name] of everyone.entries()) {
    await seesOnTop(phone, name);
    await phone.tap(at % 10 === 9 ? 'Connect' : 'Pass');
  }
  await phone.sees('No one matches yet — widen distance.');
  await phone.tap('Bring back 39 people you passed');
  await seesOnTop(phone, everyone[0]);
});

test('widening the distance and changing who one looks for take effect at once', async () => {
  const ada = await adaAnd(['Bea'], TOLEDO);
  const phone = await stage.open({ member: ada, position: TOLEDO });
  await phone.tap('Change filters');
  await phone.role('slider', 'Distance').press('End');
  await phone.sees('up to 200 km');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Show people');
  await phone.sees('25–100 km');

  await phone.tap('Filters');
  await phone.tap('Woman', 'checkbox');
  await phone.tap('Show people');
  await phone.sees('No one matches yet — widen distance.');
});

test('the app starts offline from its saved cards, and choices made there arrive later', async () => {
  const ada = await adaAnd(['Bea', 'Cy', 'Dee'], MADRID);
  const phone = await stage.open({ member: ada, position: MADRID });
  await seesOnTop(phone, 'Bea');
  await phone.page.waitForFunction(() => Object.keys(localStorage).join().includes('discover'));

  await phone.restartOffline();
  await phone.sees('Offline');
  await seesOnTop(phone, 'Bea');
  await phone.tap('Pass');
  await seesOnTop(phone, 'Cy');
  await phone.tap('Connect');
  await seesOnTop(phone, 'Dee');
  await phone.page.reload();
  await seesOnTop(phone, 'Dee');
  expect(await deckOf(ada)).toEqual(['Bea', 'Cy', 'Dee']);

  await phone.goOnline();
  await phone.seesNo('Offline');
  await expect.poll(() => deckOf(ada)).toEqual(['Dee']);
  expect(await ada.all('/connections')).toHaveLength(1);
});
