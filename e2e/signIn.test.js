import { expect, test } from 'vitest';
import { browserStage } from './support/stage.js';

const stage = browserStage();

async function signIn(phone, email) {
  await phone.field('E-mail').fill(email);
  await phone.tap('Send me a code');
  await phone.field('Code').fill('123 456');
}

test('a newcomer goes to onboarding, and a returning member to Discover', async () => {
  await stage.server.join({ email: 'ada@example.com' });
  const phone = await stage.open();
  await signIn(phone, 'bea@example.com');
  await phone.sees('First, the basics');
  await phone.tap('Sign out');

  await signIn(phone, '  Ada@Example.com ');
  await phone.page.getByRole('tab', { name: 'Discover', selected: true }).waitFor();
});

test('an unreachable server is reported, and the address stays typed', async () => {
  const phone = await stage.open();
  await phone.field('E-mail').fill('ada@example.com');
  await phone.goOffline();
  await phone.tap('Send me a code');
  await phone.sees('Something went wrong, try again.');
  expect(await phone.field('E-mail').inputValue()).toBe('ada@example.com');
});

test("the language is the device's until another is chosen", async () => {
  const phone = await stage.open({ locale: 'es-MX' });
  await phone.sees('Enviarme un código');
  await phone.tap('English');
  await phone.sees('Send me a code');
  await phone.page.reload();
  await phone.sees('Send me a code');
  expect(await phone.page.getAttribute('html', 'lang')).toBe('en');
});

test("the rules can be read before signing in, and the browser's Back returns", async () => {
  const phone = await stage.open();
  await phone.tap('Rules and privacy');
  await phone.sees('Community rules');
  await phone.page.goBack();
  await phone.sees('Send me a code');
  await phone.seesNo('Community rules');
});

test.each(['light', 'dark'])('the sign-in screens pass axe in %s', async (colorScheme) => {
  const phone = await stage.open({ colorScheme });
  async function check(name, words) {
    await phone.sees(words);
    await phone.shot(`${name}-${colorScheme}`);
    expect(await phone.accessibilityFaults()).toEqual([]);
  }
  await check('sign-in', 'Send me a code');
  await phone.tap('Rules and privacy');
  await check('about', 'Community rules');
  await phone.tap('Back');
  await phone.field('E-mail').fill('ada@example.com');
  await phone.tap('Send me a code');
  await phone.field('Code').fill('12');
  await phone.tap('Sign in');
  await check('code', 'Enter the six digits from the e-mail.');
});
