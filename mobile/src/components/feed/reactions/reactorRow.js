import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, space } from '../../../context/theme.js';
import { haptic } from '../../../device/haptics.js';
import { acceptConnection, requestConnection } from '../../../store/connections.js';
import { useWrite } from '../../../store/index.js';
import { timeAgo } from '../../../i18n/index.js';
import { Button, MemberRow } from '../../ui/index.js';
import { PatternLine } from '../patternLine.js';

export function ReactorRow({ reactor: { id: userId, member, relation, createdAt } }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const navigation = useNavigation();
  const request = useWrite(requestConnection);
  const accept = useWrite(acceptConnection);
  const { state, connectionId, conversationId } = relation;

  const connectBy = (write, payload) => () => {
    haptic('success');
    write(payload);
  };
  const openProfile = () => navigation.navigate('Profile', { userId });
  const openChat = () => navigation.navigate('Conversation', { conversationId });
  const action = {
    none: { label: t('actions.connect'), onPress: connectBy(request, { userId }) },
    incoming: { label: t('actions.accept'), onPress: connectBy(accept, { userId, connectionId }) },
    requested: { label: t('actions.requested'), variant: 'soft', onPress: openProfile },
    connected: {
      label: t('actions.message'),
      variant: 'soft',
      onPress: conversationId ? openChat : openProfile,
    },
  }[state];

  return (
    <View style={styles.row}>
      <MemberRow
        member={member}
        subtitle={timeAgo(createdAt)}
        onPress={openProfile}
        right={<Button compact {...action} />}
        style={styles.member}
      />
      <PatternLine member={member} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingVertical: space.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  member: { paddingBottom: 0 },
}));
