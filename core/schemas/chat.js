import * as z from 'zod';
import { MESSAGE_MAX_LENGTH } from '../limits.js';
import { failsAs, id, time, typedText } from './common.js';
import { member } from './users.js';

export const MESSAGE_STATUSES = ['sent', 'delivered', 'read'];

export const clientId = z.string().regex(/^[!-~]{1,128}$/, 'Not a valid client id.');

export const messageText = typedText({ max: MESSAGE_MAX_LENGTH });

export const messageInput = z
  .object({
    clientId,
    text: messageText.default(''),
    mediaKey: id.nullish(),
    gameId: id.nullish(),
  })
  .refine(
    ({ text, mediaKey, gameId }) => text || mediaKey || gameId,
    failsAs('textEmpty', 'Write something first.'),
  );

export const inConversation = z.object({ conversationId: id });

export const messageFrame = messageInput.safeExtend(inConversation.shape);

/** Stands for this message and all before it. */
export const receipt = z.object({ messageId: id });

export const receiptFrame = receipt.extend(inConversation.shape);

export const message = z.object({
  id,
  conversationId: id,
  seq: z.int(),
  clientId,
  senderId: id,
  text: z.string(),
  hasPhoto: z.boolean(),
  /** Null too when the photo's sender is hidden from the viewer. */
  photoUrl: z.string().nullable(),
  gameId: id.nullable(),
  status: z.enum(MESSAGE_STATUSES),
  createdAt: time,
});

export const conversation = z.object({
  id,
  member,
  /** Set when a block, a suspension or a deletion keeps the member's profile closed. */
  memberHidden: z.boolean(),
  unreadCount: z.int(),
  readOnly: z.boolean(),
  lastMessage: message.nullable(),
  activeAt: time,
});
