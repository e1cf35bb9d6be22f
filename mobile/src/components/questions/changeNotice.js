import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { formatDate } from '../../i18n/index.js';
import { Icon, Text } from '../ui/index.js';
import { WAIT_DAYS } from './utils/changeRule.js';

/** Says what the 30-day rule means for one answer. */
export function ChangeNotice({ lockedUntil }) {
  const { t } = useTranslation('questions-ui');
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={lockedUntil ? 'lock-closed-outline' : 'time-outline'} size={18} tone="muted" />
      <Text variant="secondary" style={styles.words}>
        {lockedUntil
          ? t('change.locked', { date: formatDate(lockedUntil) })
          : t('change.rule', { days: WAIT_DAYS })}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  words: { flex: 1 },
}));
