import { unpackProfile } from '../packedProfile.js';
import { BitColumns, BLOCK_ROWS } from './bitColumns.js';
import { answeredColumn, choseColumn, columnCount } from './columns.js';
import { FACTS_WIDTH, writeFit } from './fit.js';
import { SCORES_WIDTH, writeScores } from './patternScores.js';
import { withRoom } from './withRoom.js';

/** The members of one gender and birth year, with or without a score, in rows with no gaps. */
export class Bucket {
  size = 0;
  numbers = new Int32Array(0);
  facts = new Int16Array(0);
  scores = new Int32Array(0);
  answerCounts = new Uint8Array(0);

  constructor({ genderBit, birthYear, isScored }, questionCount) {
    this.genderBit = genderBit;
    this.birthYear = birthYear;
    this.isScored = isScored;
    this.bits = new BitColumns(columnCount(isScored ? questionCount : 0));
  }

  get blockCount() {
    return Math.ceil(this.size / BLOCK_ROWS);
  }

  /** The lanes of a block that hold a member. */
  lanesOf(block) {
    return (-1 >>> Math.max(0, (block + 1) * BLOCK_ROWS - this.size)) | 0;
  }

  /** Returns the member's row. */
  add(number, member) {
    const row = this.size++;
    this.bits.makeRoomFor(row);
    this.numbers = withRoom(this.numbers, this.size);
    this.facts = withRoom(this.facts, this.size * FACTS_WIDTH);
    this.numbers[row] = number;
    writeFit(member, this, row);
    if (this.isScored) this.#writeProfile(unpackProfile(member), row);
    return row;
  }

  /** Fills the row with the last one, and returns the number of the member who moved. */
  remove(row) {
    const last = --this.size;
    const moved = this.numbers[last];
    const moveLast = (array, width) => {
      const range = [last * width, (last + 1) * width];
      array.copyWithin(row * width, ...range).fill(0, ...range);
    };
    moveLast(this.numbers, 1);
    moveLast(this.facts, FACTS_WIDTH);
    moveLast(this.scores, SCORES_WIDTH);
    moveLast(this.answerCounts, 1);
    this.bits.moveRow(last, row);
    return moved;
  }

  #writeProfile({ scores, codes, answerCount }, row) {
    this.answerCounts = withRoom(this.answerCounts, this.size);
    this.answerCounts[row] = answerCount;
    this.scores = withRoom(this.scores, this.size * SCORES_WIDTH);
    writeScores(scores, this.scores, row);
    for (let slot = 0; slot < codes.length; slot++) {
      if (codes[slot] === 0) continue;
      this.bits.set(answeredColumn(slot), row);
      this.bits.set(choseColumn(slot, codes[slot]), row);
    }
  }
}
