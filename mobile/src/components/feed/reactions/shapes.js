/* The flower's and the heart's outlines, in a box of 32 by 32. */

export const VIEW_BOX = '0 0 32 32';

/** Points up from the centre; a blossom is this turned to each of `PETAL_ANGLES`. */
export const PETAL =
  'M16 16C12.6 13.4 11.2 10.2 11.6 7.2 12 4.2 14 2.2 16 2.2s4 2 4.4 5c.4 3-1 6.2-4.4 8.8Z';
export const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

export const BUD = 'M9 5.5l4 3.2L16 4l3 4.7 4-3.2V12c0 4.2-3 7-7 7s-7-2.8-7-7Z';
export const BUD_STEM =
  'M16 19v9.5M16 28.5c.4-3.8 3.2-6 7.6-6-.4 3.8-3.2 6-7.6 6ZM16 28.5c-.4-3.8-3.2-6-7.6-6 .4 3.8 3.2 6 7.6 6Z';

export const HEART =
  'M16 27.5C8.5 22.6 3.5 17.8 3.5 12.2 3.5 8.2 6.5 5.2 10.2 5.2c2.5 0 4.6 1.3 5.8 3.4 1.2-2.1 3.3-3.4 5.8-3.4 3.7 0 6.7 3 6.7 7 0 5.6-5 10.4-12.5 15.3Z';
export const HEART_SHINE = 'M7.4 12.4c0-1.9 1.2-3.3 3-3.4';
