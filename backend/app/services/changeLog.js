import { DAY, SECOND } from '#core/time.js';
import { CHANGES_PER_READ, changesAfter, lastChangeId } from '../models/changes.js';
import { listenForChanges } from '../models/otherServers.js';
import { newId } from '../secrets.js';

export const CHANGES_KEPT_FOR = DAY;
/** Half of that, which leaves room for servers whose clocks differ. */
const LONGEST_ABSENCE = CHANGES_KEPT_FOR / 2;
/** The net under every wake-up that goes missing, and another try for a read that failed. */
const POLL_INTERVAL = SECOND;

async function createFollower(db, handle, load) {
  let position;
  let caughtUpAt;
  let running = Promise.resolve();
  let waiting = null;

  async function startFromNow() {
    const startedAt = Date.now();
    const last = await lastChangeId(db);
    await load?.();
    position = last;
    caughtUpAt = startedAt;
  }

  async function drain() {
    waiting = null;
    for (;;) {
      const askedAt = Date.now();
      const changes = await changesAfter(db, position);
      // Ids have gaps anyway, so only the time tells that unread changes may have been cleared.
      if (Date.now() - caughtUpAt > LONGEST_ABSENCE) return startFromNow();
      if (changes.length > 0) {
        await handle(changes);
        position = changes.at(-1).id;
      }
      if (changes.length < CHANGES_PER_READ) {
        caughtUpAt = askedAt;
        return;
      }
    }
  }

  /** A read under way may have begun before the caller's write, so callers share the next one. */
  const catchUp = () => (waiting ??= running = running.then(drain, drain));

  await startFromNow();
  return { catchUp, idle: () => running.catch(() => {}) };
}

export function createChangeLog({ config, db, log }) {
  const origin = newId();
  const followers = new Set();
  const failing = new Set();
  let stopListening;

  async function nudge(follower) {
    try {
      await follower.catchUp();
      if (failing.delete(follower) && failing.size === 0) log.warn('Following changes again');
    } catch (err) {
      if (failing.size === 0) log.error({ err }, 'Following changes failed');
      failing.add(follower);
    }
  }

  const wake = () => followers.forEach(nudge);
  const timer = setInterval(wake, POLL_INTERVAL).unref();

  return {
    /** Names this process in its announcements, as it has no need to hear its own. */
    origin,
    wake,

    /**
     * Hands `handle` every later change as `[{ id, type, data }]`, in order; a batch that throws
     * comes again. `load` first reads the present state, and changes made meanwhile follow it. It
     * is called again, in place of the missed changes, after an outage of half a day or more.
     * `catchUp()` resolves once all that was committed before the call is handled. Never await
     * it inside a transaction: SQLite has one connection.
     */
    async follow(handle, load) {
      const follower = await createFollower(db, handle, load);
      followers.add(follower);
      stopListening ??= listenForChanges(config, (writer) => writer !== origin && wake());
      return { catchUp: follower.catchUp };
    },

    async close() {
      clearInterval(timer);
      const stopping = [...followers];
      followers.clear();
      await Promise.all([stopListening?.(), ...stopping.map(({ idle }) => idle())]);
    },
  };
}
