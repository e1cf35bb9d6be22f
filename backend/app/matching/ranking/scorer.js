import { PATTERNS } from '#core/patterns.js';
import { compatibilityFrom } from '../compatibility.js';
import { BLOCK_ROWS, topLane } from './bitColumns.js';
import { answeredColumn, choseColumn } from './columns.js';
import { chooseColumns, countColumns, countIn } from './countColumns.js';

/*
 * The hot loop, with countColumns.js. Two habits make it fast: `| 0` and Math.imul tell the engine
 * that a result fits 32 bits, and the viewer's side sits in arrays fixed to the module, whose
 * address and length the engine compiles in. Scoring never waits, so viewers take turns with them.
 */

/** A row of scores is eight words of four pattern scores, one byte being spare, then their total. */
const TOTAL = 8;
const WIDTH = TOTAL + 1;
export const SCORES_WIDTH = WIDTH;

/** Adds the scores to a row that has none. */
export function writeScores(scores, words, row) {
  for (let pattern = 0; pattern < scores.length; pattern++) {
    words[row * WIDTH + (pattern >> 2)] |= scores[pattern] << (8 * (pattern % 4));
    words[row * WIDTH + TOTAL] += scores[pattern];
  }
}

const TOP_BITS = 0x80808080 | 0;
const EVEN_BYTES = 0x00ff00ff;

/** max(a - b, 0) in each of four bytes. `a` has its top bits set, for each byte to borrow from. */
const excesses = (a, b) => {
  const remainders = (a - b) | 0;
  const unborrowed = remainders & TOP_BITS;
  return remainders & (unborrowed - (unborrowed >>> 7));
};

const inHalves = (bytes) => (bytes & EVEN_BYTES) + ((bytes >>> 8) & EVEN_BYTES);

/** The two lists of columns: the questions that the viewer answered, and the answers given. */
const COMMON = 0;
const IDENTICAL = 1;

/**
 * For a score to reach and a count of common and identical answers, the smallest difference above
 * 0 that falls short, or 0 until it is first needed. Looking it up is cheaper than dividing.
 */
const CEILINGS = new Int16Array(101 << 16);

const ceilingKey = (least, lane) =>
  (least << 16) | (countIn(COMMON, lane) << 8) | countIn(IDENTICAL, lane);

function findCeiling(least, common, identical) {
  let low = 1;
  let high = 100 * PATTERNS.length + 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compatibilityFrom(middle, common, identical) < least) high = middle;
    else low = middle + 1;
  }
  return low;
}

const own = new Int32Array(WIDTH);
const differences = new Int32Array(BLOCK_ROWS);

/** Finds each lane's summed difference in scores, and drops those known to fall short of `least`. */
function hopefulLanes(words, firstRow, lanes, least) {
  let hopeful = 0;
  for (let left = lanes | 0; left !== 0; left &= (left - 1) | 0) {
    const lane = (31 - Math.clz32(left & (-left | 0))) & 31;
    const at = Math.imul((firstRow + lane) | 0, WIDTH);
    const a = excesses(own[0], words[at]) + excesses(own[1], words[(at + 1) | 0]);
    const b = excesses(own[2], words[(at + 2) | 0]) + excesses(own[3], words[(at + 3) | 0]);
    const c = excesses(own[4], words[(at + 4) | 0]) + excesses(own[5], words[(at + 5) | 0]);
    const d = excesses(own[6], words[(at + 6) | 0]) + excesses(own[7], words[(at + 7) | 0]);
    const halves = inHalves(a | 0) + inHalves(b | 0) + inHalves(c | 0) + inHalves(d | 0);
    const ownExcess = (halves & 0xffff) + (halves >>> 16);
    // The member's excess over the viewer follows from the viewer's and the two totals.
    const difference = (2 * ownExcess - own[TOTAL] + words[(at + TOTAL) | 0]) | 0;
    const ceiling = CEILINGS[ceilingKey(least, lane)];
    if (difference >= ceiling && ceiling !== 0) continue;
    differences[lane] = difference;
    hopeful |= 1 << lane;
  }
  return hopeful;
}

/** Scores one viewer's profile against blocks of members. */
export class Scorer {
  /** By lane, for the lanes that `scoreBlock` last returned. */
  scores = new Int32Array(BLOCK_ROWS);
  #own = new Int32Array(WIDTH).fill(TOP_BITS, 0, TOTAL);
  #answered = [];
  #chosen = [];
  #bucket = null;

  constructor({ scores, codes }) {
    writeScores(scores, this.#own, 0);
    codes.forEach((code, slot) => {
      if (code === 0) return;
      this.#answered.push(answeredColumn(slot));
      this.#chosen.push(choseColumn(slot, code));
    });
  }

  /** Comes before `scoreBlock`, with no wait between the two. */
  enter(bucket) {
    this.#bucket = bucket;
    own.set(this.#own);
    chooseColumns(COMMON, this.#answered, bucket.bits.stride);
    chooseColumns(IDENTICAL, this.#chosen, bucket.bits.stride);
  }

  /** Those among the `lanes` of a block who score `least` or more. */
  scoreBlock(block, lanes, least) {
    const { bits, scores } = this.#bucket;
    countColumns(COMMON, this.#answered.length, bits.words, block);
    countColumns(IDENTICAL, this.#chosen.length, bits.words, block);
    const hopeful = hopefulLanes(scores, block * BLOCK_ROWS, lanes, least);
    let kept = 0;
    for (let left = hopeful; left !== 0; left ^= 1 << topLane(left)) {
      const lane = topLane(left);
      const common = countIn(COMMON, lane);
      const identical = countIn(IDENTICAL, lane);
      CEILINGS[ceilingKey(least, lane)] ||= findCeiling(least, common, identical);
      this.scores[lane] = compatibilityFrom(differences[lane], common, identical);
      if (this.scores[lane] >= least) kept |= 1 << lane;
    }
    return kept;
  }
}
