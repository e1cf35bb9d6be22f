import * as z from 'zod';
import { inConversation, messageFrame, receiptFrame } from '#core/schemas/chat.js';
import { id } from '#core/schemas/common.js';
import { acknowledge, announceTyping, sendMessage } from '../services/messages.js';
import { visiblePost } from '../services/visibility/posts.js';

const receiptEvent = (status) => ({
  data: receiptFrame,
  handle: (ctx, data) => acknowledge(ctx, status, data),
});

/**
 * What a client may send. `handle(ctx, data)` runs in a transaction for an active member, and
 * `after(result, { link, hub })` once that has committed.
 */
export const CLIENT_EVENTS = {
  'message:send': {
    data: messageFrame,
    handle: sendMessage,
    // A new message reaches its sender through the change log, as it does the recipient.
    after: ({ message, isRepeat }, { link }) => isRepeat && link.send('message:new', message),
  },

  'message:delivered': receiptEvent('delivered'),
  'message:read': receiptEvent('read'),

  typing: {
    data: inConversation,
    handle: (ctx, { conversationId }) => announceTyping(ctx, conversationId),
  },

  'post:watch': {
    data: z.object({ postId: id.nullable() }),
    async handle(ctx, { postId }) {
      if (postId) await visiblePost(ctx, postId);
      return postId;
    },
    after: (postId, { link, hub }) => hub.watch(link, postId),
  },
};
