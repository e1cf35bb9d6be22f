import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Mask, Rect, Stop } from 'react-native-svg';
import { space, useTheme } from '../../context/theme.js';

/** Eased, since a straight ramp shows a line where it ends. */
const OPACITIES = [0, 0.04, 0.15, 0.33, 0.56, 0.78, 0.94, 1];
const FADE = 88;

/** Darkens its parent, fading in from above it. A mask, since phones drop a stop's own alpha. */
export function Scrim() {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={`${id}ramp`}
            x1="0"
            y1="0"
            x2="0"
            y2={FADE}
            gradientUnits="userSpaceOnUse"
          >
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

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: space.md - FADE, right: 0, bottom: 0, left: 0 },
});
