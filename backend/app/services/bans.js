import { notAllowed } from '../errors.js';
import { findBan, insertBan } from '../models/identities.js';
import { keyedHash } from '../secrets.js';

/* An identity is `{ provider, subject }`; an e-mail address is the subject of the provider `email`. */

const hashIdentity = (ctx, { provider, subject }) => keyedHash(ctx, 'ban', provider, subject);

export const ban = (ctx, identity) => insertBan(ctx.db, hashIdentity(ctx, identity));

export async function checkNotBanned(ctx, identity) {
  if (await findBan(ctx.db, hashIdentity(ctx, identity))) {
    throw notAllowed('banned', 'This account was suspended and cannot be created again.');
  }
}
