import { body, box, circle, line, solid, sparkle, turned, wash } from './shapes';

const PETAL = 'M26 18c-6-5-5-12 0-12s6 7 0 12z';

export const desire = {
  summit: [
    body('M4 56l24-35l13 19l5-7l14 23z'),
    solid('M28 21l10.5 15.5l-5 3l-5-4l-5 5l-6-4z', 'M28 4h16l-4 5l4 5H28z'),
    line('M28 21V5M41 40l10 16'),
  ],
  ember: [
    body('M32 13c2 9 14 13 14 24a14 11 0 0 1-28 0c0-5 3-9 6-11c0 3 1 4 3 5c-1-7 0-13 5-18z'),
    solid('M32 32c1 4 6 5 6 10a6 5 0 0 1-12 0c0-4 5-6 6-10z'),
    solid('M7 58l3-8l8-1l5 5l-1 4z', 'M25 59l1-6h12l1 6z', 'M42 58l-1-4l5-5l8 1l3 8z'),
    solid(sparkle(47, 13, 5), circle(18, 16, 1.8), circle(24, 7, 1.4), circle(53, 26, 1.6)),
  ],
  lightning: [
    body('M28 5h19l-9 19h13L22 60l6-26H15z'),
    solid('M38 24h13L22 60l14-29h-5z', sparkle(12, 15, 6), sparkle(49, 48, 6)),
  ],
  honey: [
    body('M21 17h22v4c7 4 10 10 10 18c0 11-6 18-13 18H24c-7 0-13-7-13-18c0-8 3-14 10-18z'),
    solid(box(16, 13, 32, 6, 3)),
    solid(
      'M21 18h22v4l3 2v3a3 3 0 0 1-6 0a2.5 2.5 0 0 0-5 0a3 3 0 0 1-6 0v-1a2.5 2.5 0 0 0-5 0v5a3 3 0 0 1-6 0v-7l3-2z',
    ),
    line('M36 13l8-8', 'M32 36l7 4v7.5l-7 4l-7-4V40z'),
    solid(circle(45, 5, 3)),
  ],
  magnet: [
    ...turned(35, [
      body('M13 21h12v18a7 7 0 0 0 14 0V21h12v18a19 19 0 0 1-38 0z'),
      solid(box(12, 17, 14, 11), box(38, 17, 14, 11), sparkle(32, 7, 6)),
      line('M19 11V6M45 11V8'),
    ]),
  ],
  meadow: [
    body('M4 57c8-11 48-11 56 0z'),
    ...[0, 60, 120, 180, 240, 300].map((degrees) => ({
      ...body(PETAL),
      transform: `rotate(${degrees} 26 20)`,
    })),
    solid(circle(26, 20, 4.5)),
    line('M26 35v13M48 35v15M9 51c0-4-1-7-4-10M12 50c0-4 1-7 3-9'),
    solid('M26 47c0-6 5-9 11-9c0 6-5 9-11 9z', 'M42 22l4 3l2-5l2 5l4-3v8a6 6 0 0 1-12 0z'),
    wash(circle(53, 9, 5)),
  ],
};
