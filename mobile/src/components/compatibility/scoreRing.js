import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/theme.js';
import { Text } from '../ui/index.js';

/** A figure inside a ring that is filled as far as `score`. */
export function ScoreRing({ score, figure, size }) {
  const { colors } = useTheme();
  const strokeWidth = Math.max(4, size / 13);
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const around = 2 * Math.PI * ring.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.fromTop}>
        <Svg width={size} height={size} aria-hidden>
          <Circle {...ring} fill={colors.card} stroke={colors.border} />
          {score > 0 && (
            <Circle
              {...ring}
              fill="none"
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(around * score) / 100, around]}
            />
          )}
        </Svg>
      </View>
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.48 }}
      >
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
