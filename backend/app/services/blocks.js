import { badInput, notFound } from '../errors.js';
import { deleteBlock, insertBlock, pageBlocks } from '../models/blocks.js';
import { findUser } from '../models/users.js';
import { announcePair, disconnect } from './connections.js';
import { hiddenMember } from './members.js';
import { clearNotificationsBetween } from './notifications.js';
import { lockPair } from './visibility/members.js';

/** Works on hidden members too: someone who blocked first, or is suspended, may come back. */
export async function block(ctx, userId) {
  const { db, viewer, now } = ctx;
  if (userId === viewer.id) throw badInput('self', 'You cannot do this with yourself.');
  await lockPair(ctx, userId);
  const user = await findUser(db, userId);
  if (!user?.onboarded || user.status === 'deleted') throw notFound();
  await insertBlock(db, { blockerId: viewer.id, blockedId: userId, createdAt: now });
  await disconnect(ctx, userId);
  await clearNotificationsBetween(ctx, userId);
}

export async function unblock(ctx, userId) {
  if (await deleteBlock(ctx.db, { blockerId: ctx.viewer.id, blockedId: userId })) {
    announcePair(ctx, userId, { silently: true });
  }
}

/** Names alone: a block hides the rest from the blocker too. */
export async function listBlocked(ctx, cursor) {
  const page = await pageBlocks(ctx.db, ctx.viewer.id, cursor);
  return { ...page, items: page.items.map((row) => hiddenMember(row.blockedId, row.displayName)) };
}
