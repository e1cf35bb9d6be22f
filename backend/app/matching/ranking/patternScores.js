import { fixedWords } from './fixedWords.js';

/*
 * A member's pattern scores as a row of words, so that one subtraction compares four of them:
 * eight words of four scores, which leaves one byte spare, and then their total.
 */
const TOTAL = 8;
const WIDTH = TOTAL + 1;
export const SCORES_WIDTH = WIDTH;

const TOP_BITS = 0x80808080 | 0;
const EVEN_BYTES = 0x00ff00ff;

/** Adds the scores to a row that has none. */
export function writeScores(scores, words, row) {
  for (let pattern = 0; pattern < scores.length; pattern++) {
    words[row * WIDTH + (pattern >> 2)] |= scores[pattern] << (8 * (pattern % 4));
    words[row * WIDTH + TOTAL] += scores[pattern];
  }
}

/** The viewer's row has the top bit of each score set, for a subtraction to borrow from. */
export function viewerScores(scores) {
  const words = new Int32Array(WIDTH).fill(TOP_BITS, 0, TOTAL);
  writeScores(scores, words, 0);
  return words;
}

const own = fixedWords(WIDTH);

export const chooseScores = (words) => own.set(words);

/** max(a - b, 0) in each of four bytes. */
const excesses = (a, b) => {
  const remainders = (a - b) | 0;
  const unborrowed = remainders & TOP_BITS;
  return remainders & (unborrowed - (unborrowed >>> 7));
};

/** Sums the eight bytes of two words into two halves. Two scores still fit one byte. */
const addBytes = (a, b) => {
  const bytes = (a + b) | 0;
  return (bytes & EVEN_BYTES) + ((bytes >>> 8) & EVEN_BYTES);
};

/** Writes the summed difference from the chosen scores for the first `count` of `rows`. */
export function findDifferences(words, rows, count, differences) {
  for (let i = 0; i < count; i++) {
    const at = Math.imul(rows[i], WIDTH);
    const halves =
      addBytes(excesses(own[0], words[at]), excesses(own[1], words[(at + 1) | 0])) +
      addBytes(excesses(own[2], words[(at + 2) | 0]), excesses(own[3], words[(at + 3) | 0])) +
      addBytes(excesses(own[4], words[(at + 4) | 0]), excesses(own[5], words[(at + 5) | 0])) +
      addBytes(excesses(own[6], words[(at + 6) | 0]), excesses(own[7], words[(at + 7) | 0]));
    const ownExcess = (halves & 0xffff) + (halves >>> 16);
    // The member's excess over the viewer follows from the viewer's and the two totals.
    differences[i] = (ownExcess << 1) - own[TOTAL] + words[(at + TOTAL) | 0];
  }
}
