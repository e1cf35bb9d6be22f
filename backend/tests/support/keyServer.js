import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };

/** Stands in for Apple's and Google's keys. `env` points a server at it; `sign` makes an identity token. */
export async function startKeyServer() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'test', alg: 'RS256' }];
  const server = createServer((_request, response) => response.end(JSON.stringify({ keys })));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/keys`;

  return {
    env: {
      APPLE_KEYS_URL: url,
      GOOGLE_KEYS_URL: url,
      APPLE_WEB_CLIENT_ID: 'apple-client',
      GOOGLE_WEB_CLIENT_ID: 'google-client',
    },
    sign: (provider, claims, { key = privateKey, alg = 'RS256' } = {}) =>
      new SignJWT({
        iss: ISSUERS[provider],
        aud: `${provider}-client`,
        exp: Date.now() / 1000 + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg, kid: 'test' })
        .sign(key),
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
