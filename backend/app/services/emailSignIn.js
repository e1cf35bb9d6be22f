import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME, CODE_TRIES, CODES_PER_HOUR } from '#core/limits.js';
import { HOUR } from '#core/time.js';
import { notSignedIn, overLimit, unavailable } from '../errors.js';
import { lock } from '../models/dialect.js';
import { deleteCode, findCodesSince, insertCode, setTriesLeft } from '../models/signInCodes.js';
import { keyedHash, sameSecret } from '../secrets.js';
import { accountForEmail } from './accounts.js';
import { transact } from './context.js';
import { openSession } from './sessions.js';

const hashEmail = (ctx, email) => keyedHash(ctx, 'address', email);
const hashCode = (ctx, email, code) => keyedHash(ctx, 'code', email, code);

async function recentCodes(ctx, email, period) {
  await lock(ctx.db, `email:${email}`);
  return findCodesSince(ctx.db, hashEmail(ctx, email), ctx.now - period);
}

export async function mailCode(ctx, { email, language }) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { id } = await transact(ctx, async (tx) => {
    if ((await recentCodes(tx, email, HOUR)).length >= CODES_PER_HOUR) {
      throw overLimit('tooManyCodes', 'Too many codes for this address. Try again in an hour.');
    }
    return insertCode(tx.db, {
      emailHash: hashEmail(tx, email),
      codeHash: hashCode(tx, email, code),
      triesLeft: CODE_TRIES,
      createdAt: tx.now,
    });
  });

  try {
    await ctx.mailer.sendCode({ email, code, language });
  } catch (error) {
    await deleteCode(ctx.db, id);
    // The mail server's own words may quote the address.
    ctx.log.error({ cause: error.code, status: error.responseCode }, 'Mailing a code failed');
    throw unavailable('mailFailed', 'The code could not be sent. Check the address and try again.');
  }
}

/** Uses one try of the newest code. Returns the refusal, if any, so that the used try is saved. */
async function tryCode(ctx, { email, code }) {
  const [newest] = await recentCodes(ctx, email, CODE_LIFETIME);
  if (!newest?.triesLeft) {
    return notSignedIn('codeExpired', 'This code no longer works. Ask for a new one.');
  }
  const right = sameSecret(newest.codeHash, hashCode(ctx, email, code));
  await setTriesLeft(ctx.db, newest.id, right ? 0 : newest.triesLeft - 1);
  return right
    ? null
    : notSignedIn('wrongCode', 'That code is not right. Check the newest e-mail.');
}

export async function signInWithCode(ctx, { email, code }) {
  const outcome = await transact(ctx, async (tx) => {
    const refusal = tx.config.authStandIn ? null : await tryCode(tx, { email, code });
    return refusal ?? openSession(tx, await accountForEmail(tx, email));
  });
  if (outcome instanceof Error) throw outcome;
  return outcome;
}
