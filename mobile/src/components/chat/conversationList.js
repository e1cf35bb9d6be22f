import { useConversations } from '../../store/chat.js';
import { PagedList } from '../ui/index.js';
import { ConversationRow } from './conversationRow.js';
import { NobodyYet } from './nobodyYet.js';

export function ConversationList() {
  const conversations = useConversations();
  return (
    <PagedList
      query={conversations}
      items={conversations.items}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      empty={<NobodyYet section="messages" />}
    />
  );
}
