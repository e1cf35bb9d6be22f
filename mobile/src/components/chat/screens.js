import { useUnread } from '../../store/unread.js';
import { ChatsScreen } from './chatsScreen.js';
import { ChatUpkeep } from './chatUpkeep.js';
import { ConversationScreen } from './conversationScreen.js';
import { MessagePhotoScreen } from './messagePhotoScreen.js';

function useBadge() {
  const { conversations, requests } = useUnread();
  return conversations + requests;
}

export default {
  screens: { Conversation: ConversationScreen, MessagePhoto: MessagePhotoScreen },
  tab: { component: ChatsScreen, useBadge },
  SignedIn: ChatUpkeep,
};
