import { roomFor } from './withRoom.js';

/** A block is the rows that share a word, and a lane is a row's bit in it. */
export const BLOCK_ROWS = 32;
export const blockOf = (row) => row >> 5;
export const laneOf = (row) => row & 31;

/** A table of bits, stored column after column. `stride` is the words that each column has. */
export class BitColumns {
  stride = 0;
  words = new Int32Array(0);
  #columnCount;

  constructor(columnCount) {
    this.#columnCount = columnCount;
  }

  makeRoomFor(row) {
    if (blockOf(row) < this.stride) return;
    const { stride, words } = this;
    this.stride = roomFor(blockOf(row) + 1);
    this.words = new Int32Array(this.#columnCount * this.stride);
    for (let column = 0; column < this.#columnCount; column++) {
      for (let block = 0; block < stride; block++) {
        this.words[column * this.stride + block] = words[column * stride + block];
      }
    }
  }

  set(column, row) {
    this.words[column * this.stride + blockOf(row)] |= 1 << laneOf(row);
  }

  /** Writes row `from` over row `to`, and then clears row `from`. */
  moveRow(from, to) {
    const { stride, words } = this;
    for (let start = 0; start < words.length; start += stride) {
      const bit = (words[start + blockOf(from)] >>> laneOf(from)) & 1;
      words[start + blockOf(to)] &= ~(1 << laneOf(to));
      words[start + blockOf(to)] |= bit << laneOf(to);
      words[start + blockOf(from)] &= ~(1 << laneOf(from));
    }
  }

  /** Those among the `lanes` of a block that are set in any of `columns`. */
  inAnyOf(columns, block, lanes) {
    const { stride, words } = this;
    let unseen = lanes;
    for (let i = 0; i < columns.length && unseen !== 0; i++) {
      unseen &= ~words[(Math.imul(columns[i], stride) + block) | 0];
    }
    return lanes ^ unseen;
  }
}
