import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { Heartbeat } from './heartbeat.js';
import { FLOURISH_TIME, LAYER, play } from './motion.js';
import { ReactionGlyph } from './reactionGlyph.js';
import { HEART } from './shapes.js';

const SIZE = 84;

const RISE = {
  '0%': { opacity: 1, transform: [{ translateY: 0 }] },
  '70%': { opacity: 1, transform: [{ translateY: 0 }] },
  '100%': { opacity: 0, transform: [{ translateY: -40 }] },
};

// Keeps the heart in sight on a photo of its own colour.
const halo = (colors) => <Path d={HEART} fill={colors.onScrim} opacity={0.55} />;

/** The heart that beats over a double-tapped photo, then lifts away. */
export function FloatingHeart() {
  return (
    <Animated.View style={[LAYER, play(RISE, FLOURISH_TIME)]}>
      <Animated.View style={LAYER}>
        <ReactionGlyph size={SIZE * 1.7} draw={halo} />
      </Animated.View>
      <Heartbeat size={SIZE} />
    </Animated.View>
  );
}
