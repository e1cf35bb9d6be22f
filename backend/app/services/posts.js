import { POSTS_PER_DAY } from '#core/limits.js';
import { postInput } from '#core/schemas/posts.js';
import { badInput, notAllowed, orNotFound } from '../errors.js';
import {
  deleteMute,
  erasePost,
  findPost,
  insertMute,
  insertPost,
  pagePostsBy,
  updatePost,
} from '../models/posts.js';
import { readCircle } from '../models/visibility/circle.js';
import { newId } from '../secrets.js';
import { spendDailyAllowance } from './dailyLimit.js';
import { pushToWatchers } from './live.js';
import { attachPhotos } from './photos/uploads.js';
import { presentPosts } from './presentPosts.js';
import { visibleUser } from './visibility/members.js';
import { notYours, visiblePost } from './visibility/posts.js';

const placeOf = (id) => ({ kind: 'post', targetId: id });

export async function readPost(ctx, id) {
  const post = await visiblePost(ctx, id);
  const [presented] = await presentPosts(ctx, [post], await readCircle(ctx.db, ctx.viewer.id));
  return orNotFound(presented);
}

export async function listPostsBy(ctx, authorId, cursor) {
  const { db, viewer } = ctx;
  await visibleUser(ctx, authorId);
  const page = await pagePostsBy(db, viewer.id, authorId, cursor);
  return { ...page, items: await presentPosts(ctx, page.items, await readCircle(db, viewer.id)) };
}

function checkAudience({ viewer }, audience) {
  if (audience === 'public' && !viewer.publicPosts) {
    throw notAllowed('publicPostsOff', 'Public posts are turned off in your settings.');
  }
}

export async function createPost(ctx, input) {
  checkAudience(ctx, input.audience);
  await spendDailyAllowance(ctx, {
    kind: 'post',
    max: POSTS_PER_DAY,
    code: 'tooManyPosts',
    message: `You can post ${POSTS_PER_DAY} times a day.`,
  });
  const id = newId();
  await attachPhotos(ctx, placeOf(id), input.mediaKeys);
  await insertPost(ctx.db, { ...input, id, authorId: ctx.viewer.id, createdAt: ctx.now });
  ctx.emit('post:created', { id, authorId: ctx.viewer.id });
  return readPost(ctx, id);
}

export async function editPost(ctx, id, change) {
  const post = await visiblePost(ctx, id);
  if (post.authorId !== ctx.viewer.id) throw notYours();
  const { data: wanted } = postInput.safeParse({ ...post, ...change });
  if (!wanted) throw badInput('postEmpty', 'Write something or add a photo.', { field: 'text' });
  if (wanted.audience !== post.audience) checkAudience(ctx, wanted.audience);

  const isReworded = wanted.text !== post.text || `${wanted.mediaKeys}` !== `${post.mediaKeys}`;
  await attachPhotos(ctx, placeOf(id), wanted.mediaKeys);
  await updatePost(ctx.db, id, { ...wanted, editedAt: isReworded ? ctx.now : post.editedAt });
  pushToWatchers(ctx, id);
  return readPost(ctx, id);
}

/** An author can also delete a post that moderation has hidden. */
export async function deletePost(ctx, id) {
  const post = await findPost(ctx.db, id);
  if (post?.authorId !== ctx.viewer.id) {
    await visiblePost(ctx, id);
    throw notYours();
  }
  await attachPhotos(ctx, placeOf(id), []);
  await erasePost(ctx.db, id);
  pushToWatchers(ctx, id);
}

export async function setPostHidden(ctx, id, hidden) {
  await updatePost(ctx.db, id, { hidden: Number(hidden) });
  pushToWatchers(ctx, id);
}

export async function mutePost(ctx, postId) {
  await visiblePost(ctx, postId);
  await insertMute(ctx.db, { userId: ctx.viewer.id, postId });
}

export async function unmutePost(ctx, postId) {
  await visiblePost(ctx, postId);
  await deleteMute(ctx.db, { userId: ctx.viewer.id, postId });
}
