import { wrongState } from '../errors.js';
import { findReply, insertReply } from '../models/replies.js';
import { hash } from '../secrets.js';

/**
 * Does `work` once for each of the viewer's keys and repeats its reply afterwards. The reply is
 * stored in the transaction of the work itself, so neither can exist without the other.
 */
export async function onlyOnce({ db, viewer, now }, { key, request }, work) {
  const requestHash = hash(JSON.stringify(request));
  const earlier = await findReply(db, viewer.id, hash(key));
  if (earlier && earlier.requestHash !== requestHash) {
    throw wrongState('keyReused', 'This Idempotency-Key was used for a different request.');
  }
  if (earlier) return JSON.parse(earlier.reply);

  const reply = await work();
  await insertReply(db, {
    userId: viewer.id,
    key: hash(key),
    requestHash,
    reply: JSON.stringify(reply),
    createdAt: now,
  });
  return reply;
}
