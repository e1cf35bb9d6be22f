import { body, box, circle, line, solid, sparkle, transformed, turned, wash } from './shapes';

export const mind = {
  telescope: [
    ...transformed('rotate(-25 32 28)', [
      body(box(19, 21.5, 28, 13)),
      solid(box(47, 19, 9, 18, 2)),
      line(box(9, 24.5, 10, 7), 'M6 23.5v9'),
    ]),
    solid(circle(33, 39, 3), sparkle(15, 12, 6), sparkle(28, 7, 3), sparkle(54, 40, 4)),
    line('M33 39L22 58M33 39l11 19M33 39v15'),
  ],
  clock: [
    body(circle(32, 35, 20)),
    solid('M9 21A10 10 0 0 1 23 9.5z', 'M55 21A10 10 0 0 0 41 9.5z', circle(32, 35, 2.6)),
    line('M32 35V24M32 35l8 5M19 51l-5 6M45 51l5 6M32 15v-5M29 10h6'),
    solid(circle(17.5, 35, 1.4), circle(46.5, 35, 1.4), circle(32, 49.5, 1.4)),
  ],
  kaleidoscope: [
    line(circle(32, 32, 26)),
    ...[0, 60, 120, 180, 240, 300].flatMap((degrees) => [
      ...turned(degrees, [solid('M32 28.5L27.5 20L32 9.5L36.5 20z')]),
      ...turned(degrees + 30, [wash('M32 26L24 11Q32 8 40 11z'), solid(circle(32, 14, 2))]),
    ]),
  ],
  flint: [
    body('M29 17l12 10l5 18l-9 13H16L7 45l8-18z'),
    solid('M29 17l12 10l5 18l-9 13l-6-17z'),
    line('M7 45l14-6l10 2M15 27l6 12l-5 19'),
    solid(sparkle(48, 14, 9)),
    line('M35 9l-2-3M55 26l3 3M56 7l2-2'),
  ],
  anvil: [
    body('M20 25h38v7c-9 1-14 4-14 10c0 4 3 6 7 8H19c5-2 8-4 8-8c0-3-3-5-7-5z'),
    solid('M20 26v12C12 37 5 33 3 26z', box(14, 49, 42, 8, 2), sparkle(38, 12, 7)),
    line('M26 18l-4-4M50 18l4-4'),
  ],
  library: [
    body(box(8, 17, 11, 37)),
    solid(box(19, 8, 12, 46)),
    line('M8 25h11M8 46h11M4 55h56'),
    ...transformed('rotate(-17 45 54)', [
      body(box(45, 15, 12, 39)),
      solid(box(45, 22, 12, 5, 0.5)),
      line('M45 46h12'),
    ]),
    solid(sparkle(55, 10, 4.5)),
  ],
};
