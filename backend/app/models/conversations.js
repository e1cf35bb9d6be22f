import { newId } from '../secrets.js';

/** Gives two members their conversation. One from an earlier connection is kept. */
export async function openConversation(db, [a, b], activeAt) {
  const conversationId = newId();
  await db
    .insertInto('conversationSides')
    .values([
      { userId: a, otherId: b, conversationId, activeAt },
      { userId: b, otherId: a, conversationId, activeAt },
    ])
    .onConflict((conflict) => conflict.columns(['userId', 'otherId']).doUpdateSet({ activeAt }))
    .execute();
}

/** The ids of a member's conversations with `otherIds`, by the other member's id. */
export async function findConversationIds(db, userId, otherIds) {
  if (otherIds.length === 0) return new Map();
  const sides = await db
    .selectFrom('conversationSides')
    .select(['otherId', 'conversationId'])
    .where('userId', '=', userId)
    .where('otherId', 'in', otherIds)
    .execute();
  return new Map(sides.map((side) => [side.otherId, side.conversationId]));
}
