import Svg, { Path } from 'react-native-svg';
import { EMBLEMS } from './emblems';
import { GRID } from './emblems/shapes';

const PALE = 0.22;

function inksOf(color, size) {
  // A hairline vanishes in a small emblem, and a bold one looks clumsy in a large one.
  const strokeWidth = size < 48 ? 3 : 2.25;
  const outline = { stroke: color, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return {
    body: { ...outline, fill: color, fillOpacity: PALE },
    wash: { fill: color, fillOpacity: PALE },
    solid: { fill: color },
    line: { ...outline, fill: 'none' },
  };
}

/** A pattern's picture in two tones of one colour. It is decoration: put the name beside it. */
export function Emblem({ patternId, size, color }) {
  const inks = inksOf(color, size);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${GRID} ${GRID}`} aria-hidden>
      {EMBLEMS[patternId].map(({ ink, ...shape }, index) => (
        <Path key={index} {...shape} {...inks[ink]} />
      ))}
    </Svg>
  );
}
