import { useConversations } from '../../store/chat.js';
import { useQuery } from '../../store/index.js';
import { unreadQuery } from '../../store/unread.js';
import { useReceipts } from './hooks/useReceipts.js';

/** Keeps the badges and the conversations fresh on every screen, and confirms what has arrived. */
export function ChatUpkeep() {
  useQuery(unreadQuery);
  const arrivals = useConversations()
    .items.filter(({ lastMessage, member }) => lastMessage?.senderId === member.id)
    .map(({ lastMessage }) => lastMessage)
    .filter(({ status }) => status === 'sent');
  useReceipts('delivered', arrivals);
  return null;
}
