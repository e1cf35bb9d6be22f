import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { useConversation } from '../../store/chat.js';
import { isGone } from '../../store/index.js';
import { QueryState, Screen, Text } from '../ui/index.js';
import { Composer } from './composer.js';
import { ConversationHeader } from './conversationHeader.js';
import { MessageList } from './messageList.js';

export function ConversationScreen({ route }) {
  const { t } = useTranslation('chat');
  const query = useConversation(route.params.conversationId);
  const conversation = query.data;

  if (!conversation || isGone(query.error)) {
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    );
  }

  const footer = conversation.readOnly ? (
    <Text tone="muted" center style={styles.frozen}>
      {t('errors.readOnly')}
    </Text>
  ) : (
    <Composer conversation={conversation} />
  );

  return (
    <Screen
      key={conversation.id}
      header={<ConversationHeader conversation={conversation} />}
      footer={footer}
      footerStyle={styles.footer}
    >
      <MessageList conversation={conversation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.sm, paddingVertical: space.sm },
  frozen: { paddingVertical: space.md },
});
