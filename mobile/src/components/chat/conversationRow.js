import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { timeAgo } from '../../i18n/index.js';
import { useUnsent } from '../../store/chat.js';
import { useSession } from '../../store/index.js';
import { Badge, MemberRow, Text } from '../ui/index.js';
import { Ticks } from './ticks.js';

function previewOf({ readOnly }, last, t) {
  if (!last) return t(readOnly ? 'errors.readOnly' : 'sayHello');
  return last.text || t(last.hasPhoto ? 'photo' : 'game');
}

export function ConversationRow({ conversation }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { userId: myId } = useSession();
  const { id, member, unreadCount, lastMessage, activeAt } = conversation;
  const [last = lastMessage] = useUnsent(id, myId);
  return (
    <MemberRow
      member={member}
      avatarSize={56}
      subtitle={
        <View style={styles.preview}>
          {last?.senderId === myId && <Ticks status={last.status} />}
          <Text
            variant="secondary"
            numberOfLines={1}
            {...(unreadCount > 0 && { tone: 'text', weight: 'semibold' })}
            style={styles.words}
          >
            {previewOf(conversation, last, t)}
          </Text>
        </View>
      }
      trailing={
        <View style={styles.side}>
          <Text variant="caption">{timeAgo(last?.createdAt ?? activeAt)}</Text>
          <Badge count={unreadCount} label={t('unread', { count: unreadCount })} />
        </View>
      }
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    />
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
  side: { minHeight: 42, alignItems: 'flex-end', gap: space.xs },
});
