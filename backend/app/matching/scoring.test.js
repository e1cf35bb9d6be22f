import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { AREAS, PATTERN_IDS, PATTERNS } from '#core/patterns.js';
import { bank } from '../bank/index.js';
import { breakdownOf, compatibilityFrom, compatibilityOf } from './compatibility.js';
import { packProfile, unpackProfile } from './packedProfile.js';
import { archetypeOf, codeOf, patternScore, scoreAnswers, valueOf } from './scoring.js';

/* The spec's formulas, word for word, in exact fractions `[numerator, denominator]`. */
const exact = (numerator, denominator = 1) => [BigInt(numerator), BigInt(denominator)];
const plus = ([a, b], [c, d]) => [a * d + c * b, b * d];
const times = ([a, b], [c, d]) => [a * c, b * d];
const roundHalfUp = ([a, b]) => Number(a / b + (2n * (a % b) >= b ? 1n : 0n));

function specPatternScore(answers, patternId) {
  const added = answers.flatMap(({ question, optionId, scale }) => {
    const option = optionId
      ? question.options.find(({ id }) => id === optionId)
      : question.options[0];
    const weight = option.weights[patternId];
    return weight === undefined ? [] : [optionId ? weight : (scale - 3) * weight];
  });
  if (added.length === 0) return 50;
  const sum = added.reduce((total, weight) => total + weight);
  const score = plus(exact(50), times(exact(50), exact(sum, 2 * added.length)));
  return Math.min(100, Math.max(0, roundHalfUp(score)));
}

const specLikeness = (difference, patterns) => plus(exact(100), exact(-difference, patterns));

const specCompatibility = (difference, common, identical) =>
  roundHalfUp(
    plus(
      times(exact(7, 10), specLikeness(difference, 31)),
      times(exact(3, 10), common === 0 ? exact(0) : exact(100 * identical, common)),
    ),
  );

const specDifference = (a, b, patterns) =>
  patterns.reduce(
    (sum, { id }) => sum + Math.abs(specPatternScore(a, id) - specPatternScore(b, id)),
    0,
  );

const anyAnswerTo = (question) =>
  question.type === 'scale'
    ? fc.integer({ min: 1, max: 5 }).map((scale) => ({ question, scale }))
    : fc.constantFrom(...question.options).map(({ id }) => ({ question, optionId: id }));

const anyAnswers = (minLength) =>
  fc
    .shuffledSubarray(bank.questions, { minLength })
    .chain((questions) => fc.tuple(...questions.map(anyAnswerTo)));

function profileOf(answers) {
  const codes = new Uint8Array(bank.questions.length);
  for (const answer of answers) {
    codes[bank.slotOf.get(answer.question.id)] = codeOf(answer.question, answer);
  }
  return scoreAnswers(bank, codes);
}

describe('pattern scores', () => {
  test('equal the exact fraction, rounded', () => {
    fc.assert(
      fc.property(anyAnswers(0), (answers) => {
        const { scores, answerCount } = profileOf(answers);
        expect(scores).toEqual(PATTERN_IDS.map((id) => specPatternScore(answers, id)));
        expect(answerCount).toBe(answers.length);
      }),
    );
  });

  test('and their ranking are the same in any answer order', () => {
    fc.assert(
      fc.property(anyAnswers(0), (answers) => {
        expect(profileOf(answers.toReversed())).toEqual(profileOf(answers));
      }),
    );
  });

  test('name the top pattern as the archetype from 20 answers on', () => {
    fc.assert(
      fc.property(anyAnswers(20), (answers) => {
        const profile = profileOf(answers);
        const top = PATTERN_IDS.indexOf(archetypeOf(profile));
        expect(profile.scores[top]).toBe(Math.max(...profile.scores));
        expect(archetypeOf(profileOf(answers.slice(0, 19)))).toBeNull();
      }),
    );
  });

  test('survive packing, with the answers', () => {
    fc.assert(
      fc.property(anyAnswers(0), (answers) => {
        const profile = profileOf(answers);
        const { scores, ranking, codes } = unpackProfile({ packedProfile: packProfile(profile) });
        expect([[...scores], [...ranking]]).toEqual([profile.scores, profile.ranking]);
        for (const { question, ...value } of answers) {
          expect(valueOf(question, codes[bank.slotOf.get(question.id)])).toMatchObject(value);
        }
      }),
    );
  });

  test.each([
    { sum: 0, touches: 0, score: 50 },
    { sum: 2, touches: 1, score: 100 },
    { sum: -2, touches: 1, score: 0 },
    { sum: 1, touches: 2, score: 63 },
    { sum: -1, touches: 2, score: 38 },
    { sum: 1, touches: 3, score: 58 },
    { sum: 4, touches: 1, score: 100 },
    { sum: -4, touches: 1, score: 0 },
  ])('a sum of $sum over $touches touches is $score', ({ sum, touches, score }) => {
    expect(patternScore(sum, touches)).toBe(score);
  });
});

