import { EMPTY_COLUMN } from './columns.js';
import { fixedWords } from './fixedWords.js';

/*
 * Counts, for the 32 members of a block at once, in how many of some columns their bit is set.
 * The counts are kept as binary digits, a word for each: bit i of `twos` is the second digit of
 * member i's count. Adding columns is then long addition, done with bitwise operations.
 */

/** A count must fit a byte. */
export const MOST_COLUMNS = 255;
const AT_A_TIME = 8;

/** Two lists can be counted, each with its own half of `starts` and of `counts`. */
const LIST_LENGTH = 256;
const starts = fixedWords(2 * LIST_LENGTH);
/** For each list eight words, of a byte a lane: word j has lanes j, j + 8, j + 16 and j + 24. */
const counts = fixedWords(2 * 8);

/** Sets the columns of list 0 or 1, in a table whose columns are `stride` words long. */
export function chooseColumns(list, columns, stride) {
  const from = list * LIST_LENGTH;
  const end = Math.min(LIST_LENGTH, columns.length + AT_A_TIME);
  for (let i = 0; i < end; i++) {
    starts[from + i] = (i < columns.length ? columns[i] : EMPTY_COLUMN) * stride;
  }
}

/** Of three digits, the sum is `a ^ b ^ c` and this is the carry. */
const carryOf = (a, b, c) => (a & b) | ((a ^ b) & c);

/** Every fourth lane's digits from four words, side by side. */
const nibbles = (a, b, c, d, shift) =>
  ((a >>> shift) & 0x11111111) |
  (((b >>> shift) & 0x11111111) << 1) |
  (((c >>> shift) & 0x11111111) << 2) |
  (((d >>> shift) & 0x11111111) << 3);

/** Counts the first `length` columns of a list, for `countIn` to read. */
export function countColumns(list, length, words, block) {
  let ones = 0;
  let twos = 0;
  let fours = 0;
  let eights = 0;
  let sixteens = 0;
  let thirtyTwos = 0;
  let sixtyFours = 0;
  let highest = 0;
  const from = list * LIST_LENGTH;
  const end = from + length;
  for (let i = from; i < end; i += AT_A_TIME) {
    const a = words[(starts[i] + block) | 0];
    const b = words[(starts[i | 1] + block) | 0];
    const twosA = carryOf(ones, a, b);
    ones = ones ^ a ^ b;
    const c = words[(starts[i | 2] + block) | 0];
    const d = words[(starts[i | 3] + block) | 0];
    const twosB = carryOf(ones, c, d);
    ones = ones ^ c ^ d;
    const foursA = carryOf(twos, twosA, twosB);
    twos = twos ^ twosA ^ twosB;

    const e = words[(starts[i | 4] + block) | 0];
    const f = words[(starts[i | 5] + block) | 0];
    const twosC = carryOf(ones, e, f);
    ones = ones ^ e ^ f;
    const g = words[(starts[i | 6] + block) | 0];
    const h = words[(starts[i | 7] + block) | 0];
    const twosD = carryOf(ones, g, h);
    ones = ones ^ g ^ h;
    const foursB = carryOf(twos, twosC, twosD);
    twos = twos ^ twosC ^ twosD;

    const carry8 = carryOf(fours, foursA, foursB);
    const carry16 = carry8 & eights;
    const carry32 = carry16 & sixteens;
    const carry64 = carry32 & thirtyTwos;
    highest ^= carry64 & sixtyFours;
    sixtyFours ^= carry64;
    thirtyTwos ^= carry32;
    sixteens ^= carry16;
    eights ^= carry8;
    fours = fours ^ foursA ^ foursB;
  }
  for (let j = 0; j < 4; j++) {
    const low = nibbles(ones, twos, fours, eights, j);
    const high = nibbles(sixteens, thirtyTwos, sixtyFours, highest, j);
    counts[(list << 3) | j] = (low & 0x0f0f0f0f) | ((high & 0x0f0f0f0f) << 4);
    counts[(list << 3) | j | 4] = ((low >>> 4) & 0x0f0f0f0f) | (high & 0xf0f0f0f0);
  }
}

export const countIn = (list, lane) => (counts[(list << 3) | (lane & 7)] >>> (lane & 24)) & 0xff;
