import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AREAS } from '#core/patterns.js';
import { drawGuessQuestions } from './drawGuessQuestions.js';
import { seededRandom } from './seededRandom.js';

const pools = fc
  .array(fc.record({ area: fc.constantFrom(...AREAS), readable: fc.boolean() }), {
    minLength: 5,
    maxLength: 40,
  })
  .map((pool) => pool.map((candidate, questionId) => ({ ...candidate, questionId })));

const unreadable = (pool) => pool.filter(({ readable }) => !readable);
const areaCount = (pool) => new Set(pool.map(({ area }) => area)).size;

test('a draw is five different questions, unreadable first, over as many areas as those have', () => {
  fc.assert(
    fc.property(pools, fc.nat(), (pool, seed) => {
      const drawn = drawGuessQuestions(pool, seededRandom(seed)).map((id) => pool[id]);
      expect(new Set(drawn).size).toBe(5);
      expect(unreadable(drawn)).toHaveLength(Math.min(5, unreadable(pool).length));
      expect(areaCount(unreadable(drawn))).toBe(areaCount(unreadable(pool)));
    }),
  );
});
