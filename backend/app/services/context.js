import { appendChanges } from '../models/changes.js';
import { isDeadlock } from '../models/dialect.js';
import { lockUser } from '../models/users.js';

const TRIES = 3;

/**
 * The first argument of every service function: the server's parts, the time, and the `users`
 * row of whoever is asking.
 */
export const contextOf = (server, viewer = null) => ({ ...server, viewer, now: server.clock() });

async function runOnce(ctx, work) {
  const changes = [];
  const emit = (type, data) => changes.push({ type, data });
  const result = await ctx.db.transaction().execute(async (db) => {
    const viewer = ctx.viewer && (await lockUser(db, ctx.viewer.id));
    const outcome = await work({ ...ctx, db, viewer, emit });
    await appendChanges(db, changes, { createdAt: ctx.now, origin: ctx.changeLog.origin });
    return outcome;
  });
  if (changes.length > 0) ctx.changeLog.wake();
  return result;
}

/**
 * Runs `work` in a transaction, or in the one that `ctx` is already in. Its context has the
 * transaction as `db`, `emit(type, data)` to write to the change log, and a fresh viewer whose
 * other writes wait, which makes checks of the viewer's own limits safe.
 */
export async function transact(ctx, work) {
  if (ctx.emit) return work(ctx);
  for (let tries = 1; ; tries++) {
    try {
      return await runOnce(ctx, work);
    } catch (error) {
      if (!isDeadlock(error) || tries === TRIES) throw error;
    }
  }
}
