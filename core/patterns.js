export const AREAS = ['mind', 'love', 'desire', 'risk', 'emotion'];

const PATTERN_IDS_BY_AREA = {
  mind: ['telescope', 'clock', 'kaleidoscope', 'flint', 'anvil', 'library'],
  love: ['lighthouse', 'hearth', 'kite', 'ivy', 'quill', 'bridge', 'pearl'],
  desire: ['summit', 'ember', 'lightning', 'honey', 'magnet', 'meadow'],
  risk: ['anchor', 'sailboat', 'dice', 'waterfall', 'shield', 'chessboard'],
  emotion: ['lake', 'volcano', 'seashell', 'sunrise', 'moon', 'confetti'],
};

/** Every pattern as `{ id, area }`, in the order that score arrays use. */
export const PATTERNS = AREAS.flatMap((area) =>
  PATTERN_IDS_BY_AREA[area].map((id) => ({ id, area })),
);

export const PATTERN_IDS = PATTERNS.map(({ id }) => id);

export const AREA_OF_PATTERN = Object.fromEntries(PATTERNS.map(({ id, area }) => [id, area]));

export const SCALE_VALUES = [1, 2, 3, 4, 5];
