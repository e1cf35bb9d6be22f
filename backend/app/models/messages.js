import { readPage } from './paging.js';

/** All messages but those that a moderator hid or whose sender deleted their account. */
export const shownMessages = (db) =>
  db
    .selectFrom('messages')
    .innerJoin('users as sender', 'sender.id', 'messages.senderId')
    .where('messages.hidden', '=', 0)
    .where('sender.status', '!=', 'deleted');

/** Each message with how far its recipient has received and read. */
const withReceipts = (messages) =>
  messages
    .leftJoin('conversationSides as recipient', (join) =>
      join
        .onRef('recipient.conversationId', '=', 'messages.conversationId')
        .onRef('recipient.userId', '!=', 'messages.senderId'),
    )
    .selectAll('messages')
    .select(['recipient.deliveredSeq', 'recipient.readSeq']);

export const findMessages = async (db, ids) =>
  ids.length === 0 ? [] : withReceipts(shownMessages(db)).where('messages.id', 'in', ids).execute();

export const findSentMessage = (db, senderId, clientId) =>
  withReceipts(db.selectFrom('messages'))
    .where('messages.senderId', '=', senderId)
    .where('messages.clientId', '=', clientId)
    .executeTakeFirst();

export const pageMessages = (db, conversationId, cursor) =>
  readPage(withReceipts(shownMessages(db)).where('messages.conversationId', '=', conversationId), {
    cursor,
    by: ['messages.seq', 'messages.id'],
  });

export const findMessagesFrom = (db, senderId) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', senderId)
    .orderBy('conversationId')
    .orderBy('seq')
    .execute();

export const insertMessage = (db, message) => db.insertInto('messages').values(message).execute();

export const updateMessage = (db, id, change) =>
  db.updateTable('messages').set(change).where('id', '=', id).execute();
