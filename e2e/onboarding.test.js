import sharp from 'sharp';
import { expect, test } from 'vitest';
import { STARTER_QUESTIONS } from '#core/limits.js';
import { browserStage } from './support/stage.js';

const stage = browserStage();

const MADRID = { lat: 40.41678, lng: -3.70379 };

async function openAsNewcomer(options) {
  const member = await stage.server.signIn();
  return { member, phone: await stage.open({ member, ...options }) };
}

async function fillBasics(phone, { name = 'Ada', yearsAgo = 30 } = {}) {
  await phone.field('Display name').fill(name);
  await phone.field('Day').fill('1');
  await phone.field('Month').fill('1');
  await phone.field('Year').fill(String(new Date().getUTCFullYear() - yearsAgo));
  await phone.tap('Woman', 'radio');
  await phone.tap('Friendship', 'radio');
}

async function addFile(phone, name, buffer) {
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Add photo');
  await (await choosing).setFiles({ name, mimeType: 'image/jpeg', buffer });
}

async function addPhoto(phone, background = 'teal') {
  const picture = sharp({ create: { width: 900, height: 1200, channels: 3, background } });
  await addFile(phone, 'photo.jpg', await picture.jpeg().toBuffer());
}

/** The preview draws a photo once the server has it. */
const seesUploaded = (phone) => phone.page.locator('img[src*="size=800"]').first().waitFor();

const savedOnDevice = (phone) => phone.page.evaluate(() => JSON.stringify(localStorage));

async function answer(phone, from, to) {
  for (let answered = from; answered < to; answered++) {
    await phone.sees(`Starter questions: ${answered} of ${STARTER_QUESTIONS}`);
    await phone.page.getByRole('radio').first().click();
    await phone.tap('Submit');
  }
}

test('Acceptance check 1: a birth date 17 years ago blocks sign-up with the age message', async () => {
  const { member, phone } = await openAsNewcomer();
  await fillBasics(phone, { name: 'Too Young', yearsAgo: 17 });
  await phone.tap('Next');

  await phone.sees('You must be 18 or older.');
  await phone.sees('First, the basics');
  await phone.shot('onboarding-underage');
  expect(await member.get('/users/me')).toMatchObject({
    onboarded: false,
    displayName: null,
    birthDate: null,
  });
  expect(await savedOnDevice(phone)).not.toContain('Too Young');
});

test('onboarding resumes at every step, and leads to Discover', async () => {
  const { member, phone } = await openAsNewcomer({ position: MADRID });
  await fillBasics(phone);
  await phone.tap('Next');
  await addPhoto(phone);
  await seesUploaded(phone);
  await phone.field('Bio').fill('Night trains and long letters.');
  await expect.poll(() => savedOnDevice(phone)).toContain('long letters');

  await phone.page.reload();
  expect(await phone.field('Bio').inputValue()).toBe('Night trains and long letters.');
  await phone.tap('Next');
  await phone.sees('Find people near you');

  await phone.page.reload();
  await phone.tap('Turn on location');
  await answer(phone, 0, 3);
  await expect
    .poll(async () => (await member.get('/pattern-profile')).answerCount, { timeout: 30_000 })
    .toBe(3);

  await phone.page.reload();
  await answer(phone, 3, STARTER_QUESTIONS);
  await phone.page.getByRole('tab', { name: 'Discover', selected: true }).waitFor();
  expect(await member.get('/users/me')).toMatchObject({
    displayName: 'Ada',
    intent: 'friendship',
    interestedIn: ['woman', 'man', 'nonbinary'],
    bio: 'Night trains and long letters.',
    photoKeys: [expect.any(String)],
    location: { lat: 40.42, lng: -3.7 },
  });
});

test('a failed upload offers Retry, and a file that is no photo says why', async () => {
  const { member, phone } = await openAsNewcomer();
  await fillBasics(phone);
  await phone.tap('Next');

  await addFile(phone, 'notes.jpg', Buffer.from('Not a photo at all.'));
  await phone.sees('The file is not a JPEG, PNG or HEIC photo.');

  await phone.page.route('**/media', (route) => route.abort(), { times: 1 });
  await addPhoto(phone);
  await phone.sees('A photo did not upload. Retry it or remove it.');
  await phone.shot('onboarding-retry');
  await phone.tap('Retry');
  await seesUploaded(phone);
  await phone.tap('Next');
  await phone.sees('Find people near you');
  expect((await member.get('/users/me')).photoKeys).toHaveLength(1);
});

test.each(['light', 'dark'])(
  'every step passes axe in %s, with location denied',
  async (colorScheme) => {
    const { phone } = await openAsNewcomer({ colorScheme, reducedMotion: 'reduce' });
    async function check(step, words) {
      await phone.sees(words);
      expect(await phone.accessibilityFaults()).toEqual([]);
      await phone.shot(`onboarding-${step}-${colorScheme}`);
    }
    await fillBasics(phone);
    await check('basics', 'First, the basics');
    await phone.tap('Next');
    await addPhoto(phone);
    await seesUploaded(phone);
    await addPhoto(phone, 'coral');
    await check('profile', 'Main');
    await phone.page.getByRole('progressbar', { name: 'Uploading' }).waitFor({ state: 'hidden' });
    await phone.tap('Next');
    await check('location', 'Find people near you');
    await phone.tap('Turn on location');
    await check('questions', 'Submit');
  },
);
