import { body, box, circle, line, solid, sparkle, transformed, turned, wash } from './shapes';

export const emotion = {
  lake: [
    line('M21 28l10-14l9 12l5-6l11 14'),
    solid('M11 11l6 11h-3l5 9H3l5-9H5z', box(10, 30, 2.5, 8, 1), circle(52, 10, 4.5)),
    body('M4 45c0-7 13-11 28-11s28 4 28 11s-13 12-28 12S4 52 4 45z'),
    line('M17 42h14M37 42h9M24 49h17'),
  ],
  volcano: [
    body('M24 27h16c3 12 10 22 19 30H5c9-8 16-18 19-30z'),
    solid('M24 26h16l4.5 12.5c-2 3-5 2-6-1c-1 9-8 9-8 0c-2 4-8 5-11 1z'),
    line('M32 20V9M25 20c-2-5-5-8-10-9M39 20c2-5 5-8 10-9'),
    solid(circle(9, 15, 2.5), circle(55, 15, 2.5), circle(24, 6, 2), circle(40, 6, 2)),
  ],
  seashell: [
    ...turned(38, [
      body(
        'M28 11l4-10l4 10l4 1l1 6l5 2l1 5l6 1l-3 7c0 12-10 18-14 30h-4C29 50 14 45 14 33l-3-7l6-1l1-5l5-2l1-6z',
      ),
      solid('M47 30c2 11-8 17-13 28c-4-12-2-24 13-28z'),
      line('M28 11h8M23 18q9 3 18 0M17 25q15 5 30 0M22 33q0 6 4 11'),
    ]),
    solid(sparkle(10, 13, 5), circle(52, 54, 2.2), circle(58, 48, 1.5)),
  ],
  sunrise: [
    wash('M9 43a23 23 0 0 1 46 0z'),
    solid('M17 43a15 15 0 0 1 30 0z'),
    line('M4 43h56M14 50h36M24 57h16', 'M32 16V7M19 19l-4-7M45 19l4-7M9 28l-5-3M55 28l5-3'),
  ],
  moon: [
    body('M28 7a25.5 25.5 0 1 0 28 33A22 22 0 0 1 28 7z'),
    solid(sparkle(44, 21, 8), sparkle(55, 10, 4)),
    solid(circle(16, 35, 2.8), circle(27, 47, 2.2), circle(17, 25, 1.5)),
  ],
  confetti: [
    body('M6 58l12-34l22 22z'),
    solid('M14.5 34L30 49.5l-6 2.2L12.3 40z'),
    line('M27 24c6-4-1-8 4-11s1-6 3-8M40 37c4-6 8 1 11-3s6-2 8-2M35 29l7-7'),
    solid(sparkle(50, 14, 7), circle(19, 12, 2.5), circle(44, 55, 2), circle(57, 24, 1.6)),
    ...transformed('rotate(25 53 47)', [solid(box(50, 44, 6, 6, 1))]),
  ],
};
