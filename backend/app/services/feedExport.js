import { toIso } from '#core/time.js';
import { allCommentsBy } from '../models/comments.js';
import { allPostsBy } from '../models/posts.js';
import { allReactionsBy } from '../models/reactions.js';
import { photoUrl } from './photos/links.js';

/** The viewer's own posts, comments and reactions, for their data download. */
export async function exportFeed(ctx) {
  const { db, viewer } = ctx;
  return {
    posts: (await allPostsBy(db, viewer.id)).map((post) => ({
      id: post.id,
      text: post.text,
      mediaUrls: post.mediaKeys.map((key) => photoUrl(ctx, key)),
      audience: post.audience,
      hidden: Boolean(post.hidden),
      createdAt: toIso(post.createdAt),
      editedAt: post.editedAt && toIso(post.editedAt),
    })),
    comments: (await allCommentsBy(db, viewer.id)).map(({ id, postId, text, createdAt }) => ({
      id,
      postId,
      text,
      createdAt: toIso(createdAt),
    })),
    reactions: (await allReactionsBy(db, viewer.id)).map(({ postId, kind, createdAt }) => ({
      postId,
      kind,
      createdAt: toIso(createdAt),
    })),
  };
}
