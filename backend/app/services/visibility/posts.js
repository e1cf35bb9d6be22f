import { notAllowed, orNotFound } from '../../errors.js';
import { findCommentFor } from '../../models/comments.js';
import { findPostFor, lockPost } from '../../models/posts.js';

export const notYours = () => notAllowed('notYours', 'Only its author can change this.');

export const findVisiblePost = ({ db, viewer }, id) => findPostFor(db, viewer.id, id);

export const visiblePost = async (ctx, id) => orNotFound(await findVisiblePost(ctx, id));

export async function findVisibleComment(ctx, id) {
  const comment = await findCommentFor(ctx.db, ctx.viewer.id, id);
  return comment && (await findVisiblePost(ctx, comment.postId)) ? comment : undefined;
}

export const visibleComment = async (ctx, id) => orNotFound(await findVisibleComment(ctx, id));

/** The post, kept from being deleted until what the viewer adds to it is stored. */
export async function lockVisiblePost(ctx, id) {
  await lockPost(ctx.db, id);
  return visiblePost(ctx, id);
}
