import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/dialogs.js';
import { removeConnection } from '../../store/connections.js';
import { useWrite } from '../../store/index.js';
import { IconButton } from '../ui/index.js';
import { ConnectionRow } from './connectionRow.js';

export function AcceptedRow({ connection: { id, member, conversationId } }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { confirm, menu } = useDialogs();
  const remove = useWrite(removeConnection);
  const name = member.displayName;

  async function confirmRemoval() {
    const isSure = await confirm({
      title: t('profile:menu.removeTitle', { name }),
      message: t('profile:menu.removeMessage'),
      confirmLabel: t('profile:menu.remove'),
      destructive: true,
    });
    if (isSure) remove({ connectionId: id, userId: member.id });
  }

  const actions = [
    {
      label: t('startGame'),
      icon: 'dice-outline',
      onPress: () => navigation.navigate('NewGame', { partnerId: member.id }),
    },
    { label: t('profile:menu.remove'), icon: 'person-remove-outline', onPress: confirmRemoval },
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
