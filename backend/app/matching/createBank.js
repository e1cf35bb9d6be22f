import { createHash } from 'node:crypto';
import { PATTERN_IDS, PATTERNS, SCALE_VALUES } from '#core/patterns.js';
import { effectOf } from './scoring.js';

const codesOf = (question) =>
  question.type === 'scale' ? SCALE_VALUES : question.options.map((_, index) => index + 1);

/**
 * Prepares a bank for scoring.
 * - `relations`: `{ [patternId]: { related: [patternId], opposed: [patternId] } }`
 * - `questions`: `[{ id, area, type, options: [{ id, weights }] }]`, the shared first 20 leading.
 *   A retired question has `active: false`.
 */
export function createBank({ relations, questions }) {
  return {
    patterns: PATTERNS.map((pattern) => ({ ...pattern, ...relations[pattern.id] })),
    questions: questions.map((question) => ({ active: true, ...question })),
    slotOf: new Map(questions.map(({ id }, slot) => [id, slot])),
    /** By slot, then code - 1. */
    effects: questions.map((question) => codesOf(question).map((code) => effectOf(question, code))),
    relatedIndexes: PATTERN_IDS.map((id) =>
      relations[id].related.map((other) => PATTERN_IDS.indexOf(other)),
    ),
    /** Differs whenever stored profiles would score or pack differently. */
    fingerprint: createHash('sha256')
      .update(JSON.stringify([PATTERN_IDS, relations, questions]))
      .digest('hex'),
  };
}
