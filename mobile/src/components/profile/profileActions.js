import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/dialogs.js';
import { space } from '../../context/theme.js';
import { haptic } from '../../device/haptics.js';
import {
  acceptConnection,
  declineConnection,
  removeConnection,
  requestConnection,
} from '../../store/connections.js';
import { useWrite } from '../../store/index.js';
import { Button, Text } from '../ui/index.js';

/** What the viewer can do next with a member, by how the two stand. */
export function ProfileActions({ profile: { id: userId, displayName: name, relation } }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const request = useWrite(requestConnection);
  const accept = useWrite(acceptConnection);
  const decline = useWrite(declineConnection);
  const remove = useWrite(removeConnection);
  const { state, connectionId, conversationId } = relation;
  const pair = { userId, connectionId };

  const connectBy = (write, payload) => () => {
    haptic('success');
    write(payload);
  };

  async function cancelRequest() {
    const isSure = await confirm({
      title: t('actions.cancelTitle', { name }),
      confirmLabel: t('actions.cancel'),
      cancelLabel: t('actions.keep'),
      destructive: true,
    });
    if (isSure) remove(pair);
  }

  // The two ids come from the server, so a button that needs one waits for the write to land.
  const buttons = {
    none: { connect: { icon: 'person-add', onPress: connectBy(request, { userId }) } },
    requested: {
      requested: {
        icon: 'time-outline',
        variant: 'soft',
        disabled: !connectionId,
        onPress: cancelRequest,
      },
    },
    incoming: {
      decline: { variant: 'secondary', onPress: () => decline(pair) },
      accept: { icon: 'checkmark', onPress: connectBy(accept, pair) },
    },
    connected: {
      startGame: {
        icon: 'dice-outline',
        variant: 'secondary',
        onPress: () => navigation.navigate('NewGame', { partnerId: userId }),
      },
      message: {
        icon: 'chatbubble',
        disabled: !conversationId,
        onPress: () => navigation.navigate('Conversation', { conversationId }),
      },
    },
  }[state];

  return (
    <>
      {state === 'incoming' && (
        <Text variant="label" center>
          {t('actions.wantsToConnect', { name })}
        </Text>
      )}
      <View style={styles.row}>
        {Object.entries(buttons).map(([action, props]) => (
          <Button key={action} label={t(`actions.${action}`)} style={styles.button} {...props} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  button: { flex: 1, paddingHorizontal: space.sm },
});
