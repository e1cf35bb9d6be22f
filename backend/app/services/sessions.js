import { id } from '#core/schemas/common.js';
import { DAY, HOUR, MINUTE } from '#core/time.js';
import { notSignedIn } from '../errors.js';
import {
  deleteSessions,
  findViewerByToken,
  insertSession,
  lockSession,
  updateSession,
} from '../models/sessions.js';
import { findUser } from '../models/users.js';
import { hash, keyedHash, newId, newSecret } from '../secrets.js';
import { transact } from './context.js';

const TOKEN_LIFETIME = HOUR;
export const SESSION_LIFETIME = 90 * DAY;
const LOST_REPLY_GRACE = 2 * MINUTE;

/**
 * Each pair of tokens follows from the refresh token before it, so a repeated refresh gets the
 * same pair again although only hashes are stored. A refresh token names its session, so that
 * any old one can be recognised as reused.
 */
const tokensFrom = (ctx, session, seed) => ({
  token: keyedHash(ctx, 'token', ctx.config.authStandIn ? session.userId : seed),
  refreshToken: `${session.id}.${keyedHash(ctx, 'refresh', seed)}`,
});

const hashesOf = ({ token, refreshToken }) => ({
  tokenHash: hash(token),
  refreshHash: hash(refreshToken),
});

const presentSession = (user, tokens) => ({
  ...tokens,
  userId: user.id,
  onboarded: user.onboarded,
});

export async function openSession(ctx, user) {
  const session = { id: newId(), userId: user.id, renewedAt: ctx.now };
  const tokens = tokensFrom(ctx, session, newSecret());
  await insertSession(ctx.db, { ...session, ...hashesOf(tokens) });
  return presentSession(user, tokens);
}

/** `{ viewer, sessionId }` for a token that is still good, else null. */
export const findSignIn = ({ db, now, config }, token) =>
  findViewerByToken(db, hash(token), config.authStandIn ? 0 : now - TOKEN_LIFETIME);

/** Ends the sessions that match, such as `{ userId }`. Their sockets close on the change. */
export async function endSessions(ctx, match) {
  ctx.emit('sessions:ended', { ids: await deleteSessions(ctx.db, match) });
}

export async function signOut(ctx, sessionId) {
  const session = await lockSession(ctx.db, sessionId);
  // By token, since the sign-in stand-in gives all of an account's sessions the same one.
  if (session) await endSessions(ctx, { tokenHash: session.tokenHash });
}

async function rotate(ctx, refreshToken) {
  const [sessionId] = refreshToken.split('.');
  const session = id.safeParse(sessionId).success && (await lockSession(ctx.db, sessionId));
  if (!session || session.renewedAt <= ctx.now - SESSION_LIFETIME) return null;

  const given = hash(refreshToken);
  const tokens = tokensFrom(ctx, session, refreshToken);
  if (given === session.refreshHash) {
    const renewal = { ...hashesOf(tokens), previousRefreshHash: given, renewedAt: ctx.now };
    await updateSession(ctx.db, session.id, renewal);
  } else if (
    given !== session.previousRefreshHash ||
    ctx.now > session.renewedAt + LOST_REPLY_GRACE
  ) {
    await endSessions(ctx, { id: session.id });
    return null;
  }
  return presentSession(await findUser(ctx.db, session.userId), tokens);
}

export async function refreshSession(ctx, refreshToken) {
  const session = await transact(ctx, (tx) => rotate(tx, refreshToken));
  if (!session) throw notSignedIn('notSignedIn', 'Sign in to continue.');
  return session;
}
