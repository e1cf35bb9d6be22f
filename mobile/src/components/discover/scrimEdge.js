import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Mask, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/theme.js';

/** Eased, since a straight ramp shows a line where it ends. */
const OPACITIES = [0, 0.1, 0.35, 0.65, 0.9, 1];

/** The soft upper edge of the scrim. It is a mask because phones ignore a gradient colour's alpha. */
export function ScrimEdge() {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={styles.edge}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${id}ramp`} x1="0" y1="0" x2="0" y2="1">
            {OPACITIES.map((opacity, step) => (
              <Stop
                key={step}
                offset={step / (OPACITIES.length - 1)}
                stopColor={colors.onScrim}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
          <Mask id={id}>
            <Rect width="100%" height="100%" fill={`url(#${id}ramp)`} />
          </Mask>
        </Defs>
        <Rect width="100%" height="100%" fill={colors.scrim} mask={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ edge: { height: '18%' } });
