import { isPostgres } from '../models/dialect.js';
import { tryInSavepoint } from '../models/savepoint.js';
import { lockUser } from '../models/users.js';
import { contextOf, transact } from './context.js';

/** Bounds how long one batch keeps everything else waiting. */
const MOST_IN_BATCH = 50;

/** Does one job of a batch, and returns how to answer it once the batch has committed. */
async function attempt(ctx, { viewerId, work, resolve, reject }) {
  const changes = [];
  const emit = (...change) => changes.push(change);
  const viewer = await lockUser(ctx.db, viewerId);
  const { result, error } = await tryInSavepoint(ctx.db, async () =>
    work({ ...ctx, viewer, emit }),
  );
  if (error) return () => reject(error);
  for (const change of changes) ctx.emit(...change);
  return () => resolve(result);
}

/**
 * Returns `(viewerId, work)`, which is `transact` for many small writes. Waiting for the disk is
 * most of their cost, so on SQLite those that arrive together share one commit. PostgreSQL runs
 * them side by side instead.
 */
export function createSharedCommits(parts) {
  if (isPostgres(parts.db)) return (id, work) => transact(contextOf(parts, { id }), work);

  const waiting = [];

  async function commitBatch() {
    const jobs = waiting.splice(0, MOST_IN_BATCH);
    if (waiting.length > 0) setImmediate(commitBatch);
    const answers = [];
    try {
      await transact(contextOf(parts), async (ctx) => {
        for (const job of jobs) answers.push(await attempt(ctx, job));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of jobs) reject(error);
    }
  }

  return (viewerId, work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ viewerId, work, resolve, reject }) === 1) setImmediate(commitBatch);
    });
}
