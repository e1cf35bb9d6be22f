import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, space } from '../../context/theme.js';
import { useIsOffline } from '../../store/index.js';
import { Icon } from './icon.js';
import { Text } from './text.js';

export function OfflineBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} tone="page" />
      <Text variant="label" tone="page">
        {t('offline')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.text,
  },
}));
