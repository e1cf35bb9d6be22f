import { FEED_MIN_COMPATIBILITY } from '#core/limits.js';
import { isFormed } from '../matching/scoring.js';
import { latestPositionsBy, latestPosts, positionOf } from '../models/feed.js';
import { pagePostsAt } from '../models/posts.js';
import { readCircle } from '../models/visibility/circle.js';
import { presentPosts } from './presentPosts.js';

/** How many of everyone's latest posts to look through, and then again, before going by author. */
const SCAN_SIZES = [100, 500];

/** Most viewers are compatible with many, and fill a page from the latest few posts. */
async function pageFromLatest({ db, viewer, ranking }, closeIds, before) {
  const close = new Set(closeIds);
  const compatibilityOf = ranking.compatibilityWith(viewer);
  const belongs = ({ authorId }) =>
    close.has(authorId) || compatibilityOf(authorId) >= FEED_MIN_COMPATIBILITY;

  for (const size of SCAN_SIZES) {
    const latest = await latestPosts(db, before, size);
    const positions = latest.filter(belongs).map(({ position }) => position);
    const page = await pagePostsAt(db, viewer.id, positions);
    if (page.nextCursor || latest.length < size) return page;
  }
  return null;
}

/** For the others that could mean reading every post, so their few authors are asked instead. */
async function pageFromAuthors({ db, viewer, ranking }, closeIds, before) {
  const compatibleIds = ranking.compatibleWith(viewer, FEED_MIN_COMPATIBILITY);
  const positions = await latestPositionsBy(db, viewer.id, { closeIds, compatibleIds }, before);
  return pagePostsAt(db, viewer.id, positions);
}

/** The viewer's own posts, their connections', and the public posts of compatible members. */
export async function readFeed(ctx, cursor) {
  const before = positionOf(cursor);
  await ctx.ranking.catchUp();
  const circle = await readCircle(ctx.db, ctx.viewer.id);
  const closeIds = [ctx.viewer.id, ...circle.connectionIds];
  const page =
    (isFormed(ctx.viewer) && (await pageFromLatest(ctx, closeIds, before))) ||
    (await pageFromAuthors(ctx, closeIds, before));
  return { ...page, items: await presentPosts(ctx, page.items, circle) };
}
