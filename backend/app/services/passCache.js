import { LRUCache } from 'lru-cache';
import { findPassedIds } from '../models/passes.js';

/** About 50 MB. */
const PASSES_KEPT = 2_000_000;
/** What an entry costs before its first pass, in passes. */
const ENTRY_COST = 20;

/**
 * Whom recent viewers have passed, as sets of the index's member numbers. A viewer's passes are
 * read once and then follow the change log, so that having many makes Discover no slower.
 */
export function createPassCache(db, index) {
  /** Holds the promise of a set while it is read, so that changes made meanwhile wait for it. */
  const cache = new LRUCache({ maxSize: PASSES_KEPT });

  async function load(userId) {
    const reading = findPassedIds(db, userId).then(
      (ids) => new Set(ids.map((id) => index.numberOf(id))),
    );
    cache.set(userId, reading, { size: ENTRY_COST });
    try {
      const passed = await reading;
      if (cache.peek(userId) === reading) {
        cache.set(userId, passed, { size: ENTRY_COST + passed.size });
      }
      return passed;
    } catch (error) {
      cache.delete(userId);
      throw error;
    }
  }

  const EFFECTS = {
    'pass:added': (passed, { passedId }) => passed.add(index.numberOf(passedId)),
    'pass:undone': (passed, { passedId }) => passed.delete(index.numberOf(passedId)),
    'passes:cleared': (passed) => passed.clear(),
  };

  return {
    passedBy: (userId) => cache.get(userId) ?? load(userId),

    async apply(changes) {
      for (const { type, data } of changes) {
        const passed = type in EFFECTS && (await cache.peek(data.userId));
        if (passed) EFFECTS[type](passed, data);
      }
    },
  };
}
