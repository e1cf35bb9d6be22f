import { PATTERNS } from '#core/patterns.js';

/*
 * A profile as 32-bit words, so that one operation compares four scores or 32 answers:
 *
 *   scores    a byte a pattern, four to a word, padded with zeros to whole runs of four words
 *   total     the sum of the scores
 *   later     how many questions are answered beyond the first group
 *   answers   questions in groups of 32, three words a group: bit q of each word holds one of the
 *             three bits of question q's code, so an unanswered question is 0 in all three
 */
export const RUN_WORDS = 4;
export const SCORE_WORDS = RUN_WORDS * Math.ceil(PATTERNS.length / (4 * RUN_WORDS));
export const TOTAL = SCORE_WORDS;
export const LATER = TOTAL + 1;
export const ANSWERS = LATER + 1;
export const GROUP_WORDS = 3;
const GROUP_SIZE = 32;

export const profileWidth = (questionCount) =>
  ANSWERS + GROUP_WORDS * Math.ceil(questionCount / GROUP_SIZE);

/** Writes `{ scores, codes }` into `words`, which must be all zeros. */
export function writeProfile({ scores, codes }, words) {
  for (let pattern = 0; pattern < scores.length; pattern++) {
    words[pattern >> 2] |= scores[pattern] << (8 * (pattern % 4));
    words[TOTAL] += scores[pattern];
  }
  for (let slot = 0; slot < codes.length; slot++) {
    if (codes[slot] === 0) continue;
    const group = ANSWERS + GROUP_WORDS * Math.floor(slot / GROUP_SIZE);
    for (let bit = 0; bit < GROUP_WORDS; bit++) {
      words[group + bit] |= ((codes[slot] >> bit) & 1) << (slot % GROUP_SIZE);
    }
    if (slot >= GROUP_SIZE) words[LATER] += 1;
  }
  return words;
}
