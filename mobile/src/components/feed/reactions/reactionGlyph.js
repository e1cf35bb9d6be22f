import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../context/theme.js';
import { BUD, BUD_STEM, HEART, HEART_SHINE, PETAL, PETAL_ANGLES, VIEW_BOX } from './shapes.js';

const LINE = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' };

export const petal = (colors, angle) => (
  <Path
    key={angle}
    d={PETAL}
    transform={`rotate(${angle} 16 16)`}
    fill={colors.petal}
    stroke={colors.flower}
    strokeWidth={0.9}
  />
);

export const flowerEye = (colors) => (
  <Circle
    cx={16}
    cy={16}
    r={3.9}
    fill={colors.flower}
    stroke={colors.flowerSoft}
    strokeWidth={1.6}
  />
);

/** Each state has a shape of its own: a bud or a blossom, an empty heart or a full one. */
const DRAWINGS = {
  flower: {
    off: (colors) => <Path d={BUD + BUD_STEM} {...LINE} stroke={colors.muted} />,
    on: (colors) => (
      <G>
        {PETAL_ANGLES.map((angle) => petal(colors, angle))}
        {flowerEye(colors)}
      </G>
    ),
  },
  heart: {
    off: (colors) => <Path d={HEART} {...LINE} stroke={colors.muted} />,
    on: (colors) => (
      <G>
        <Path d={HEART} {...LINE} fill={colors.heart} stroke={colors.heart} />
        <Path d={HEART_SHINE} {...LINE} stroke={colors.onScrim} opacity={0.75} />
      </G>
    ),
  },
};

/** A flower or a heart at rest. `draw(colors)` gives one part of a drawing instead. */
export function ReactionGlyph({
  kind,
  isOn = true,
  size,
  draw = DRAWINGS[kind][isOn ? 'on' : 'off'],
}) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      {draw(colors)}
    </Svg>
  );
}
