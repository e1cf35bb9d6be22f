import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { timeAgo } from '../../i18n/index.js';
import { Avatar, Icon, ListRow } from '../ui/index.js';
import { describeNotification } from './utils/describeNotification.js';
import { ICON_OF_KIND } from './utils/icons.js';
import { routeOf } from './utils/routeOf.js';

export function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const navigation = useNavigation();
  const { kind, actor, seen, createdAt } = notification;
  return (
    <ListRow
      left={
        <View>
          <Avatar member={actor} />
          <View style={styles.kind}>
            <Icon name={ICON_OF_KIND[kind]} size={12} tone="onAccent" />
          </View>
        </View>
      }
      title={describeNotification(notification)}
      subtitle={timeAgo(createdAt)}
      trailing={!seen && <View role="img" aria-label={t('new')} style={styles.dot} />}
      onPress={() => navigation.navigate(...routeOf(notification))}
      style={styles.row}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingVertical: space.sm },
  kind: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accent },
}));
