import { PATTERNS } from '#core/patterns.js';
import { compatibilityFrom } from '../compatibility.js';

/*
 * A profile as 32-bit words, so that one operation compares four scores or 32 answers:
 *
 *   scores    a byte a pattern, four to a word, padded with zeros to a whole pair of words
 *   later     how many questions are answered beyond the first group
 *   answers   questions in groups of 32, three words a group: bit q of each word holds one of the
 *             three bits of question q's code, so an unanswered question is 0 in all three
 *
 * `| 0` tells the engine that a sum fits 32 bits, which spares it a check for overflow.
 */
const SCORE_WORDS = 2 * Math.ceil(PATTERNS.length / 8);
const LATER = SCORE_WORDS;
const ANSWERS = LATER + 1;
const GROUP_SIZE = 32;
const GROUP_WORDS = 3;

/** The result for a pair that cannot reach the score asked for. */
export const TOO_LOW = -1;

export const profileWidth = (questionCount) =>
  ANSWERS + GROUP_WORDS * Math.ceil(questionCount / GROUP_SIZE);

/** Writes `{ scores, codes }` over `words`. */
export function writeProfile({ scores, codes }, words) {
  words.fill(0);
  for (let pattern = 0; pattern < scores.length; pattern++) {
    words[pattern >> 2] |= scores[pattern] << (8 * (pattern % 4));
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

const TOP_BITS = 0x80808080 | 0;
const EVEN_BYTES = 0x00ff00ff;

/** |a - b| in each of four bytes. Scores are under 128, so no byte borrows from its neighbour. */
function byteDifferences(a, b) {
  const raised = ((a | TOP_BITS) - b) | 0;
  const isNegative = (~raised & TOP_BITS) >>> 7;
  return ((raised ^ TOP_BITS ^ Math.imul(isNegative, 0xff)) + isNegative) | 0;
}

function scoreDifference(own, words, at) {
  let halves = 0;
  for (let word = 0; word < SCORE_WORDS; word += 2) {
    const bytes =
      (byteDifferences(own[word], words[(at + word) | 0]) +
        byteDifferences(own[word + 1], words[(at + word + 1) | 0])) |
      0;
    halves = (halves + (bytes & EVEN_BYTES) + ((bytes >>> 8) & EVEN_BYTES)) | 0;
  }
  return (halves & 0xffff) + (halves >>> 16);
}

const BIT_COUNTS = new Uint8Array(2 ** 16);
for (let bits = 1; bits < BIT_COUNTS.length; bits++) {
  BIT_COUNTS[bits] = BIT_COUNTS[bits >> 1] + (bits & 1);
}

const countBits = (word) => BIT_COUNTS[word & 0xffff] + BIT_COUNTS[word >>> 16];

/**
 * The compatibility of the profile `own` with the one that starts at `words[at]`, or TOO_LOW as
 * soon as it is sure to be under `least`.
 */
export function compatibilityAt(own, words, at, least) {
  const difference = scoreDifference(own, words, at);
  let common = 0;
  let identical = 0;
  for (let group = ANSWERS; group < own.length; group += GROUP_WORDS) {
    const a0 = own[group];
    const a1 = own[group + 1];
    const a2 = own[group + 2];
    const b0 = words[(at + group) | 0];
    const b1 = words[(at + group + 1) | 0];
    const b2 = words[(at + group + 2) | 0];
    const bothAnswered = (a0 | a1 | a2) & (b0 | b1 | b2);
    const unlike = (a0 ^ b0) | (a1 ^ b1) | (a2 ^ b2);
    common = (common + countBits(bothAnswered)) | 0;
    identical = (identical + countBits(bothAnswered & ~unlike)) | 0;

    if (group === ANSWERS) {
      // At best, every later answer of whoever has fewer is shared and identical.
      const later = Math.min(own[LATER], words[(at + LATER) | 0]);
      if (compatibilityFrom(difference, common + later, identical + later) < least) return TOO_LOW;
    }
  }
  const compatibility = compatibilityFrom(difference, common, identical);
  return compatibility < least ? TOO_LOW : compatibility;
}
