import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { PATTERN_IDS } from '#core/patterns.js';

/*
 * A member's answers are held as "codes": one byte for each question of the bank, in bank order.
 * 0 is unanswered; 1 to 5 is the chosen option's place, or the value on the scale.
 */

const SCALE_MIDDLE = 3;
const UNTOUCHED_SCORE = 50;

/** The code of `{ optionId }` or `{ scale }`, or 0 when it does not answer this question. */
export function codeOf(question, { optionId, scale }) {
  if (question.type === 'scale') return scale ?? 0;
  return question.options.findIndex(({ id }) => id === optionId) + 1;
}

export const valueOf = (question, code) =>
  question.type === 'scale'
    ? { optionId: null, scale: code }
    : { optionId: question.options[code - 1].id, scale: null };

/** What one answer adds, as `[pattern index, weight]` for each pattern that it touches. */
export function effectOf(question, code) {
  const isScale = question.type === 'scale';
  const factor = isScale ? code - SCALE_MIDDLE : 1;
  return Object.entries(question.options[isScale ? 0 : code - 1].weights).map(([id, weight]) => [
    PATTERN_IDS.indexOf(id),
    weight * factor,
  ]);
}

export function tally(bank, codes) {
  const sums = PATTERN_IDS.map(() => 0);
  const touches = PATTERN_IDS.map(() => 0);
  let answerCount = 0;
  codes.forEach((code, slot) => {
    if (code === 0) return;
    answerCount += 1;
    for (const [pattern, weight] of bank.effects[slot][code - 1]) {
      sums[pattern] += weight;
      touches[pattern] += 1;
    }
  });
  return { sums, touches, answerCount };
}

/** 50 + 50 × sum ÷ (2 × touches) in whole numbers, halves rounding up. */
export function patternScore(sum, touches) {
  if (touches === 0) return UNTOUCHED_SCORE;
  return Math.min(100, Math.max(0, Math.floor((101 * touches + 50 * sum) / (2 * touches))));
}

function rankPatterns(bank, scores, sums) {
  const support = bank.relatedIndexes.map((related) =>
    related.reduce((total, pattern) => total + scores[pattern] - UNTOUCHED_SCORE, 0),
  );
  return [...scores.keys()].sort(
    (a, b) =>
      scores[b] - scores[a] ||
      sums[b] - sums[a] ||
      support[b] - support[a] ||
      (PATTERN_IDS[a] < PATTERN_IDS[b] ? -1 : 1),
  );
}

/** A profile: `scores` by pattern index, `ranking` as pattern indexes from the highest, and `codes`. */
export function scoreAnswers(bank, codes) {
  const { sums, touches, answerCount } = tally(bank, codes);
  const scores = sums.map((sum, pattern) => patternScore(sum, touches[pattern]));
  return { scores, ranking: rankPatterns(bank, scores, sums), codes, answerCount };
}

export const isFormed = ({ answerCount }) => answerCount >= ANSWERS_FOR_ARCHETYPE;

export const archetypeOf = (profile) =>
  isFormed(profile) ? PATTERN_IDS[profile.ranking[0]] : null;
