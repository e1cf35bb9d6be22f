import { sql } from 'kysely';
import { newId } from '../secrets.js';
import { shownMessages } from './messages.js';
import { readPage } from './paging.js';
import { connectedTo, visibleTo } from './visibility/members.js';

/** Gives two members their conversation and returns its id. One from an earlier connection is kept. */
export async function openConversation(db, [a, b], activeAt) {
  const conversationId = newId();
  const [side] = await db
    .insertInto('conversationSides')
    .values([
      { userId: a, otherId: b, conversationId, activeAt },
      { userId: b, otherId: a, conversationId, activeAt },
    ])
    .onConflict((conflict) => conflict.columns(['otherId', 'userId']).doUpdateSet({ activeAt }))
    .returning('conversationId')
    .execute();
  return side.conversationId;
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

const asFlag = (condition) => sql`case when ${condition} then 1 else 0 end`;

/** The viewer's sides of their conversations, but for those with someone whom they blocked. */
const sidesOf = (db, viewerId) =>
  db
    .selectFrom('conversationSides as side')
    .where('side.userId', '=', viewerId)
    .where(
      sql`not exists (
        select 1 from blocks b where b."blockerId" = ${viewerId} and b."blockedId" = side."otherId"
      )`,
    );

const withStanding = (sides, viewerId) =>
  sides
    .leftJoin('users as other', 'other.id', 'side.otherId')
    .selectAll('side')
    .select([
      asFlag(visibleTo(viewerId, 'other')).as('otherVisible'),
      asFlag(connectedTo(viewerId, sql.ref('side.otherId'))).as('connected'),
    ]);

const messagesOfSide = (db) =>
  shownMessages(db).whereRef('messages.conversationId', '=', 'side.conversationId');

const unreadOfSide = (db) =>
  messagesOfSide(db)
    .whereRef('messages.seq', '>', 'side.readSeq')
    .whereRef('messages.senderId', '!=', 'side.userId');

const summariesOf = (db, viewerId) =>
  withStanding(sidesOf(db, viewerId), viewerId).select([
    sql`case when other.status != 'deleted' then other."displayName" end`.as('otherName'),
    unreadOfSide(db).select(db.fn.countAll().as('count')).as('unreadCount'),
    messagesOfSide(db)
      .select('messages.id')
      .orderBy('messages.seq', 'desc')
      .limit(1)
      .as('lastMessageId'),
  ]);

export const findSide = (db, viewerId, conversationId) =>
  withStanding(sidesOf(db, viewerId), viewerId)
    .where('side.conversationId', '=', conversationId)
    .executeTakeFirst();

/** The member across a conversation from the viewer, whatever stands between them. */
export const findPartner = (db, viewerId, conversationId) =>
  db
    .selectFrom('conversationSides')
    .select('otherId')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', viewerId)
    .executeTakeFirst();

export const findSummary = (db, viewerId, conversationId) =>
  summariesOf(db, viewerId).where('side.conversationId', '=', conversationId).executeTakeFirst();

export const pageSummaries = (db, viewerId, cursor) =>
  readPage(summariesOf(db, viewerId), { cursor, by: ['side.activeAt', 'side.conversationId'] });

export async function countUnreadConversations(db, viewerId) {
  const { count } = await sidesOf(db, viewerId)
    .select(db.fn.countAll().as('count'))
    .whereRef('side.lastSeq', '>', 'side.readSeq')
    .where((eb) => eb.exists(unreadOfSide(db).select('messages.id')))
    .executeTakeFirst();
  return count;
}

export const updateSides = (db, conversationId, change) =>
  db
    .updateTable('conversationSides')
    .set(change)
    .where('conversationId', '=', conversationId)
    .execute();

export const updateSide = (db, { conversationId, userId }, change) =>
  db
    .updateTable('conversationSides')
    .set(change)
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