describe('compatibility', () => {
  test('equals the exact fraction for any three numbers', () => {
    fc.assert(
      fc.property(fc.nat(3100), fc.nat(155), fc.nat(155), (difference, one, other) => {
        const numbers = [difference, Math.max(one, other), Math.min(one, other)];
        expect(compatibilityFrom(...numbers)).toBe(specCompatibility(...numbers));
      }),
      { numRuns: 5000 },
    );
  });

  test('of two members is exact, symmetric and in range', () => {
    fc.assert(
      fc.property(anyAnswers(20), anyAnswers(20), (a, b) => {
        const pairs = a.flatMap((mine) =>
          b.filter(({ question }) => question === mine.question).map((theirs) => [mine, theirs]),
        );
        const identical = pairs.filter(
          ([x, y]) => x.optionId === y.optionId && x.scale === y.scale,
        );
        const score = compatibilityOf(profileOf(a), profileOf(b));
        expect(score).toBe(
          specCompatibility(specDifference(a, b, PATTERNS), pairs.length, identical.length),
        );
        expect(compatibilityOf(profileOf(b), profileOf(a))).toBe(score);
        expect(score).toBeGreaterThanOrEqual(0);
        expect(score).toBeLessThanOrEqual(100);
      }),
    );
  });

  test('by area is exact and symmetric', () => {
    fc.assert(
      fc.property(anyAnswers(20), anyAnswers(20), fc.constantFrom(...AREAS), (a, b, area) => {
        const patterns = PATTERNS.filter((pattern) => pattern.area === area);
        const breakdown = breakdownOf(profileOf(a), profileOf(b));
        expect(breakdown[area]).toBe(
          roundHalfUp(specLikeness(specDifference(a, b, patterns), patterns.length)),
        );
        expect(breakdownOf(profileOf(b), profileOf(a))).toEqual(breakdown);
      }),
    );
  });

  test('is 100 for identical answers, and missing while either has under 20', () => {
    fc.assert(
      fc.property(anyAnswers(20), (answers) => {
        const [formed, forming] = [answers, answers.slice(0, 19)].map(profileOf);
        expect(compatibilityOf(formed, formed)).toBe(100);
        expect(compatibilityOf(formed, forming)).toBeNull();
        expect(breakdownOf(forming, formed)).toBeNull();
      }),
    );
  });

  test.each([
    { difference: 0, common: 20, identical: 20, score: 100 },
    { difference: 3100, common: 20, identical: 0, score: 0 },
    { difference: 0, common: 0, identical: 0, score: 70 },
    // 0.7 × 85 is 59.5, which floats round down.
    { difference: 465, common: 20, identical: 0, score: 60 },
    { difference: 466, common: 20, identical: 0, score: 59 },
    { difference: 620, common: 24, identical: 9, score: 67 },
  ])(
    'is $score for a difference of $difference and $identical of $common identical',
    ({ difference, common, identical, score }) => {
      expect(compatibilityFrom(difference, common, identical)).toBe(score);
    },
  );
});
