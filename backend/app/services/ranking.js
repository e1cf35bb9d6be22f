import { setImmediate } from 'node:timers/promises';
import { RankingIndex } from '../matching/ranking/rankingIndex.js';
import { findRankedUsers, readAllRankedUsers } from '../models/discover.js';
import { createPassCache } from './passCache.js';

/** The ranking index, loaded from the database and kept current from the change log. */
export async function openRanking({ db, bank, changeLog }) {
  let index;
  let passCache;

  async function loadEveryone() {
    const loading = new RankingIndex(bank);
    for await (const users of readAllRankedUsers(db)) loading.put(users);
    index = loading;
    passCache = createPassCache(db, index);
  }

  async function applyChanges(changes) {
    await passCache.apply(changes);
    const changed = changes.filter(({ type }) => type === 'member:changed');
    const ids = [...new Set(changed.map(({ data }) => data.id))];
    if (ids.length === 0) return;
    const users = await findRankedUsers(db, ids);
    ids.forEach((id) => index.remove(id));
    index.put(users);
  }

  const { catchUp } = await changeLog.follow(applyChanges, loadEveryone);

  // One piece of ranking to a turn of the event loop, so that other requests get in between.
  let lastTurn = Promise.resolve();
  const takeTurn = () => (lastTurn = lastTurn.then(() => setImmediate()));

  return {
    /** Await this first, outside any transaction, for the rest to know of all that is committed. */
    catchUp,
    compatibilityWith: (viewer) => index.compatibilityWith(viewer),
    compatibleWith: (viewer, least) => index.compatibleWith(viewer, least),

    /** As the index's `rank`, leaving out the viewer's passes and `leftOutIds`. */
    async rank({ leftOutIds, ...request }) {
      // Member numbers belong to one index, and a reload may replace it during the waits.
      const current = index;
      const passed = await passCache.passedBy(request.viewer.id);
      await takeTurn();
      const others = new Set(leftOutIds.map((id) => current.numberOf(id)));
      const isLeftOut = (number) => passed.has(number) || others.has(number);
      return current.rank({ ...request, isLeftOut, pause: takeTurn });
    },
  };
}
