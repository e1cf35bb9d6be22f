import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/dialogs.js';
import { useRemoveAction } from '../profile/hooks/useRemoveAction.js';
import { IconButton } from '../ui/index.js';
import { ConnectionRow } from './connectionRow.js';

export function AcceptedRow({ connection: { id, member, conversationId } }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const remove = useRemoveAction(member, id);
  const name = member.displayName;

  const actions = [
    {
      label: t('startGame'),
      icon: 'dice-outline',
      onPress: () => navigation.navigate('NewGame', { partnerId: member.id }),
    },
    remove,
  ];

  return (
    <ConnectionRow
      member={member}
      right={
        <View style={styles.buttons}>
          <IconButton
            variant="soft"
            icon="chatbubble"
            label={t('connections.message', { name })}
            onPress={() => navigation.navigate('Conversation', { conversationId })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('connections.options', { name })}
            onPress={() => menu({ title: name, actions })}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
