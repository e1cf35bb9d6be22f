import { afterAll, expect, test } from 'vitest';
import { startKeyServer } from '../backend/tests/support/keyServer.js';
import { browserStage } from './support/stage.js';

const keys = await startKeyServer();
afterAll(keys.stop);

const stage = browserStage({ env: keys.env });

/** Stands in for the provider's page: the browser never leaves this machine. */
const answeringAs = (provider, changeAnswer) => (page) =>
  page.route(/^https:/, async (route) => {
    const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    const claims = { sub: 'someone', nonce: asked.nonce, aud: asked.client_id };
    const answer = {
      id_token: await keys.sign(provider, claims),
      state: asked.state,
      ...changeAnswer,
    };
    const location = `${asked.redirect_uri}#${new URLSearchParams(answer)}`;
    await route.fulfill({ status: 302, headers: { location } });
  });

const countAccounts = async () =>
  (await stage.server.db.selectFrom('users').select('id').execute()).length;

test.each(['Apple', 'Google'])(
  '%s signs a newcomer in, and the token leaves the address bar',
  async (name) => {
    const phone = await stage.open({ beforeOpen: answeringAs(name.toLowerCase()) });
    await phone.tap(`Continue with ${name}`);
    await phone.role('button', 'Next').waitFor();
    expect(await countAccounts()).toBe(1);
    expect(phone.page.url()).not.toContain('id_token');
  },
);

test('an answer to another attempt is ignored, and a refused token is explained', async () => {
  const fooled = await stage.open({ beforeOpen: answeringAs('google', { state: 'other' }) });
  await Promise.all([fooled.page.waitForEvent('load'), fooled.tap('Continue with Google')]);
  await fooled.role('button', 'Continue with Google').waitFor();

  const refused = await stage.open({ beforeOpen: answeringAs('google', { id_token: 'forged' }) });
  await refused.tap('Continue with Google');
  await refused.sees('The sign-in could not be confirmed. Try again.');
  expect(await countAccounts()).toBe(0);
});
