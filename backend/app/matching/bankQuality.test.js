import { describe, expect, test } from 'vitest';
import { bank } from '../bank/index.js';
import { bankQuality } from './bankQuality.js';
import { seededRandom } from './seededRandom.js';
import { simulateAdaptiveMember, simulateMember } from './simulateMember.js';

const measure = (options) => bankQuality(bank, { seeds: [1, 2], members: 1500, ...options });

describe.each([simulateMember, simulateAdaptiveMember])('%o', (simulate) => {
  test('gives the same member for the same seed, and another for another', () => {
    const memberOf = (seed) => simulate(bank, seededRandom(seed), { answerCount: 40 });
    expect(memberOf(7)).toEqual(memberOf(7));
    expect(memberOf(7).codes).not.toEqual(memberOf(8).codes);
  });

  test.each([
    [0, 0],
    [20, 20],
    [61, 61],
    [1000, 155],
  ])('asked for %i answers, gives %i', (answerCount, expected) => {
    const { codes } = simulate(bank, seededRandom(1), { answerCount });
    expect(codes.filter((code) => code >= 1 && code <= 5)).toHaveLength(expected);
  });
});

test('the noise leaves scores correlating about 0.55 with traits at 20 answers', () => {
  expect(Math.abs(measure({ answerCount: 20 }).traitCorrelation - 0.55)).toBeLessThan(0.02);
});

test.each([
  { answerCount: 20, tied: 0.2, largest: 0.08, smallest: 0.005, recognised: 0.5 },
  { answerCount: 80, tied: 0.005, largest: 0.07, smallest: 0.012, recognised: 0.73 },
])('the bank meets its targets at $answerCount answers', ({ answerCount, ...target }) => {
  const quality = measure({ answerCount });
  expect(quality.tiedAt100).toBeLessThanOrEqual(target.tied);
  expect(quality.archetypeShares.at(0).share).toBeLessThanOrEqual(target.largest);
  expect(quality.archetypeShares.at(-1).share).toBeGreaterThanOrEqual(target.smallest);
  expect(quality.inHiddenTopFive).toBeGreaterThanOrEqual(target.recognised);
});

test('60 answers in adaptive order find the archetype as well as 80 in bank order', () => {
  expect(
    measure({ answerCount: 60, adaptive: true, members: 400 }).inHiddenTopFive,
  ).toBeGreaterThanOrEqual(measure({ answerCount: 80 }).inHiddenTopFive);
});
