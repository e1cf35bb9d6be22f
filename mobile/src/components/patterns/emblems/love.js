import { body, box, circle, line, ripple, solid, sparkle, transformed, wash } from './shapes';

const IVY_LEAF = 'M0 0C-4 4-11 2-14-7q6 0 9-4q1-7 5-12q4 5 5 12q3 4 9 4C11 2 4 4 0 0z';

export const love = {
  lighthouse: [
    wash('M26 17L3 9v18z', 'M38 17l23-8v18z'),
    body('M26 24h12l5 33H21z'),
    solid('M24.8 32h14.4l1.1 7H23.7z', 'M22.6 46h18.8l1 6H21.6z', 'M23 14l9-10l9 10z'),
    line('M27 14v10M37 14v10M22 24h20M12 57h40M18 15l-9-3M46 15l9-3M18 21l-9 3M46 21l9 3'),
    solid(circle(32, 18.5, 2)),
  ],
  hearth: [
    body('M10 17h44v40h-8V39a14 14 0 0 0-28 0v18h-8z'),
    solid(box(5, 9, 54, 8, 2)),
    solid('M32 31c1 6 9 9 9 16a9 7.5 0 0 1-18 0c0-3 2-6 4-7c0 2 1 3 2 3c-1-4 0-9 3-12z'),
    line('M6 57h52M10 28h7M47 28h7M10 43h8M46 43h8'),
  ],
  kite: [
    body('M54 6l2 23l-30 9l6-30z'),
    solid('M54 6L43 18.5L32 8z', 'M43 18.5L56 29l-30 9z'),
    line('M26 38c-3 4-1 8-5 11s-9 0-13 9'),
    solid('M23.5 45l-7-4l-1 6z', 'M23.5 45l7 4l1-6z', 'M13 52l-5-5l-3 5z', 'M13 52l4 7l4-4z'),
  ],
  ivy: [
    line('M24 60c12-8 10-15 7-21s-3-10 2-15M33 49h4M29.5 35l-4 1'),
    ...transformed('translate(33 24) rotate(22) scale(0.92)', [body(IVY_LEAF), line('M0 0v-12')]),
    ...transformed('translate(25 36) rotate(-100) scale(0.95)', [solid(IVY_LEAF)]),
    ...transformed('translate(38 48) rotate(80) scale(0.95)', [solid(IVY_LEAF)]),
  ],
  quill: [
    body('M56 5C36 6 21 18 20 41c10 1 18-2 24-8l-6-2l10-3c5-7 7-14 8-23z'),
    line('M45 15C32 25 21 38 13 55M13 57c8-5 11 3 19 0'),
    solid('M48 60c-6-4-10-7-10-11a5 5 0 0 1 10-1a5 5 0 0 1 10 1c0 4-4 7-10 11z'),
  ],
  bridge: [
    wash('M17 15q15 26 30 0q4 16 13 23v3H4v-3q9-7 13-23z'),
    line('M4 35q9-6 13-20q15 26 30 0q4 14 13 20M26 26v15M38 26v15M3 41h58'),
    solid(box(14.5, 9, 5, 41), box(44.5, 9, 5, 41)),
    line(ripple(4, 56, 8)),
  ],
  pearl: [
    body(
      'M19 42L8 28a6 6 0 0 1 5-10a7 7 0 0 1 11-7a10 10 0 0 1 16 0a7 7 0 0 1 11 7a6 6 0 0 1 5 10L45 42z',
    ),
    line('M24 11l3 11M40 11l-3 11M13 18l7 10M51 18l-7 10'),
    solid(circle(32, 35, 8.5)),
    body('M6 42h52c-3 10-13 15-26 15S9 52 6 42z'),
    line('M20 48l3 7M44 48l-3 7M32 49v7'),
    solid(sparkle(57, 9, 4.5)),
  ],
};
