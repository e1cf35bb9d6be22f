import { randomUUID } from 'node:crypto';
import { generateKeyPair } from 'jose';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '#core/time.js';
import { createClient, PROFILE } from './support/client.js';
import { startKeyServer } from './support/keyServer.js';
import { changeStanding } from './support/posts.js';
import { startServer } from './support/server.js';

let keys;
let server;
beforeAll(async () => {
  keys = await startKeyServer();
  server = await startServer({ env: keys.env });
});
afterAll(() => Promise.all([server.stop(), keys.stop()]));

describe.each(['apple', 'google'])('%s', (provider) => {
  async function proof(claims, signing, { guest } = server) {
    const { nonce } = await guest.post('/auth/nonce');
    return {
      nonce,
      identityToken: await keys.sign(provider, { sub: randomUUID(), nonce, ...claims }, signing),
    };
  }
  const signIn = async (claims) => server.guest.post(`/auth/${provider}`, await proof(claims));
  const refusal = (body, { guest } = server) => guest.refusal('POST', `/auth/${provider}`, body);

  test('the same subject comes back to the same account', async () => {
    const first = await signIn({ sub: 'one' });
    expect((await signIn({ sub: 'one' })).userId).toBe(first.userId);
    expect((await signIn({ sub: 'two' })).userId).not.toBe(first.userId);
    expect((await createClient(server.address, first.token).get('/users/me')).id).toBe(
      first.userId,
    );
  });

  test('it joins an account only by an address that the provider vouches for', async () => {
    const { id, email } = await server.join();
    const joins = async (verified) =>
      (await signIn({ email: email.toUpperCase(), email_verified: verified })).userId === id;
    expect(await Promise.all([true, 'true', false, 'false', undefined].map(joins))).toEqual([
      true,
      true,
      false,
      false,
      false,
    ]);
  });

  test.each([
    ['issuer', { iss: 'https://example.com' }],
    ['audience', { aud: 'another-app' }],
    ['expiry', { exp: 1 }],
    ['missing expiry', { exp: undefined }],
    ['nonce', { nonce: 'another' }],
  ])('a wrong %s is refused', async (_name, claims) => {
    expect(await refusal(await proof(claims))).toBe('401 identityRefused');
  });

  test('a token signed in another way is refused', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    expect(await refusal(await proof({}, { key: privateKey }))).toBe('401 identityRefused');
    expect(await refusal(await proof({}, { key: new Uint8Array(32), alg: 'HS256' }))).toBe(
      '401 identityRefused',
    );
    expect(await refusal({ identityToken: 'nonsense', nonce: 'x' })).toBe('401 identityRefused');
  });

  test('a nonce works once, for ten minutes, and only if it is ours', async () => {
    const [used, late] = [await proof(), await proof()];
    await server.guest.post(`/auth/${provider}`, used);
    expect(await refusal(used)).toBe('401 identityRefused');
    expect(await refusal({ ...(await proof({ nonce: 'mine' })), nonce: 'mine' })).toBe(
      '401 identityRefused',
    );
    server.advance(10 * MINUTE);
    expect(await refusal(late)).toBe('401 identityRefused');
  });

  test('a suspended identity cannot sign up again', async () => {
    const { token, userId } = await signIn({ sub: 'suspended' });
    const member = createClient(server.address, token);
    await member.put('/users/me', PROFILE);
    await changeStanding(server, { id: userId }, { status: 'suspended' });
    await member.delete('/account');
    expect(await refusal(await proof({ sub: 'suspended' }))).toBe('403 banned');
  });

  test('a provider that is not set up, or cannot be reached, says so', async () => {
    const gone = await startKeyServer();
    await gone.stop();
    const { APPLE_KEYS_URL, GOOGLE_KEYS_URL } = gone.env;
    const [off, cut] = [
      await startServer({ env: { APPLE_KEYS_URL, GOOGLE_KEYS_URL } }),
      await startServer({ env: gone.env }),
    ];
    onTestFinished(() => Promise.all([off.stop(), cut.stop()]));
    expect(await refusal(await proof({}, {}, off), off)).toBe('403 providerOff');
    expect(await refusal(await proof({}, {}, cut), cut)).toBe('503 providerUnavailable');
  });
});
