import { PATTERNS } from '#core/patterns.js';
import { BLOCK_ROWS } from './bitColumns.js';
import { fixedWords } from './fixedWords.js';

/*
 * A member's pattern scores as a row of words, a byte a score, so that one subtraction compares
 * four of them. A row is padded with zeros to whole runs of four words.
 */
const RUN = 4;
const WIDTH = RUN * Math.ceil(PATTERNS.length / (4 * RUN));
export const SCORES_WIDTH = WIDTH;

const TOP_BITS = 0x80808080 | 0;
const EVEN_BYTES = 0x00ff00ff;

/** Adds the scores to a row that has none. */
export function writeScores(scores, words, row) {
  for (let pattern = 0; pattern < scores.length; pattern++) {
    words[row * WIDTH + (pattern >> 2)] |= scores[pattern] << (8 * (pattern % 4));
  }
}

/** The viewer's row has the top bit of each score set, for a subtraction to borrow from. */
export function viewerScores(scores) {
  const words = new Int32Array(WIDTH).fill(TOP_BITS);
  writeScores(scores, words, 0);
  return words;
}

/** |a - b| in each of four bytes: where the top bit was borrowed, the byte is negated. */
const byteDifferences = (a, b) => {
  const signed = (a - b) ^ TOP_BITS;
  const borrowed = (signed & TOP_BITS) >>> 7;
  return ((signed ^ ((borrowed << 8) - borrowed)) + borrowed) | 0;
};

/** Sums the eight bytes of two words into two halves. Two scores still fit one byte. */
const addBytes = (a, b) => {
  const bytes = (a + b) | 0;
  return (bytes & EVEN_BYTES) + ((bytes >>> 8) & EVEN_BYTES);
};

const lanes = fixedWords(BLOCK_ROWS);
const allowances = fixedWords(BLOCK_ROWS);

/** The members still in the running, each with how much more their scores may differ. */
export const running = { lanes, allowances };

function spendRun(own, words, firstRow, count, run) {
  const a = own[run];
  const b = own[run + 1];
  const c = own[run + 2];
  const d = own[run + 3];
  let kept = 0;
  for (let i = 0; i < count; i++) {
    const lane = lanes[i];
    const at = (Math.imul((firstRow + lane) | 0, WIDTH) + run) | 0;
    const halves =
      addBytes(byteDifferences(a, words[at]), byteDifferences(b, words[at | 1])) +
      addBytes(byteDifferences(c, words[at | 2]), byteDifferences(d, words[at | 3]));
    const allowance = (allowances[i] - (halves & 0xffff) - (halves >>> 16)) | 0;
    lanes[kept] = lane;
    allowances[kept] = allowance;
    kept = (kept + (~allowance >>> 31)) | 0;
  }
  return kept;
}

/** Takes each member's difference from their allowance, and drops those who overspend. */
export function spendAllowances(own, words, firstRow, count) {
  for (let run = 0; run < WIDTH; run += RUN) count = spendRun(own, words, firstRow, count, run);
  return count;
}
