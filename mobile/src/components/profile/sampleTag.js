import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Text } from '../ui/index.js';

/** Marks a sample member, in a corner of their picture. */
export function SampleTag({ style }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  return (
    <View style={[styles.tag, style]}>
      <Text variant="caption" weight="semibold" tone="onScrim">
        {t('sample')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tag: {
    position: 'absolute',
    left: space.md,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    pointerEvents: 'none',
    backgroundColor: colors.scrim,
  },
}));
