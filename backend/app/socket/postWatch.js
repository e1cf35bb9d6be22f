import { contextOf } from '../services/context.js';
import { findVisiblePost } from '../services/visibility/posts.js';

const GATHER_MS = 250;

/** Tells a post's watchers that it changed, once for all the changes of a moment. */
export function createPostWatch(parts, hub) {
  const timers = new Map();

  async function tell(postId) {
    timers.delete(postId);
    for (const link of hub.watchersOf(postId)) {
      const maySee = await findVisiblePost(contextOf(parts, { id: link.userId }), postId);
      // Whoever lost sight of the post hears of it this once, so that their screen can say so.
      if (!maySee && link.postId === postId) hub.watch(link, null);
      link.send('post:changed', { postId });
    }
  }

  const logFailure = (err) => parts.log.error({ err }, 'Telling watchers failed');

  return {
    changed(postId) {
      if (timers.has(postId) || !hub.isWatched(postId)) return;
      const timer = setTimeout(() => tell(postId).catch(logFailure), GATHER_MS);
      timers.set(postId, timer);
    },
    stop: () => timers.forEach(clearTimeout),
  };
}
