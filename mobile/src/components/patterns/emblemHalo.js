import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/theme.js';
import { Emblem } from './emblem.js';
import { sparkle } from './emblems/shapes.js';
import { usePatternColors } from './hooks/usePatternColors.js';

const SPARKLES = [
  [10, 22, 4.5],
  [88, 16, 3],
  [94, 62, 4],
  [16, 82, 2.6],
  [76, 91, 2],
].map((place) => sparkle(...place));

const ARRIVAL = { duration: 1100, easing: Easing.out(Easing.back(1.4)) };

/** A large emblem in rings, for its area's soft ground. With `arrives` it grows into place. */
export function EmblemHalo({ patternId, size, arrives }) {
  const { strong } = usePatternColors(patternId);
  const { colors } = useTheme();
  const arrival = useSharedValue(arrives ? 0 : 1);

  useEffect(() => arrival.set(withTiming(1, ARRIVAL)), [arrival]);

  const rings = useAnimatedStyle(() => ({
    opacity: arrival.get(),
    transform: [{ rotate: `${(arrival.get() - 1) * 90}deg` }, { scale: 0.6 + 0.4 * arrival.get() }],
  }));
  const emblem = useAnimatedStyle(() => ({
    opacity: arrival.get(),
    transform: [{ scale: arrival.get() }],
  }));

  return (
    <View aria-hidden style={[styles.halo, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, rings]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={43} fill={strong} fillOpacity={0.09} />
          <Circle cx={50} cy={50} r={36} fill={colors.card} />
          <Path d={SPARKLES.join(' ')} fill={strong} />
        </Svg>
      </Animated.View>
      <Animated.View style={emblem}>
        <Emblem patternId={patternId} size={size / 2} color={strong} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center' },
});
