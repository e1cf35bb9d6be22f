import * as z from 'zod';
import { COMMENT_MAX_LENGTH, POST_MAX_LENGTH, POST_PHOTOS_MAX } from '../limits.js';
import { failsAs, id, idParams, pageOf, pageQuery, time, typedText, uniqueList } from './common.js';
import { member, patternId, relation } from './users.js';

export const AUDIENCES = ['connections', 'public'];
export const REACTION_KINDS = ['flower', 'heart'];

const audience = z.enum(AUDIENCES);
const reactionKind = z.enum(REACTION_KINDS);
const count = z.int().min(0);
const reactionCounts = z.object({ flower: count, heart: count });

const postFields = {
  text: typedText({ max: POST_MAX_LENGTH }),
  mediaKeys: uniqueList(id, POST_PHOTOS_MAX),
  audience,
};

export const postInput = z
  .object({
    text: postFields.text.default(''),
    mediaKeys: postFields.mediaKeys.default([]),
    audience: audience.default('connections'),
  })
  .refine(({ text, mediaKeys }) => text !== '' || mediaKeys.length > 0, {
    ...failsAs('postEmpty', 'Write something or add a photo.'),
    path: ['text'],
  });

export const postChange = z.object(postFields).partial();

export const post = z.object({
  id,
  author: member,
  text: z.string(),
  mediaKeys: z.array(id),
  mediaUrls: z.array(z.string()),
  audience,
  reactions: reactionCounts,
  myReactions: z.array(reactionKind),
  /** The viewer's own connections who reacted: how many, and the latest few. */
  reactedConnections: z.object({ count, members: z.array(member) }),
  commentCount: count,
  createdAt: time,
  editedAt: time.nullable(),
});

export const reactionParams = idParams.extend({ kind: reactionKind });
export const reactorsQuery = pageQuery.extend({ kind: reactionKind });
export const reactor = z.object({ id, member, relation, createdAt: time });

/** What others have sent to one's own posts. */
export const garden = z.object({
  reactions: reactionCounts,
  latest: z.array(z.object({ kind: reactionKind, postId: id, member })),
  patterns: z.array(reactionCounts.extend({ id: patternId })),
});

export const commentInput = z.object({ text: typedText({ min: 1, max: COMMENT_MAX_LENGTH }) });

export const LATEST_COMMENT = 'latest';

/** With `from`, a comment's id or `LATEST_COMMENT`, the list begins a little before that one. */
export const commentsQuery = pageQuery.extend({ from: id.optional() });

export const comment = z.object({
  id,
  postId: id,
  author: member,
  text: z.string(),
  createdAt: time,
});

/** `hasEarlier` is set when `from` left comments out. */
export const commentsPage = pageOf(comment).extend({ hasEarlier: z.literal(true).optional() });
