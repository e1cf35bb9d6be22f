import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDialogs } from '../../context/dialogs.js';
import { makeStyles, radius, space, TARGET } from '../../context/theme.js';
import { formatTime } from '../../i18n/index.js';
import { Text, Touchable } from '../ui/index.js';
import { useReportMessage } from './hooks/useReportMessage.js';

/** A message's words. The other member's can be tapped, to report them. */
export function Bubble({ message, isMine, hasTail }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { menu } = useDialogs();
  const report = useReportMessage();

  if (isMine) {
    return (
      <View style={[styles.bubble, styles.mine, hasTail && styles.myTail]}>
        <Text tone="onAccent" selectable>
          {message.text}
        </Text>
      </View>
    );
  }

  const openMenu = () =>
    menu({
      title: t('sentAt', { time: formatTime(message.createdAt) }),
      actions: [
        { label: t('reportMessage'), icon: 'flag-outline', onPress: () => report(message) },
      ],
    });

  return (
    <Touchable
      onPress={openMenu}
      onLongPress={openMenu}
      style={[styles.bubble, styles.theirs, hasTail && styles.theirTail]}
    >
      <Text>{message.text}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    minWidth: TARGET,
    maxWidth: '100%',
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.large,
  },
  mine: { backgroundColor: colors.accent },
  theirs: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  myTail: { borderBottomRightRadius: space.xs },
  theirTail: { borderBottomLeftRadius: space.xs },
}));
