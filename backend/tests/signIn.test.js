import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { HOUR, MINUTE } from '#core/time.js';
import { createClient } from './support/client.js';
import { startServer } from './support/server.js';

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error('No such user') : null),
  async onData(stream, { envelope }, done) {
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
    done();
  },
});

let server;
beforeAll(async () => {
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  server = await startServer({ env: { AUTH_STAND_IN: '0', SMTP_URL, LOG_LEVEL: 'silent' } });
});
afterAll(async () => {
  await server.stop();
  smtp.close();
});

const newAddress = () => `${randomUUID()}@example.com`;
const verify = (email, code) => server.guest.send('POST', '/auth/email/verify', { email, code });
const refresh = ({ refreshToken }) => server.guest.send('POST', '/auth/refresh', { refreshToken });
const statusWith = async ({ token }) =>
  (await createClient(server.address, token).send('GET', '/users/me')).status;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email, language) {
  expect(await server.guest.post('/auth/email/request', { email, language })).toEqual({});
  return /(?:is|es) (\d{6})/.exec(inbox.at(-1).message)[1];
}

const signIn = async (email = newAddress()) => (await verify(email, await mailedCode(email))).body;

describe('codes', () => {
  test('a mailed code signs in once, however the address and code are pasted', async () => {
    const code = await mailedCode('  Ana.Ruiz@Example.COM ');
    expect(inbox.at(-1).to).toEqual(['ana.ruiz@example.com']);
    const { body } = await verify(
      'ANA.ruiz@example.com',
      ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
    );
    expect(body.onboarded).toBe(false);
    expect(await statusWith(body)).toBe(200);
    expect((await verify('ana.ruiz@example.com', code)).status).toBe(401);
    expect((await signIn('ana.ruiz@example.com')).userId).toBe(body.userId);
  });

  test('the mail comes in the asked language', async () => {
    await mailedCode(newAddress(), 'es');
    expect(inbox.at(-1).message).toContain('minutos');
  });

  test('a code allows five tries, also when they come at once', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    const tries = await Promise.all(
      Array.from({ length: 8 }, () => verify(email, otherThan(code))),
    );
    expect(tries.filter(({ body }) => body.error.code === 'wrongCode')).toHaveLength(5);
    expect((await verify(email, code)).body.error.code).toBe('codeExpired');
  });

  test('a code lasts ten minutes', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    server.advance(10 * MINUTE);
    expect((await verify(email, code)).body.error.code).toBe('codeExpired');
  });

  test('an address gets five codes an hour', async () => {
    const email = newAddress();
    for (let count = 0; count < 5; count++) await mailedCode(email);
    expect(await server.guest.refusal('POST', '/auth/email/request', { email })).toBe(
      '429 tooManyCodes',
    );
    server.advance(HOUR);
    expect((await signIn(email)).token).toBeTruthy();
  });

  test.each([
    '',
    'ana',
    'ana@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('the address %j is refused and nothing is mailed', async (email) => {
    const before = inbox.length;
    expect(await server.guest.refusal('POST', '/auth/email/request', { email })).toBe(
      '400 invalidEmail',
    );
    expect(inbox).toHaveLength(before);
  });

  test('a refusal by the mail server is reported', async () => {
    const request = { email: 'bounce@example.com' };
    expect(await server.guest.refusal('POST', '/auth/email/request', request)).toBe(
      '503 mailFailed',
    );
  });

  test('without SMTP the code is printed', async () => {
    const quiet = await startServer({ env: { AUTH_STAND_IN: '0' } });
    const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
    onTestFinished(() => printed.mockRestore());
    onTestFinished(quiet.stop);
    await quiet.guest.post('/auth/email/request', { email: 'a@example.com' });
    const [, code] = /^Sign-in code for a@example\.com: (\d{6})$/.exec(printed.mock.lastCall[0]);
    expect(
      await quiet.guest.post('/auth/email/verify', { email: 'a@example.com', code }),
    ).toHaveProperty('token');
  });
});

describe('tokens', () => {
  test('neither codes nor tokens are stored as they are', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    const { token, refreshToken } = (await verify(email, code)).body;
    const rows = ['sessions', 'signInCodes'].map((table) =>
      server.db.selectFrom(table).selectAll().execute(),
    );
    const stored = JSON.stringify(await Promise.all(rows));
    for (const secret of [`"${code}"`, token, refreshToken.split('.')[1], email])
      expect(stored).not.toContain(secret);
  });

  test('a token lasts an hour, and a refresh replaces both', async () => {
    const first = await signIn();
    server.advance(HOUR);
    expect(await statusWith(first)).toBe(401);
    const second = (await refresh(first)).body;
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect([await statusWith(first), await statusWith(second)]).toEqual([401, 200]);
  });

  test('a lost reply can be asked for again, but later reuse ends the sign-in', async () => {
    const first = await signIn();
    const [second, repeated] = await Promise.all([refresh(first), refresh(first)]);
    expect(repeated.body).toEqual(second.body);
    server.advance(3 * MINUTE);
    expect((await refresh(first)).status).toBe(401);
    expect([await statusWith(second.body), (await refresh(second.body)).status]).toEqual([
      401, 401,
    ]);
  });

  test('signing out ends that sign-in alone', async () => {
    const email = newAddress();
    const [phone, laptop] = [await signIn(email), await signIn(email)];
    await createClient(server.address, phone.token).post('/auth/sign-out');
    expect([
      await statusWith(phone),
      (await refresh(phone)).status,
      await statusWith(laptop),
    ]).toEqual([401, 401, 200]);
  });
});

test('one network address cannot ask for codes without end', async () => {
  const refusals = [];
  for (let count = 0; count < 31; count++) {
    refusals.push(await server.guest.refusal('POST', '/auth/email/request', { email: 'x' }));
  }
  expect(refusals.at(-1)).toBe('429 rateLimited');
});
