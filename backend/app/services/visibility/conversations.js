import { notAllowed, orNotFound } from '../../errors.js';
import { findPartner, findSide } from '../../models/conversations.js';
import { findMessages } from '../../models/messages.js';
import { lockPair } from './members.js';

export const isReadOnly = (side) => !(side.otherVisible && side.connected);

/** The viewer's side of a conversation. Blocking someone closes it for the blocker alone. */
export const visibleSide = async ({ db, viewer }, conversationId) =>
  orNotFound(await findSide(db, viewer.id, conversationId));

export async function writableSide(ctx, conversationId) {
  const side = await visibleSide(ctx, conversationId);
  if (isReadOnly(side)) throw notAllowed('readOnly', "You can't reply.");
  return side;
}

/** Keeps blocks, removals and the other member's messages waiting until the transaction ends. */
export async function lockConversation(ctx, conversationId) {
  const { otherId } = orNotFound(await findPartner(ctx.db, ctx.viewer.id, conversationId));
  await lockPair(ctx, otherId);
}

/** A photo that someone sent is shown only while they are. */
export async function canSeeMessagePhoto({ db, viewer }, messageId) {
  const [message] = await findMessages(db, [messageId]);
  return Boolean(message && (await findSide(db, viewer.id, message.conversationId))?.otherVisible);
}
