import { createRemoteJWKSet, jwtVerify } from 'jose';
import { email } from '#core/schemas/auth.js';
import { MINUTE } from '#core/time.js';
import { notAllowed, notSignedIn, unavailable } from '../errors.js';
import { lock } from '../models/dialect.js';
import { findIdentity, insertIdentity, insertNonce, takeNonce } from '../models/identities.js';
import { findUser } from '../models/users.js';
import { hash, newSecret } from '../secrets.js';
import { accountForEmail, createAccount } from './accounts.js';
import { checkNotBanned } from './bans.js';
import { transact } from './context.js';
import { openSession } from './sessions.js';

const NONCE_LIFETIME = 10 * MINUTE;

const PROVIDERS = {
  apple: { name: 'Apple', issuer: 'https://appleid.apple.com' },
  google: { name: 'Google', issuer: ['https://accounts.google.com', 'accounts.google.com'] },
};

const refused = () =>
  notSignedIn('identityRefused', 'The sign-in could not be confirmed. Try again.');

export async function issueNonce({ db, now }) {
  const nonce = newSecret();
  await insertNonce(db, { hash: hash(nonce), createdAt: now });
  return { nonce };
}

/** The provider's keys, fetched when needed. Failing to fetch them is no fault of the token's. */
function keysAt(url, name) {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error) => {
      if (error.code === 'ERR_JWKS_NO_MATCHING_KEY') throw error;
      throw unavailable('providerUnavailable', `${name} cannot be reached. Try again later.`);
    });
}

/** Apple sends `email_verified` as a string. */
const vouchedEmail = (claims) =>
  String(claims.email_verified) === 'true' ? email.safeParse(claims.email).data : undefined;

async function accountForIdentity(ctx, identity, address) {
  await lock(ctx.db, `identity:${identity.provider}:${identity.subject}`);
  const known = await findIdentity(ctx.db, identity);
  if (known) return findUser(ctx.db, known.userId);
  await checkNotBanned(ctx, identity);
  const user = await (address ? accountForEmail(ctx, address) : createAccount(ctx));
  await insertIdentity(ctx.db, { ...identity, userId: user.id });
  return user;
}

/** Makes the service that trades one provider's identity token for a session. */
export function createProviderSignIn(config, provider) {
  const { name, issuer } = PROVIDERS[provider];
  const audience = Object.values(config.clientIds[provider]);
  const keys = keysAt(config.keysUrls[provider], name);

  return async (ctx, { identityToken, nonce }) => {
    if (audience.length === 0) {
      throw notAllowed('providerOff', `Sign-in with ${name} is not set up on this server.`, {
        provider: name,
      });
    }
    const { payload } = await jwtVerify(identityToken, keys, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(ctx.now),
    }).catch((error) => {
      throw error.status === 503 ? error : refused();
    });
    if (payload.nonce !== nonce) throw refused();

    return transact(ctx, async (tx) => {
      if (!(await takeNonce(tx.db, hash(nonce), tx.now - NONCE_LIFETIME))) throw refused();
      const identity = { provider, subject: payload.sub };
      return openSession(tx, await accountForIdentity(tx, identity, vouchedEmail(payload)));
    });
  };
}
