import { compatibilityFrom } from '../compatibility.js';
import { ANSWERS, GROUP_WORDS, LATER, RUN_WORDS, SCORE_WORDS, TOTAL } from './profileWords.js';

/*
 * The hot loops. Each makes one short pass over a batch of rows, with the viewer's side held in
 * local variables; one long loop that did it all for each row ran at less than half the speed.
 * `| 0` and Math.imul tell the engine that a result fits 32 bits, which spares it a check.
 */
export const BATCH_SIZE = 256;

/** The batch, an entry a member. Scoring never waits, so all callers can share one. */
const rows = new Int32Array(BATCH_SIZE);
const scores = new Int32Array(BATCH_SIZE);
const excesses = new Int32Array(BATCH_SIZE);
const differences = new Int32Array(BATCH_SIZE);
const commons = new Int32Array(BATCH_SIZE);
const identicals = new Int32Array(BATCH_SIZE);

export const batch = { rows, scores };

const TOP_BITS = 0x80808080 | 0;
const EVEN_BYTES = 0x00ff00ff;

/** max(a - b, 0) in each of four bytes. `a` has its top bits set, for each byte to borrow from. */
function byteExcesses(a, b) {
  const remainders = (a - b) | 0;
  const unborrowed = remainders & TOP_BITS;
  return remainders & (unborrowed - (unborrowed >>> 7));
}

const addBytePairs = (bytes) => ((bytes & EVEN_BYTES) + ((bytes >>> 8) & EVEN_BYTES)) | 0;

/** Adds up by how much the viewer's scores exceed each member's, over one run of words. */
function addExcesses(own, profiles, count, run) {
  const width = own.length;
  const a0 = own[run] | TOP_BITS;
  const a1 = own[run + 1] | TOP_BITS;
  const a2 = own[run + 2] | TOP_BITS;
  const a3 = own[run + 3] | TOP_BITS;
  for (let i = 0; i < count; i++) {
    const at = (Math.imul(rows[i], width) + run) | 0;
    const first = byteExcesses(a0, profiles[at]) + byteExcesses(a1, profiles[(at + 1) | 0]);
    const second =
      byteExcesses(a2, profiles[(at + 2) | 0]) + byteExcesses(a3, profiles[(at + 3) | 0]);
    const halves = (addBytePairs(first | 0) + addBytePairs(second | 0)) | 0;
    excesses[i] += (halves & 0xffff) + (halves >>> 16);
  }
}

const BIT_COUNTS = new Uint8Array(2 ** 16);
for (let bits = 1; bits < BIT_COUNTS.length; bits++) {
  BIT_COUNTS[bits] = BIT_COUNTS[bits >> 1] + (bits & 1);
}

const countBits = (word) => BIT_COUNTS[word & 0xffff] + BIT_COUNTS[word >>> 16];

/** Counts the common questions and the identical answers in one group of questions. */
function addAnswers(own, profiles, count, group) {
  const width = own.length;
  const a0 = own[group];
  const a1 = own[group + 1];
  const a2 = own[group + 2];
  const answered = a0 | a1 | a2;
  if (answered === 0) return;
  for (let i = 0; i < count; i++) {
    const at = (Math.imul(rows[i], width) + group) | 0;
    const b0 = profiles[at];
    const b1 = profiles[(at + 1) | 0];
    const b2 = profiles[(at + 2) | 0];
    commons[i] += countBits(answered & (b0 | b1 | b2));
    identicals[i] += countBits(answered & ~((a0 ^ b0) | (a1 ^ b1) | (a2 ^ b2)));
  }
}

/** Keeps those who would reach `least` if every later answer they could share were identical. */
function keepHopefuls(own, profiles, count, least) {
  const width = own.length;
  const ownTotal = own[TOTAL];
  const ownLater = own[LATER];
  let kept = 0;
  for (let i = 0; i < count; i++) {
    const row = rows[i];
    const common = commons[i];
    const identical = identicals[i];
    const at = Math.imul(row, width);
    // Their excess over the viewer follows from the viewer's over them, and the two totals.
    const difference = (2 * excesses[i] - ownTotal + profiles[(at + TOTAL) | 0]) | 0;
    const later = Math.min(ownLater, profiles[(at + LATER) | 0]);
    const best = compatibilityFrom(difference, common + later, identical + later);
    rows[kept] = row;
    differences[kept] = difference;
    commons[kept] = common;
    identicals[kept] = identical;
    kept += (least - 1 - best) >>> 31;
  }
  return kept;
}

function keepScores(count, least) {
  let kept = 0;
  for (let i = 0; i < count; i++) {
    const score = compatibilityFrom(differences[i], commons[i], identicals[i]);
    if (score < least) continue;
    rows[kept] = rows[i];
    scores[kept++] = score;
  }
  return kept;
}

/**
 * Scores the profile `own` against the first `count` of `batch.rows` in `profiles`. Those that reach
 * `least` stay in `batch.rows`, beside `batch.scores`. Returns how many they are.
 */
export function scoreBatch(own, profiles, count, least) {
  excesses.fill(0, 0, count);
  commons.fill(0, 0, count);
  identicals.fill(0, 0, count);
  for (let run = 0; run < SCORE_WORDS; run += RUN_WORDS) addExcesses(own, profiles, count, run);
  addAnswers(own, profiles, count, ANSWERS);
  const hopefuls = keepHopefuls(own, profiles, count, least);
  for (let group = ANSWERS + GROUP_WORDS; group < own.length; group += GROUP_WORDS) {
    addAnswers(own, profiles, hopefuls, group);
  }
  return keepScores(hopefuls, least);
}
