import { toIso } from '#core/time.js';
import { notFound, orNotFound } from '../errors.js';
import { findPartner, updateSide, updateSides } from '../models/conversations.js';
import { findGame } from '../models/games.js';
import {
  findMessages,
  findMessagesFrom,
  findSentMessage,
  insertMessage,
  pageMessages,
} from '../models/messages.js';
import { markTargetSeen } from '../models/notifications.js';
import { newId } from '../secrets.js';
import { pushLive, pushMessage } from './live.js';
import { notify } from './notifications.js';
import { photoUrl } from './photos/links.js';
import { attachPhotos } from './photos/uploads.js';
import { lockConversation, visibleSide, writableSide } from './visibility/conversations.js';

function statusOf({ seq, deliveredSeq, readSeq }) {
  if (seq <= readSeq) return 'read';
  return seq <= deliveredSeq ? 'delivered' : 'sent';
}

export function presentMessage(ctx, row, { otherVisible = true } = {}) {
  const showsPhoto = row.mediaKey && (otherVisible || row.senderId === ctx.viewer.id);
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    clientId: row.clientId,
    senderId: row.senderId,
    text: row.text,
    hasPhoto: Boolean(row.mediaKey),
    photoUrl: showsPhoto ? photoUrl(ctx, row.mediaKey) : null,
    gameId: row.gameId,
    status: statusOf(row),
    createdAt: toIso(row.createdAt),
  };
}

export async function listMessages(ctx, conversationId, cursor) {
  const side = await visibleSide(ctx, conversationId);
  const page = await pageMessages(ctx.db, conversationId, cursor);
  return { ...page, items: page.items.map((row) => presentMessage(ctx, row, side)) };
}

/** Stores a message once for each client id. `isRepeat` says that this one was stored before. */
export async function sendMessage(ctx, { conversationId, clientId, text, mediaKey, gameId }) {
  const { db, viewer, now } = ctx;
  const earlier = await findSentMessage(db, viewer.id, clientId);
  if (earlier) return { message: presentMessage(ctx, earlier), isRepeat: true };

  await lockConversation(ctx, conversationId);
  const { otherId, lastSeq } = await writableSide(ctx, conversationId);
  if (gameId && (await findGame(db, viewer.id, gameId))?.otherId !== otherId) throw notFound();
  const row = {
    id: newId(),
    conversationId,
    seq: lastSeq + 1,
    senderId: viewer.id,
    clientId,
    text,
    mediaKey: mediaKey ?? null,
    gameId: gameId ?? null,
    createdAt: now,
  };
  if (mediaKey) await attachPhotos(ctx, { kind: 'message', targetId: row.id }, [mediaKey]);
  await insertMessage(db, row);
  await updateSides(db, conversationId, { lastSeq: row.seq, activeAt: now });
  pushMessage(ctx, [viewer.id, otherId], row.id);
  await notify(ctx, {
    userId: otherId,
    kind: 'message',
    actorId: viewer.id,
    target: { type: 'conversation', id: conversationId },
  });
  return { message: presentMessage(ctx, row), isRepeat: false };
}

/** Records that the viewer has received, or read, all up to a message. Ticks never go back. */
export async function acknowledge(ctx, status, { conversationId, messageId }) {
  const { db, viewer } = ctx;
  const side = await visibleSide(ctx, conversationId);
  const [message] = await findMessages(db, [messageId]);
  if (message?.conversationId !== conversationId) throw notFound();

  const { seq } = message;
  const isRead = status === 'read';
  if (seq <= (isRead ? side.readSeq : side.deliveredSeq)) return;
  await updateSide(db, side, {
    deliveredSeq: Math.max(seq, side.deliveredSeq),
    readSeq: isRead ? seq : side.readSeq,
  });
  if (isRead) await markTargetSeen(db, viewer.id, 'message', conversationId);
  const userIds = side.otherVisible ? [viewer.id, side.otherId] : [viewer.id];
  pushLive(ctx, userIds, `message:${status}`, {
    conversationId,
    messageId,
    seq,
    userId: viewer.id,
  });
}

export async function announceTyping(ctx, conversationId) {
  const { otherId } = await writableSide(ctx, conversationId);
  pushLive(ctx, [otherId], 'typing', { conversationId, userId: ctx.viewer.id });
}

/** A message of one of the viewer's conversations. Either side of a block may still report it. */
export async function visibleMessage({ db, viewer }, id) {
  const [message] = await findMessages(db, [id]);
  orNotFound(message && (await findPartner(db, viewer.id, message.conversationId)));
  return message;
}

/** What the viewer has sent, for the download of their data. */
export async function exportMessages(ctx) {
  return (await findMessagesFrom(ctx.db, ctx.viewer.id)).map((row) => {
    const { id, conversationId, text, photoUrl, gameId, createdAt } = presentMessage(ctx, row);
    return { id, conversationId, text, photoUrl, gameId, createdAt };
  });
}
