import fc from 'fast-check';
import { COMPATIBILITY_LEVELS, levelOf } from '#core/compatibilityLevels.js';
import { AREA_OF_PATTERN, AREAS, PATTERN_IDS } from '#core/patterns.js';
import en from '../../../locales/en/compatibility.json';
import es from '../../../locales/es/compatibility.json';
import { compare, lensesFor, sharedStrengths } from './compare.js';

const SEEDED = { seed: 4, numRuns: 200 };

const scoresOf = (keys) =>
  fc.record(Object.fromEntries(keys.map((key) => [key, fc.integer({ min: 0, max: 100 })])));

const ownOf = (scores) => ({
  scores,
  ranking: [...PATTERN_IDS].sort((a, b) => scores[b] - scores[a]),
});

const shownOf = (scores, count) =>
  ownOf(scores)
    .ranking.slice(0, count)
    .map((id) => ({ id, score: scores[id] }));

const pair = [
  scoresOf(PATTERN_IDS),
  scoresOf(PATTERN_IDS),
  fc.constantFrom(5, 31),
  scoresOf(AREAS),
];

test('any pair gets three different starters, and nothing about a pattern that is not shown', () => {
  fc.assert(
    fc.property(...pair, (mine, theirs, count, breakdown) => {
      const patterns = shownOf(theirs, count);
      const { starters, strongest, alike, different } = compare(ownOf(mine), {
        patterns,
        breakdown,
      });
      const starterIds = starters.map(({ patternId }) => patternId);
      const named = [...starterIds, alike.row?.id, different.row?.id].filter(Boolean);
      expect(new Set(starterIds).size).toBe(3);
      expect(patterns.map(({ id }) => id)).toEqual(expect.arrayContaining(named));
      for (const row of strongest) {
        expect(row.theirs).toBe(patterns.find(({ id }) => id === row.id)?.score ?? null);
      }
      expect(breakdown[alike.area]).toBe(Math.max(...Object.values(breakdown)));
      if (different.area)
        expect(breakdown[different.area]).toBe(Math.min(...Object.values(breakdown)));
      for (const { area, row } of [alike, different]) {
        if (row) expect(AREA_OF_PATTERN[row.id]).toBe(area);
      }
    }),
    SEEDED,
  );
});

test('near twins are given no difference', () => {
  const scores = Object.fromEntries(PATTERN_IDS.map((id, at) => [id, 3 * at]));
  const breakdown = Object.fromEntries(AREAS.map((area, at) => [area, 100 - at]));
  const { different, starters } = compare(ownOf(scores), {
    patterns: shownOf(scores, 5),
    breakdown,
  });
  expect(different).toEqual({ area: null, row: null });
  expect(starters.map(({ kind }) => kind)).toEqual(['shared', 'shared', 'shared']);
});

test('the strength that ranks highest for the pair comes first', () => {
  expect(sharedStrengths(['kite', 'moon', 'ivy'], ['moon', 'ivy', 'lake', 'dice', 'kite'])).toEqual(
    ['moon', 'ivy', 'kite'],
  );
});

test.each([
  ['relationship', 'both', ['romance']],
  ['both', 'friendship', ['friendship']],
  ['relationship', 'friendship', ['friendship']],
  ['both', 'both', ['romance', 'friendship']],
])('%s and %s read as %j', (a, b, lenses) => {
  expect([lensesFor(a, b), lensesFor(b, a)]).toEqual([lenses, lenses]);
});

test('each level begins at its cut-off', () => {
  expect([0, 59, 60, 64, 65, 70, 74, 75, 100].map(levelOf).join(' ')).toBe(
    'different different commonGround commonGround inTune veryAlike veryAlike kindred kindred',
  );
});

test.each([en, es])('every pattern, area and level has words of its own (%#)', (words) => {
  const texts = [
    ...PATTERN_IDS.flatMap((id) => Object.values(words.starters.patterns[id])),
    ...AREAS.flatMap((area) => Object.values(words.reading.areas[area]).flatMap(Object.values)),
    ...COMPATIBILITY_LEVELS.map(({ level }) => words.levels[level].name),
  ];
  expect(new Set(texts).size).toBe(31 * 2 + 5 * 4 + 5);
});
