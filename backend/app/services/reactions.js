import { toIso } from '#core/time.js';
import { deleteReaction, insertReaction, pageReactors } from '../models/reactions.js';
import { readCircle } from '../models/visibility/circle.js';
import { relationTo } from './connections.js';
import { pushToWatchers } from './live.js';
import { loadMembers } from './members.js';
import { notify, withdrawNotification } from './notifications.js';
import { lockVisiblePost, visiblePost } from './visibility/posts.js';

const newsOf = ({ viewer }, post, kind) => ({
  userId: post.authorId,
  kind: 'reaction',
  actorId: viewer.id,
  target: { type: 'post', id: post.id },
  detail: kind,
});

export async function addReaction(ctx, postId, kind) {
  const { db, viewer, now } = ctx;
  const post = await lockVisiblePost(ctx, postId);
  const reaction = { postId, userId: viewer.id, kind, receiverId: post.authorId, createdAt: now };
  if (!(await insertReaction(db, reaction))) return;
  pushToWatchers(ctx, postId);
  await notify(ctx, newsOf(ctx, post, kind));
}

export async function removeReaction(ctx, postId, kind) {
  const post = await lockVisiblePost(ctx, postId);
  if (!(await deleteReaction(ctx.db, { postId, userId: ctx.viewer.id, kind }))) return;
  pushToWatchers(ctx, postId);
  await withdrawNotification(ctx, newsOf(ctx, post, kind));
}

/** The author sees everyone who reacted. Others see only their own connections. */
export async function listReactors(ctx, postId, { kind, cursor }) {
  const { db, viewer } = ctx;
  const { authorId } = await visiblePost(ctx, postId);
  const amongIds = authorId === viewer.id ? null : (await readCircle(db, viewer.id)).connectionIds;
  const page = await pageReactors(db, viewer.id, { postId, kind, amongIds, cursor });
  const members = await loadMembers(
    ctx,
    page.items.map(({ userId }) => userId),
  );
  const items = page.items
    .filter(({ userId }) => members.has(userId))
    .map(async ({ userId, createdAt }) => ({
      id: userId,
      member: members.get(userId),
      relation: await relationTo(ctx, userId),
      createdAt: toIso(createdAt),
    }));
  return { ...page, items: await Promise.all(items) };
}
