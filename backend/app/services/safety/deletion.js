import { setImmediate } from 'node:timers/promises';
import { DAY } from '#core/time.js';
import { deleteIdentities } from '../../models/identities.js';
import {
  deleteFinishedReports,
  deleteMentionsOf,
  expireReportsOf,
  findUserIdsDeletedBefore,
  purgeUser,
} from '../../models/purge.js';
import { changeUser } from '../accounts.js';
import { ban } from '../bans.js';
import { transact } from '../context.js';
import { endSessions } from '../sessions.js';
import { evidenceExpiry, lockSubject } from './reports.js';

/** Long enough for every server to hear of the deletion, and for a last message to be reported. */
const PURGE_DELAY = DAY;

/** Hides the member and frees their ways of signing in at once. The purge takes the rest. */
export async function deleteAccount(ctx) {
  const { db, viewer, now } = ctx;
  await lockSubject(ctx, viewer.id);
  const identities = await deleteIdentities(db, viewer.id);
  if (viewer.email) identities.push({ provider: 'email', subject: viewer.email });
  if (viewer.status === 'suspended') for (const identity of identities) await ban(ctx, identity);

  await changeUser(ctx, viewer, {
    status: 'deleted',
    deletedAt: now,
    email: null,
    lat: null,
    lng: null,
    locatedAt: null,
  });
  await endSessions(ctx, { userId: viewer.id });
  await expireReportsOf(db, viewer.id, evidenceExpiry(now));
}

export async function purgeDeletedAccounts(ctx) {
  await transact(ctx, ({ db, now }) => deleteFinishedReports(db, now));
  const ids = await findUserIdsDeletedBefore(ctx.db, ctx.now - PURGE_DELAY);
  await deleteMentionsOf(ctx.db, ids);
  for (const id of ids) {
    await transact(ctx, ({ db }) => purgeUser(db, id));
    // Lets requests in between one member and the next.
    await setImmediate();
  }
}
