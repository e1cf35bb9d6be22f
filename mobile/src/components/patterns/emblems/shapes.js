/** An emblem is a list of shapes on a square grid, each drawn in one of four inks. */
export const GRID = 64;

const inked =
  (ink) =>
  (...paths) => ({ ink, d: paths.join(' ') });

/** Outlined, with a pale fill. */
export const body = inked('body');
/** A pale fill alone. */
export const wash = inked('wash');
export const solid = inked('solid');
export const line = inked('line');

export const transformed = (transform, shapes) => shapes.map((shape) => ({ ...shape, transform }));

export const turned = (degrees, shapes) =>
  transformed(`rotate(${degrees} ${GRID / 2} ${GRID / 2})`, shapes);

export const circle = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

export function box(x, y, width, height, r = 1.5) {
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return (
    `M${x + r} ${y}h${across}${corner(r, r)}v${down}${corner(-r, r)}` +
    `h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}z`
  );
}

export function sparkle(x, y, r) {
  const waist = r / 6;
  return (
    `M${x} ${y - r}Q${x + waist} ${y - waist} ${x + r} ${y}Q${x + waist} ${y + waist} ${x} ${y + r}` +
    `Q${x - waist} ${y + waist} ${x - r} ${y}Q${x - waist} ${y - waist} ${x} ${y - r}z`
  );
}

/** A line of water that starts at (x, y) and rises and falls in steps of 7. */
export const ripple = (x, y, steps) => `M${x} ${y}q3.5 -3 7 0${'t7 0'.repeat(steps - 1)}`;
