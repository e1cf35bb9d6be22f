import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../../context/theme.js';
import { LAYER, play, scaled } from './motion.js';
import { flowerEye, petal, ReactionGlyph } from './reactionGlyph.js';
import { PETAL_ANGLES } from './shapes.js';

const TURN = {
  from: { transform: [{ rotate: '-50deg' }] },
  to: { transform: [{ rotate: '0deg' }] },
};
const UNFURL = { '0%': scaled(0.3), '55%': scaled(1.45), '80%': scaled(0.94), '100%': scaled(1) };
const SCATTER = {
  '0%': { opacity: 0, transform: [{ scale: 0.5 }, { rotate: '0deg' }] },
  '30%': { opacity: 1 },
  '100%': { opacity: 0, transform: [{ scale: 2.1 }, { rotate: '25deg' }] },
};

/** The petals open one after another while the flower turns, and pollen drifts off. */
export function Bloom({ size }) {
  const { colors } = useTheme();
  const grain = {
    position: 'absolute',
    width: 3,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.petal,
  };
  return (
    <Animated.View style={[{ width: size, height: size }, play(TURN, 750)]}>
      <Animated.View style={[LAYER, play(SCATTER, 700, 200)]}>
        {PETAL_ANGLES.map((angle) => (
          <View
            key={angle}
            style={[
              grain,
              { transform: [{ rotate: `${angle + 30}deg` }, { translateY: -size / 2 }] },
            ]}
          />
        ))}
      </Animated.View>
      {PETAL_ANGLES.map((angle, place) => (
        <Animated.View key={angle} style={[LAYER, play(UNFURL, 520, place * 45)]}>
          <ReactionGlyph size={size} draw={() => petal(colors, angle)} />
        </Animated.View>
      ))}
      <View style={LAYER}>
        <ReactionGlyph size={size} draw={flowerEye} />
      </View>
    </Animated.View>
  );
}
