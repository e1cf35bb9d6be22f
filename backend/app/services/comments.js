import { LATEST_COMMENT } from '#core/schemas/posts.js';
import { toIso } from '#core/time.js';
import { notFound } from '../errors.js';
import {
  cursorBefore,
  findComment,
  insertComment,
  pageComments,
  updateComment,
} from '../models/comments.js';
import { findPost } from '../models/posts.js';
import { newId } from '../secrets.js';
import { pushToWatchers } from './live.js';
import { loadMembers, presentMember } from './members.js';
import { notify } from './notifications.js';
import { lockVisiblePost, notYours, visibleComment, visiblePost } from './visibility/posts.js';

/** How many earlier comments give context to the one that a list is opened at. */
const LEAD_IN = 3;

const present = ({ id, postId, text, createdAt }, author) => ({
  id,
  postId,
  author,
  text,
  createdAt: toIso(createdAt),
});

async function cursorAt(ctx, postId, commentId) {
  const comment =
    commentId === LATEST_COMMENT
      ? { postId, position: Number.MAX_SAFE_INTEGER }
      : await visibleComment(ctx, commentId);
  if (comment.postId !== postId) throw notFound();
  return cursorBefore(ctx.db, ctx.viewer.id, comment, LEAD_IN);
}

export async function listComments(ctx, postId, { cursor, from }) {
  await visiblePost(ctx, postId);
  const jump = from && !cursor && (await cursorAt(ctx, postId, from));
  const page = await pageComments(ctx.db, ctx.viewer.id, postId, jump || cursor);
  const authors = await loadMembers(
    ctx,
    page.items.map(({ authorId }) => authorId),
  );
  const items = page.items.map((comment) => present(comment, authors.get(comment.authorId)));
  return {
    ...page,
    items: items.filter(({ author }) => author),
    ...(jump && { hasEarlier: true }),
  };
}

export async function addComment(ctx, postId, text) {
  const { db, viewer, now } = ctx;
  const post = await lockVisiblePost(ctx, postId);
  const comment = { id: newId(), postId, authorId: viewer.id, text, createdAt: now };
  await insertComment(db, comment);
  pushToWatchers(ctx, postId);
  await notify(ctx, {
    userId: post.authorId,
    kind: 'comment',
    actorId: viewer.id,
    target: { type: 'comment', id: comment.id, postId },
  });
  return present(comment, presentMember(ctx, viewer));
}

/** A comment's author can delete it, and so can the author of its post. */
export async function deleteComment(ctx, id) {
  const comment = await findComment(ctx.db, id);
  const post = comment && (await findPost(ctx.db, comment.postId));
  if (![comment?.authorId, post?.authorId].includes(ctx.viewer.id)) {
    await visibleComment(ctx, id);
    throw notYours();
  }
  await updateComment(ctx.db, comment, { deleted: 1, text: '' });
  pushToWatchers(ctx, post.id);
}

export async function setCommentHidden(ctx, id, hidden) {
  const comment = await findComment(ctx.db, id);
  if (!comment) return;
  await updateComment(ctx.db, comment, { hidden: Number(hidden) });
  pushToWatchers(ctx, comment.postId);
}
