import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, space, TARGET } from '../../context/theme.js';
import { UnseenCountContext } from '../../context/unseenCount.js';
import { useOwnMember } from '../../store/index.js';
import { Avatar } from './avatar.js';
import { IconButton } from './iconButton.js';
import { Text } from './text.js';
import { Touchable } from './touchable.js';

/** A tab's title, its own `right` buttons, the notifications bell and the way to one's profile. */
export function TabHeader({ title, right }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useOwnMember();
  const unseen = useContext(UnseenCountContext);
  return (
    <View style={styles.header}>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      {right}
      <IconButton
        icon="notifications-outline"
        label={unseen > 0 ? t('newNotifications', { count: unseen }) : t('notifications')}
        onPress={() => navigation.navigate('Notifications')}
      >
        {unseen > 0 && <View style={styles.dot} />}
      </IconButton>
      <Touchable
        aria-label={t('myProfile')}
        onPress={() => navigation.navigate('Profile', { userId: me.id })}
        style={styles.me}
      >
        <Avatar member={me} size={36} />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.lg,
  },
  title: { flex: 1 },
  me: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.heart,
  },
}));
