import { body, box, circle, line, ripple, solid, sparkle, turned, wash } from './shapes';

export const risk = {
  anchor: [
    body(circle(32, 11, 6)),
    solid(box(29.5, 17, 5, 34, 1), box(19, 22, 26, 5, 2.5)),
    body('M32 59C20 55 11 50 9 40h5c4 7 10 10 18 10s14-3 18-10h5c-2 10-11 15-23 19z'),
    solid('M8 30l12 11l-16 3z', 'M56 30L44 41l16 3z'),
  ],
  sailboat: [
    body('M34 6c11 8 18 20 19 32H34z'),
    solid('M29 12v27H10c8-8 15-17 19-27z'),
    line('M34 5v39'),
    body('M8 44h48l-7 8H15z'),
    line(ripple(4, 59, 8)),
  ],
  dice: [
    ...turned(-14, [
      body(box(12, 13, 40, 40, 9)),
      solid(
        circle(22, 23, 3.7),
        circle(42, 23, 3.7),
        circle(32, 33, 3.7),
        circle(22, 43, 3.7),
        circle(42, 43, 3.7),
      ),
    ]),
    solid(sparkle(57, 9, 5), sparkle(7, 55, 4)),
  ],
  waterfall: [
    solid('M4 22h7c6 0 9 4 9 10v11l-7 2l-4 6H4z'),
    wash('M4 7h20c14 0 22 8 22 22v16l-10-4l-12 3V31c0-9-4-14-13-14H4z'),
    line('M4 7h20c14 0 22 8 22 22v14M4 14.5h10c9 0 14 6 14 15v7M24 14c9 1 13 7 13 15M37 34v2'),
    body('M14 53a6 6 0 0 1 9-5a7 7 0 0 1 8-5a7 7 0 0 1 13 2a7 7 0 0 1 11 8z'),
    solid(circle(54, 38, 2.2), circle(59, 44, 1.6), circle(55, 30, 1.4)),
    line(ripple(4, 59, 8)),
  ],
  shield: [
    body('M32 5c7 5 14 7 22 7v18c0 14-9 23-22 29C19 53 10 44 10 30V12c8 0 15-2 22-7z'),
    solid('M32 17l4 8.5l9 1.2l-6.6 6.4l1.6 9.2l-8-4.4l-8 4.4l1.6-9.2L19 26.7l9-1.2z'),
  ],
  chessboard: [
    body('M21 43c0-8 9-10 10-18l-9 4l-4 2l-5-6l12-14l1-7l6 5c14 2 17 16 14 34z'),
    solid(circle(27, 17, 1.8)),
    line('M37 16c4 4 5 10 4 17', box(8, 44, 48, 15)),
    solid(
      'M8 44h8v7.5H8zM24 44h8v7.5h-8zM40 44h8v7.5h-8z',
      'M16 51.5h8V59h-8zM32 51.5h8V59h-8zM48 51.5h8V59h-8z',
    ),
  ],
};
