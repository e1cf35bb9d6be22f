import { AREAS, PATTERNS } from '#core/patterns.js';
import { isFormed } from './scoring.js';

const MAX_DIFFERENCE = 100 * PATTERNS.length;

const roundedRatio = (numerator, denominator) =>
  Math.floor((2 * numerator + denominator) / (2 * denominator));

/**
 * 70% likeness of patterns and 30% identical answers, in whole numbers: floats round
 * 0.7 × 85 to 59, on the wrong side of the feed's 60.
 */
export function compatibilityFrom(difference, common, identical) {
  const questions = Math.max(common, 1);
  return roundedRatio(
    7 * questions * (MAX_DIFFERENCE - difference) + 3 * MAX_DIFFERENCE * identical,
    10 * PATTERNS.length * questions,
  );
}

/** The compatibility of two profiles, or null while either is still forming. */
export function compatibilityOf(a, b) {
  if (!isFormed(a) || !isFormed(b)) return null;
  let difference = 0;
  for (let pattern = 0; pattern < PATTERNS.length; pattern++) {
    difference += Math.abs(a.scores[pattern] - b.scores[pattern]);
  }
  let common = 0;
  let identical = 0;
  for (let slot = 0; slot < a.codes.length; slot++) {
    if (!a.codes[slot] || !b.codes[slot]) continue;
    common += 1;
    if (a.codes[slot] === b.codes[slot]) identical += 1;
  }
  return compatibilityFrom(difference, common, identical);
}

/** Likeness by area, from scores alone: identical answers counted by area would give answers away. */
export function breakdownOf(a, b) {
  if (!isFormed(a) || !isFormed(b)) return null;
  const likenessIn = (area) => {
    const likenesses = PATTERNS.flatMap((pattern, index) =>
      pattern.area === area ? [100 - Math.abs(a.scores[index] - b.scores[index])] : [],
    );
    return roundedRatio(
      likenesses.reduce((sum, likeness) => sum + likeness),
      likenesses.length,
    );
  };
  return Object.fromEntries(AREAS.map((area) => [area, likenessIn(area)]));
}
