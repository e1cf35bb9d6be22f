import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { conversation, message, MESSAGE_STATUSES } from '#core/schemas/chat.js';
import { amendCache } from './amendCache';
import { definePagedList, defineQuery, refresh } from './api';
import { blockMember } from './blocks';
import { removeConnection } from './connections';
import { onLiveEvent } from './live';
import { useWrites } from './outbox/hooks';
import { alsoChanges, defineWrite } from './outbox/writeKinds';
import { findItem, putFirst, removeItems } from './pages';
import { usePagedList, useQuery } from './queries';
import { selectUserId } from './sessionSlice';
import './unread';

const conversationsList = definePagedList('conversations', {
  url: () => '/conversations',
  item: conversation,
});

const conversationQuery = defineQuery('conversation', {
  url: (id) => `/conversations/${id}`,
  schema: conversation,
});

const messagesList = definePagedList('messages', {
  url: (conversationId) => `/conversations/${conversationId}/messages`,
  item: message,
});

const withId = (id) => (item) => item.id === id;

function selectListed(state, matches) {
  const { data: list } = conversationsList.select()(state);
  return list && findItem(list, matches);
}

export const useConversations = () => usePagedList(conversationsList);

/** Until its own reply comes, and offline, a conversation is shown as the list has it. */
export function useConversation(id) {
  const query = useQuery(conversationQuery, id);
  const listed = useSelector((state) => selectListed(state, withId(id)));
  return { ...query, data: query.data ?? listed };
}

/** `{ conversationId, text, gameId }`, with at most one photo. */
export const sendMessage = defineWrite('message', {
  target: ({ conversationId }) => `conversation:${conversationId}`,
  frame: (payload, { mediaKeys: [mediaKey] }) => ({
    event: 'message:send',
    data: { ...payload, mediaKey },
    confirmedBy: 'message:new',
  }),
  keepsText: true,
  // The bubble says why it was not sent.
  isQuiet: () => true,
  onRefused: ({ conversationId }, { dispatch }) =>
    dispatch(refresh('conversations', ['conversation', conversationId])),
});

/** A waiting write in the shape of a message, with the status `sending` or `refused`. */
const asMessage = ({ id, payload, photos: [photo], createdAt, error }, senderId) => ({
  ...payload,
  id,
  clientId: id,
  senderId,
  hasPhoto: Boolean(photo),
  photoUri: photo?.uri,
  status: error ? 'refused' : 'sending',
  error,
  createdAt,
});

/** One's own messages that the server has not stored, newest first. */
export function useUnsent(conversationId, myId) {
  const writes = useWrites(sendMessage, (payload) => payload.conversationId === conversationId);
  return useMemo(() => writes.map((write) => asMessage(write, myId)).reverse(), [writes, myId]);
}

/** A conversation's paged history, newest first, under the messages that are still unsent. */
export function useMessages(conversationId, myId) {
  const history = usePagedList(messagesList, conversationId);
  const unsent = useUnsent(conversationId, myId);
  const items = useMemo(() => {
    const stored = [...history.items].sort((a, b) => b.seq - a.seq);
    const isStored = ({ clientId }) => stored.some((other) => other.clientId === clientId);
    return [...unsent.filter((waiting) => !isStored(waiting)), ...stored];
  }, [history.items, unsent]);
  return { ...history, items };
}

onLiveEvent('message:new', (arrived, { dispatch, getState }) => {
  const { conversationId } = arrived;
  const isIncoming = arrived.senderId !== selectUserId(getState());
  dispatch(
    amendCache({
      messages(list, id) {
        if (id === conversationId && !findItem(list, withId(arrived.id))) putFirst(list, arrived);
      },
      conversations(list) {
        const chat = findItem(list, withId(conversationId));
        if (!chat || chat.lastMessage?.seq >= arrived.seq) return;
        const unreadCount = chat.unreadCount + Number(isIncoming);
        putFirst(list, { ...chat, unreadCount, lastMessage: arrived, activeAt: arrived.createdAt });
      },
    }),
  );
  if (!selectListed(getState(), withId(conversationId))) dispatch(refresh('conversations'));
  if (isIncoming) dispatch(refresh('unread'));
});

const rankOf = (status) => MESSAGE_STATUSES.indexOf(status);

/** Takes in the server's word that `userId` has received, or read, all up to `seq`. */
const takeReceipt =
  (status) =>
  (receipt, { dispatch, getState }) => {
    const { conversationId, userId, seq } = receipt;
    const iHaveRead = status === 'read' && userId === selectUserId(getState());
    function tick(sent) {
      const isCovered = sent.senderId !== userId && sent.seq <= seq;
      if (isCovered && rankOf(sent.status) < rankOf(status)) sent.status = status;
    }
    dispatch(
      amendCache({
        messages(list, id) {
          if (id === conversationId) list.pages.forEach((page) => page.items.forEach(tick));
        },
        conversations(list) {
          const chat = findItem(list, withId(conversationId));
          if (!chat?.lastMessage) return;
          tick(chat.lastMessage);
          if (iHaveRead && chat.lastMessage.seq <= seq) chat.unreadCount = 0;
        },
      }),
    );
    if (!iHaveRead) return;
    const isInDoubt = selectListed(getState(), withId(conversationId))?.unreadCount > 0;
    dispatch(isInDoubt ? refresh('unread', 'conversations') : refresh('unread'));
  };

onLiveEvent('message:delivered', takeReceipt('delivered'));
onLiveEvent('message:read', takeReceipt('read'));

// A block hides the member's photos too, so the history is read again with the rest.
onLiveEvent('connection:changed', ({ userId }, { dispatch, getState }) => {
  const chat = selectListed(getState(), ({ member }) => member.id === userId);
  dispatch(refresh('conversations'));
  if (chat) dispatch(refresh(['conversation', chat.id], ['messages', chat.id]));
});

function freeze(chat, { userId }) {
  if (chat.member.id === userId) chat.readOnly = true;
}

alsoChanges(removeConnection, { conversation: freeze });
alsoChanges(blockMember, {
  conversation: freeze,
  conversations: (list, { userId }) => removeItems(list, ({ member }) => member.id === userId),
});
