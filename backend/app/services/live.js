/**
 * Sends an event to the open sockets of these members, on any server, once the transaction has
 * committed. `data` is written to the change log, so it holds ids and never a member's words.
 */
export const pushLive = (ctx, userIds, event, data = {}) =>
  ctx.emit('live', { userIds, event, data });
