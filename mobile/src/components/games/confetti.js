import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AREAS } from '#core/patterns.js';
import { useTheme } from '../../context/theme.js';
import { useEntrance } from './hooks/useEntrance.js';

const PIECES = Array.from({ length: 24 }, (_, place) => ({
  area: AREAS[place % AREAS.length],
  angle: (2 * Math.PI * place) / 24,
  reach: 90 + 22 * ((place * 3) % 4),
}));

function Piece({ area, angle, reach, progress }) {
  const backgroundColor = useTheme().area[area].strong;
  const motion = useAnimatedStyle(() => {
    const flown = progress.get();
    return {
      opacity: Math.min(1, 8 * flown, 6 * (1 - flown)),
      transform: [
        { translateX: Math.cos(angle) * reach * flown },
        { translateY: Math.sin(angle) * reach * flown + 30 * flown ** 3 },
        { rotate: `${angle + 5 * flown}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor }, motion]} />;
}

/** One burst from the middle of its parent. */
export function Confetti({ delay }) {
  const progress = useEntrance({ delay, duration: 1300 });
  return (
    <View aria-hidden style={styles.origin}>
      {PIECES.map((piece) => (
        <Piece key={piece.angle} {...piece} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
