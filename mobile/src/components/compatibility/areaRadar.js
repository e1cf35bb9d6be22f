import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Text as SvgText } from 'react-native-svg';
import { AREAS } from '#core/patterns.js';
import { fonts, useTheme } from '../../context/theme.js';

/** Areas seldom score under this, and from 0 every pair would draw the same pentagon. */
export const RADAR_FLOOR = 50;

const [WIDTH, HEIGHT] = [312, 226];
const CENTRE = { x: WIDTH / 2, y: 120 };
const RADIUS = 90;
const RINGS = [0.2, 0.4, 0.6, 0.8, 1];
const LABEL_REACH = 1.16;
const LABEL_ANCHORS = ['middle', 'start', 'middle', 'middle', 'end'];

function pointAt(corner, reach) {
  const angle = (2 * Math.PI * corner) / AREAS.length;
  return {
    x: CENTRE.x + RADIUS * reach * Math.sin(angle),
    y: CENTRE.y - RADIUS * reach * Math.cos(angle),
  };
}

const outline = (points) => points.map(({ x, y }) => `${x},${y}`).join(' ');
const ring = (reach) => outline(AREAS.map((_area, corner) => pointAt(corner, reach)));
const reachOf = (score) => Math.max(0, score - RADAR_FLOOR) / (100 - RADAR_FLOOR);

/** The five areas as one shape. The bars beside it say the same to a screen reader. */
export function AreaRadar({ breakdown }) {
  const { t } = useTranslation('patterns');
  const { colors, area: areaColors } = useTheme();
  const points = AREAS.map((area, corner) => pointAt(corner, reachOf(breakdown[area])));
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {RINGS.map((reach) => (
          <Polygon key={reach} points={ring(reach)} fill="none" stroke={colors.border} />
        ))}
        {AREAS.map((area, corner) => {
          const { x, y } = pointAt(corner, 1);
          return (
            <Line key={area} x1={CENTRE.x} y1={CENTRE.y} x2={x} y2={y} stroke={colors.border} />
          );
        })}
        <Polygon
          points={outline(points)}
          fill={colors.accent}
          fillOpacity={0.2}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {AREAS.map((area, corner) => (
          <Circle
            key={area}
            cx={points[corner].x}
            cy={points[corner].y}
            r={5.5}
            fill={areaColors[area].strong}
            stroke={colors.card}
            strokeWidth={2}
          />
        ))}
        {AREAS.map((area, corner) => {
          const { x, y } = pointAt(corner, LABEL_REACH);
          return (
            <SvgText
              key={area}
              x={x}
              y={y + (y > CENTRE.y ? 10 : 3)}
              textAnchor={LABEL_ANCHORS[corner]}
              fontFamily={fonts.semibold}
              fontSize={12}
              fill={areaColors[area].strong}
            >
              {t(`areas.${area}`)}
            </SvgText>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 340, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
