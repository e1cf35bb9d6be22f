import { REACTION_KINDS } from '#core/schemas/posts.js';
import { toIso } from '#core/time.js';
import { readTotals } from '../models/postTotals.js';
import { findReactions } from '../models/reactions.js';
import { loadMembers } from './members.js';
import { photoUrl } from './photos/links.js';

const CONNECTIONS_NAMED = 3;

/** For each post, the kinds that the viewer sent and the connections who sent any, latest first. */
async function closeReactions({ db, viewer }, postIds, { connectionIds }) {
  const byPost = new Map(postIds.map((id) => [id, { kinds: new Set(), senderIds: new Set() }]));
  const reactions = await findReactions(db, [viewer.id, ...connectionIds], postIds);
  for (const { postId, userId, kind } of reactions) {
    if (userId === viewer.id) byPost.get(postId).kinds.add(kind);
    else byPost.get(postId).senderIds.add(userId);
  }
  return byPost;
}

/** Posts as the viewer sees them. The caller has checked that the viewer may. */
export async function presentPosts(ctx, posts, circle) {
  const postIds = posts.map(({ id }) => id);
  const totals = await readTotals(ctx.db, postIds, circle);
  const close = await closeReactions(ctx, postIds, circle);
  const namedIdsOf = ({ id }) => [...close.get(id).senderIds].slice(0, CONNECTIONS_NAMED);
  const members = await loadMembers(
    ctx,
    posts.flatMap((post) => [post.authorId, ...namedIdsOf(post)]),
  );

  // A post can be deleted, or its author hidden, between the reads above.
  const remaining = posts.filter((post) => totals.has(post.id) && members.has(post.authorId));
  return remaining.map((post) => {
    const { flower, heart, comments } = totals.get(post.id);
    const { kinds, senderIds } = close.get(post.id);
    return {
      id: post.id,
      author: members.get(post.authorId),
      text: post.text,
      mediaKeys: post.mediaKeys,
      mediaUrls: post.mediaKeys.map((key) => photoUrl(ctx, key)),
      audience: post.audience,
      reactions: { flower, heart },
      myReactions: REACTION_KINDS.filter((kind) => kinds.has(kind)),
      reactedConnections: {
        count: senderIds.size,
        members: namedIdsOf(post).flatMap((id) => members.get(id) ?? []),
      },
      commentCount: comments,
      createdAt: toIso(post.createdAt),
      editedAt: post.editedAt && toIso(post.editedAt),
    };
  });
}
