import { crc32 } from 'node:zlib';
import { ID_LENGTH } from '#core/limits.js';
import { withRoom } from './withRoom.js';

export const NOBODY = -1;

/** A positive 31-bit number that is the same on every server. */
export const hashOfId = (id) => crc32(id) >>> 1;

/**
 * Numbers members from 0, for the life of the process. A Map of id strings would take 100 bytes a
 * member, and give the garbage collector a million objects to walk.
 */
export class MemberNumbers {
  #count = 0;
  #ids = Buffer.alloc(0);
  #hashes = new Int32Array(0);
  /** A hash table with linear probing, at most half full. */
  #table = new Int32Array(16).fill(NOBODY);

  idOf(number) {
    return this.#ids.toString('latin1', number * ID_LENGTH, (number + 1) * ID_LENGTH);
  }

  hashOf(number) {
    return this.#hashes[number];
  }

  find(id) {
    const hash = hashOfId(id);
    const mask = this.#table.length - 1;
    for (let slot = hash & mask; ; slot = (slot + 1) & mask) {
      const number = this.#table[slot];
      if (number === NOBODY) return NOBODY;
      if (this.#hashes[number] === hash && this.idOf(number) === id) return number;
    }
  }

  findOrAdd(id) {
    const known = this.find(id);
    if (known !== NOBODY) return known;
    const number = this.#count++;
    this.#makeRoom();
    this.#ids.write(id, number * ID_LENGTH, ID_LENGTH, 'latin1');
    this.#hashes[number] = hashOfId(id);
    this.#enter(number);
    return number;
  }

  #enter(number) {
    const mask = this.#table.length - 1;
    let slot = this.#hashes[number] & mask;
    while (this.#table[slot] !== NOBODY) slot = (slot + 1) & mask;
    this.#table[slot] = number;
  }

  #makeRoom() {
    if (this.#count > this.#hashes.length) {
      this.#hashes = withRoom(this.#hashes, this.#count);
      this.#ids = Buffer.concat([this.#ids], this.#hashes.length * ID_LENGTH);
    }
    if (2 * this.#count > this.#table.length) {
      this.#table = new Int32Array(2 * this.#table.length).fill(NOBODY);
      for (let number = 0; number < this.#count - 1; number++) this.#enter(number);
    }
  }
}
