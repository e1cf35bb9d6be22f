import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Mask, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/theme.js';

/** Eased, since a straight ramp shows a line where it ends. */
const OPACITIES = [0, 0.1, 0.35, 0.65, 0.9, 1];

/** Darkens its parent, fading in over `fade` points. A mask, since phones drop a stop's own alpha. */
export function Scrim({ fade }) {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={`${id}ramp`}
            x1="0"
            y1="0"
            x2="0"
            y2={fade}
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
