import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { useUnread } from '../../store/unread.js';
import { Screen, Segmented, TabHeader } from '../ui/index.js';
import { ConnectionList } from './connectionList.js';
import { ConversationList } from './conversationList.js';

export function ChatsScreen({ navigation, route }) {
  const { t } = useTranslation('chat');
  const unread = useUnread();
  const section = route.params?.section ?? 'messages';
  return (
    <Screen header={<TabHeader title={t('common:tabs.Chats')} />}>
      <Segmented
        label={t('common:tabs.Chats')}
        options={[
          { value: 'messages', label: t('sections.messages'), badge: unread.conversations },
          { value: 'connections', label: t('sections.connections'), badge: unread.requests },
        ]}
        value={section}
        onChange={(chosen) => navigation.setParams({ section: chosen })}
        style={styles.sections}
      />
      {section === 'messages' ? <ConversationList /> : <ConnectionList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
