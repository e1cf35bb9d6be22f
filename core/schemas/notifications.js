import * as z from 'zod';
import { id, time } from './common.js';
import { member } from './users.js';

/** Each kind of notification, and the toggle that it falls under. */
export const TOPIC_OF_KIND = {
  message: 'message',
  connectionRequest: 'connection',
  connectionAccepted: 'connection',
  gameStarted: 'game',
  gamePlayed: 'game',
  gameRevealed: 'game',
  gameNudge: 'game',
  comment: 'comment',
  reaction: 'reaction',
};

const kind = z.enum(Object.keys(TOPIC_OF_KIND));

const notificationTarget = z.object({
  type: z.enum(['conversation', 'comment', 'post', 'game', 'connection']),
  id,
  postId: id.optional(),
});

export const notification = z.object({
  id,
  kind,
  target: notificationTarget,
  /** Who acted last, and how many others did the same, up to `OTHERS_COUNTED_MAX`. */
  actor: member,
  othersCount: z.int(),
  /** The kinds of reaction, or the game's mode. */
  details: z.array(z.string()),
  seen: z.boolean(),
  createdAt: time,
});

/** All notifications up to a time, or with an `id` that one alone. */
export const seenUpTo = z.object({ upTo: z.iso.datetime(), id: id.optional() });

export const testNotification = z.object({ target: notificationTarget.optional() }).nullish();

export const device = z.object({
  pushToken: z.string().regex(/^[!-~]{1,512}$/, 'Not a valid push token.'),
  platform: z.enum(['ios', 'android', 'web']),
});

export const unreadCounts = z.object({
  conversations: z.int(),
  requests: z.int(),
  notifications: z.int(),
});
