import { LRUCache } from 'lru-cache';
import { createAllowance } from './allowance.js';
import { createGroups } from './groups.js';
import { FRAME_RATE, SOCKETS_PER_MEMBER } from './limits.js';

const ALLOWANCES_KEPT = 50_000;

/** The sockets that are open on this server, by member, by sign-in and by the post they watch. */
export function createHub({ config, clock }) {
  const byUser = createGroups();
  const bySession = createGroups();
  const byPost = createGroups();
  // Kept past a socket's end, so that reconnecting buys no new burst.
  const allowances = new LRUCache({
    max: ALLOWANCES_KEPT,
    memoMethod: () => createAllowance(FRAME_RATE, clock),
  });

  const hub = {
    isOnline: byUser.has,
    linksOf: byUser.of,
    linksOfSession: bySession.of,
    isWatched: byPost.has,
    watchersOf: byPost.of,

    maySend: (link) => config.authStandIn || allowances.memo(link.userId).spend(),

    add(link) {
      const others = byUser.of(link.userId);
      // The oldest makes way: it is the likeliest to be dead without having closed.
      if (others.length >= SOCKETS_PER_MEMBER && !config.authStandIn) {
        others[0].close('tooManySockets');
        hub.remove(others[0]);
      }
      byUser.add(link.userId, link);
      bySession.add(link.sessionId, link);
    },

    remove(link) {
      byUser.remove(link.userId, link);
      bySession.remove(link.sessionId, link);
      hub.watch(link, null);
    },

    watch(link, postId) {
      byPost.remove(link.postId, link);
      link.postId = postId;
      if (postId && link.isOpen()) byPost.add(postId, link);
    },
  };
  return hub;
}
