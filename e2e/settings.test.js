import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { browserStage } from './support/stage.js';

const stage = browserStage();

const eventually = (read) => expect.poll(read, { timeout: 30_000 });

async function openFromProfile(member, button, options) {
  const phone = await stage.open({ member, ...options });
  await phone.tap('My profile');
  await phone.tap(button);
  return phone;
}

const confirm = (phone, name) =>
  phone.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('switches and the look are saved, also when changed offline', async () => {
  const member = await stage.server.join();
  const phone = await openFromProfile(member, 'Settings');
  await phone.role('switch', 'Show age').press('Space');
  await phone.goOffline();
  await phone.tap('Show full pattern chart', 'switch');
  await phone.tap('Flowers and hearts', 'switch');
  await phone.tap('Forest', 'radio');
  await phone.tap('Dark', 'radio');
  await phone.sees('Offline');
  await phone.shot('settings-offline');
  await phone.goOnline();

  await eventually(() => member.get('/preferences')).toMatchObject({
    showAge: false,
    showFullPatterns: true,
    theme: 'forest',
    appearance: 'dark',
    notify: { reaction: false, message: true },
  });
  await phone.seesNo('Moderation');
});

test('Unblock takes a member off the blocked list', async () => {
  const member = await stage.server.join();
  const other = await stage.server.join({ displayName: 'Bruno' });
  await member.put(`/blocks/${other.id}`);
  const phone = await openFromProfile(member, 'Settings');
  await phone.tap('Blocked');
  await phone.sees('Bruno');
  await phone.tap('Unblock');
  await phone.sees('Unblock Bruno?');
  await phone.shot('settings-unblock');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await confirm(phone, 'Unblock');

  await phone.sees('You have not blocked anyone');
  await eventually(() => member.all('/blocks')).toEqual([]);
});

test('a member downloads their data, then deletes the account', async () => {
  const member = await stage.server.join({ bio: 'Collects tide tables.' });
  const phone = await openFromProfile(member, 'Settings');
  const downloading = phone.page.waitForEvent('download');
  await phone.tap('Download my data');
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain('tide tables');

  await phone.tap('Delete account');
  await confirm(phone, 'Delete for good');
  await phone.sees('Your account has been deleted.');
  await phone.sees('Send me a code');
  expect(await member.refusal('GET', '/users/me')).toBe('401 notSignedIn');
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
});

test('editing the profile asks before losing text, and shows the change once saved', async () => {
  const member = await stage.server.join();
  const phone = await openFromProfile(member, 'Edit');
  await phone.field('Bio').fill('Learning the cello.');
  await phone.tap('Back');
  await confirm(phone, 'Keep editing');
  await phone.page.goBack();
  await confirm(phone, 'Keep editing');
  await phone.tap('Save');

  await phone.seesNo('Edit profile');
  await phone.sees('Learning the cello.');
  expect((await member.get('/users/me')).bio).toBe('Learning the cello.');
});

test.each(['light', 'dark'])('Settings and Edit profile pass axe in %s', async (colorScheme) => {
  const phone = await openFromProfile(await stage.server.join(), 'Settings', { colorScheme });
  await phone.sees('What others see');
  await phone.shot(`settings-${colorScheme}`);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Back');
  await phone.tap('Edit');
  await phone.sees('Edit profile');
  await phone.shot(`edit-profile-${colorScheme}`);
  expect(await phone.accessibilityFaults()).toEqual([]);
});
