import { SECOND } from '#core/time.js';
import { CHANGES_PER_READ, changesAfter, lastChangeId } from '../models/changes.js';

/** Commands and other servers write too, and a failed read needs another try. */
const POLL_INTERVAL = SECOND;

function createFollower(db, position, handle) {
  let running = Promise.resolve();
  let waiting = null;

  async function drain() {
    waiting = null;
    for (;;) {
      const changes = await changesAfter(db, position);
      if (changes.length === 0) return;
      await handle(changes);
      position = changes.at(-1).id;
      if (changes.length < CHANGES_PER_READ) return;
    }
  }

  /** A read under way may have begun before the caller's write, so callers share the next one. */
  const catchUp = () => (waiting ??= running = running.then(drain, drain));

  return { catchUp, idle: () => running.catch(() => {}) };
}

export function createChangeLog({ db, log }) {
  const followers = new Set();

  function wake() {
    for (const { catchUp } of followers) {
      catchUp().catch((err) => log.error({ err }, 'Following the change log failed'));
    }
  }
  const timer = setInterval(wake, POLL_INTERVAL).unref();

  return {
    wake,

    /**
     * Hands `handle` every later change as `[{ id, type, data }]`, in order; a batch that throws
     * comes again. `load` may first read the present state, and changes made meanwhile follow it.
     * `catchUp()` resolves once all that was committed before the call is handled. Never await
     * it inside a transaction: SQLite has one connection.
     */
    async follow(handle, load) {
      const position = await lastChangeId(db);
      await load?.();
      const follower = createFollower(db, position, handle);
      followers.add(follower);
      return { catchUp: follower.catchUp };
    },

    async close() {
      clearInterval(timer);
      const stopping = [...followers];
      followers.clear();
      await Promise.all(stopping.map(({ idle }) => idle()));
    },
  };
}
