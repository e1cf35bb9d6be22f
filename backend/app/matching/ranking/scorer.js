import { PATTERNS } from '#core/patterns.js';
import { compatibilityFrom } from '../compatibility.js';
import { BLOCK_ROWS } from './bitColumns.js';
import { answeredColumn, choseColumn } from './columns.js';
import * as counting from './countColumns.js';
import { fixedWords } from './fixedWords.js';
import { running, spendAllowances, viewerScores } from './patternScores.js';

/*
 * The hot loops are here, in countColumns.js and in patternScores.js. Three habits make them fast:
 * - Several short loops beat one long one, because the processor overlaps their rounds.
 * - `| 0` and Math.imul tell the engine that a result fits 32 bits, which spares it a check.
 * - Working arrays are fixed to the module. Scoring never waits, so viewers can take turns.
 *
 * For a block, the counts of common and identical answers come first. They say how far a member's
 * pattern scores may differ from the viewer's, and most members overspend that halfway through.
 */

// The engine checks an imported name at every use, and a constant only once.
const { chooseColumns, countColumns, countIn } = counting;
const { lanes: runningLanes, allowances } = running;

/** The two lists of columns that are counted. */
const QUESTIONS = 0;
const ANSWERS = 1;

/** By lane, the common questions times 256 plus the identical answers. */
const tallies = fixedWords(BLOCK_ROWS);

const scoreOf = (difference, tally) => compatibilityFrom(difference, tally >> 8, tally & 0xff);

/**
 * For a score to reach and a tally, the smallest difference above 0 that falls short, or 0 until
 * it is first needed.
 */
const CEILINGS = new Int16Array(101 << 16);

function findCeiling(least, tally) {
  let low = 1;
  let high = 100 * PATTERNS.length + 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (scoreOf(middle, tally) < least) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Never below 0, so someone whose scores equal the viewer's is always scored in full. */
const allowanceFor = (least, tally) =>
  (CEILINGS[(least << 16) | tally] ||= findCeiling(least, tally)) - 1;

function grantAllowances({ answerCounts }, firstRow, lanes, least, countsUnanswered) {
  let count = 0;
  for (let left = lanes | 0; left !== 0; left &= (left - 1) | 0) {
    const lane = 31 - Math.clz32(left & (-left | 0));
    const counted = countIn(QUESTIONS, lane);
    const common = countsUnanswered ? answerCounts[firstRow + lane] - counted : counted;
    const tally = (common << 8) | countIn(ANSWERS, lane);
    tallies[lane] = tally;
    runningLanes[count] = lane;
    allowances[count++] = allowanceFor(least, tally);
  }
  return count;
}

/** Scores one viewer's profile against blocks of members. */
export class Scorer {
  /** Whom `scoreBlock` last kept. */
  rows = new Int32Array(BLOCK_ROWS);
  scores = new Int32Array(BLOCK_ROWS);
  #patternScores;
  #questions;
  #answers;
  /** When the viewer left fewer questions than they answered, those are counted and subtracted. */
  #countsUnanswered;
  #bucket = null;

  constructor({ scores, codes }, questionCount) {
    const answered = [];
    const unanswered = [];
    for (let slot = 0; slot < questionCount; slot++)
      (codes[slot] ? answered : unanswered).push(slot);
    this.#patternScores = viewerScores(scores);
    this.#countsUnanswered = unanswered.length < answered.length;
    this.#questions = (this.#countsUnanswered ? unanswered : answered).map(answeredColumn);
    this.#answers = answered.map((slot) => choseColumn(slot, codes[slot]));
  }

  /** Comes before `scoreBlock`, with no wait between the two. */
  enter(bucket) {
    this.#bucket = bucket;
    chooseColumns(QUESTIONS, this.#questions, bucket.bits.stride);
    chooseColumns(ANSWERS, this.#answers, bucket.bits.stride);
  }

  /** Keeps those among the `lanes` of a block who score `least` or more, and tells how many. */
  scoreBlock(block, lanes, least) {
    const bucket = this.#bucket;
    countColumns(QUESTIONS, this.#questions.length, bucket.bits.words, block);
    countColumns(ANSWERS, this.#answers.length, bucket.bits.words, block);
    const firstRow = block * BLOCK_ROWS;
    const granted = grantAllowances(bucket, firstRow, lanes, least, this.#countsUnanswered);
    const count = spendAllowances(this.#patternScores, bucket.scores, firstRow, granted);
    let kept = 0;
    for (let i = 0; i < count; i++) {
      const tally = tallies[runningLanes[i]];
      const score = scoreOf(allowanceFor(least, tally) - allowances[i], tally);
      if (score < least) continue;
      this.rows[kept] = firstRow + runningLanes[i];
      this.scores[kept++] = score;
    }
    return kept;
  }
}
