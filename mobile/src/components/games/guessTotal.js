import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { GAME_QUESTIONS } from '#core/limits.js';
import { useTheme } from '../../context/theme.js';
import { Text } from '../ui/index.js';
import { useEntrance } from './hooks/useEntrance.js';
import { scoreText } from './utils/score.js';

const SIZE = 128;
const STROKE = 10;
const RADIUS = (SIZE - STROKE) / 2;
const GAP = 18;
const ROUND = 2 * Math.PI * RADIUS;
const ARC = ROUND / GAME_QUESTIONS - GAP;
const PLACES = Array.from({ length: GAME_QUESTIONS }, (_, place) => place);

const arcAt = (place, color) => (
  <Circle
    key={place}
    cx={SIZE / 2}
    cy={SIZE / 2}
    r={RADIUS}
    fill="none"
    stroke={color}
    strokeWidth={STROKE}
    strokeLinecap="round"
    strokeDasharray={[ARC, ROUND - ARC]}
    strokeDashoffset={ROUND / 4 - GAP / 2 - place * (ARC + GAP)}
  />
);

function LitArc({ place, color }) {
  const progress = useEntrance({ delay: 150 + 170 * place });
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 1.2 - 0.2 * progress.get() }],
  }));
  return (
    <Animated.View style={[styles.layer, motion]}>
      <Svg width={SIZE} height={SIZE}>
        {arcAt(place, color)}
      </Svg>
    </Animated.View>
  );
}

/** The total, in a ring of five arcs that light one by one. They count; they are not the cards. */
export function GuessTotal({ correctCount }) {
  const { colors } = useTheme();
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.layer}>
        {PLACES.map((place) => arcAt(place, colors.card))}
      </Svg>
      {PLACES.slice(0, correctCount).map((place) => (
        <LitArc key={place} place={place} color={colors.accent} />
      ))}
      <Text weight="bold" tone="accent" allowFontScaling={false} style={styles.figure}>
        {scoreText(correctCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', top: 0, left: 0 },
  figure: { fontSize: 38, lineHeight: 46, letterSpacing: -1 },
});
