/**
 * Sends an event to the open sockets of these members, on any server, once the transaction has
 * committed. `data` is written to the change log, so it holds ids and never a member's words.
 */
export const pushLive = (ctx, userIds, event, data = {}) =>
  ctx.emit('live', { userIds, event, data });

/** Sends a stored message to these members. Each server reads its words from the database. */
export const pushMessage = (ctx, userIds, id) => ctx.emit('message:stored', { userIds, id });

/** Sends `post:changed` to the sockets that watch a post. */
export const pushToWatchers = (ctx, postId) => ctx.emit('post:changed', { id: postId });
