import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { LAYER, play, scaled } from './motion.js';
import { ReactionGlyph } from './reactionGlyph.js';
import { HEART } from './shapes.js';

/** The time from the first beat to the second, which the haptic keeps too. */
export const BEAT_GAP = 230;

const BEAT = {
  '0%': scaled(0.8),
  '16%': scaled(1.35),
  '32%': scaled(1),
  '50%': scaled(1.5),
  '78%': scaled(0.95),
  '100%': scaled(1),
};
const RIPPLE = { from: scaled(0.9, { opacity: 0.7 }), to: scaled(2.3, { opacity: 0 }) };

const outline = (colors) => <Path d={HEART} fill="none" stroke={colors.heart} strokeWidth={1} />;

/** Two beats, the second the stronger, each sending out a ripple. */
export function Heartbeat({ size }) {
  return (
    <View style={{ width: size, height: size }}>
      {[40, 40 + BEAT_GAP].map((delay) => (
        <Animated.View key={delay} style={[LAYER, play(RIPPLE, 600, delay)]}>
          <ReactionGlyph size={size} draw={outline} />
        </Animated.View>
      ))}
      <Animated.View style={[LAYER, play(BEAT, 680)]}>
        <ReactionGlyph kind="heart" size={size} />
      </Animated.View>
    </View>
  );
}
