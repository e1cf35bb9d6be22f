import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Text } from '../ui/index.js';
import { DECIDING_DISTANCE } from './hooks/useSwipe.js';

/** Says what letting go will do, more firmly the further the card has gone. */
export function Stamp({ choice, x }) {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const isConnect = choice === 'connect';
  const fading = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (isConnect ? x.get() : -x.get()) / DECIDING_DISTANCE)),
  }));
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[choice], fading]}>
      <Text variant="question" weight="bold" tone={isConnect ? 'onAccent' : 'page'}>
        {t(choice)}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stamp: {
    position: 'absolute',
    top: 48,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
  connect: {
    left: space.gutter,
    transform: [{ rotate: '-10deg' }],
    backgroundColor: colors.accent,
  },
  pass: { right: space.gutter, transform: [{ rotate: '10deg' }], backgroundColor: colors.text },
}));
