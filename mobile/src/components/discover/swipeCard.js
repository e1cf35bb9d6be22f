import { memo } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { makeStyles, radius } from '../../context/theme.js';
import { useSwipe } from './hooks/useSwipe.js';
import { PersonCard } from './personCard.js';
import { Stamp } from './stamp.js';

const DEGREES_PER_POINT = 0.04;
const SHRINK = 0.05;
/** How much of the next card shows under the top one. */
export const PEEK = 9;

/** A card in the stack, `depth` places from the top, or flying off once a `choice` is made. */
export const SwipeCard = memo(function SwipeCard({ depth, isCompact, ...swipe }) {
  const styles = useStyles();
  const isTop = depth === 0 && !swipe.choice;
  const { x, gesture, isDragged } = useSwipe({ ...swipe, isTop });
  const sunk = useDerivedValue(() => withTiming(Math.min(depth, 1), { duration: 200 }));
  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: sunk.get() * PEEK },
      { rotate: `${x.get() * DEGREES_PER_POINT}deg` },
      { scale: 1 - sunk.get() * SHRINK },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        testID={isTop ? 'top-card' : undefined}
        aria-hidden={!isTop}
        style={[styles.card, depth < 2 && styles.raised, !isTop && styles.inert, placed]}
      >
        <PersonCard card={swipe.card} isActive={isTop && !isDragged} isCompact={isCompact} />
        {depth === 0 && <Stamp choice="connect" x={x} />}
        {depth === 0 && <Stamp choice="pass" x={x} />}
      </Animated.View>
    </GestureDetector>
  );
});

const useStyles = makeStyles(({ colors, shadow }) => ({
  card: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.large,
    transformOrigin: 'bottom',
    backgroundColor: colors.card,
  },
  raised: shadow,
  inert: { pointerEvents: 'none' },
}));
