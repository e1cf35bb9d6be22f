import { unpackProfile } from '../packedProfile.js';
import { FACTS_WIDTH, writeFacts } from './fit.js';
import { writeProfile } from './profileWords.js';
import { withRoom } from './withRoom.js';

/** The members of one gender and birth year, with or without a score, in rows with no gaps. */
export class Bucket {
  size = 0;
  numbers = new Int32Array(0);
  facts = new Int32Array(0);
  profiles = new Int32Array(0);

  constructor({ gender, birthYear, isScored }, profileWidth) {
    this.gender = gender;
    this.birthYear = birthYear;
    this.isScored = isScored;
    this.profileWidth = isScored ? profileWidth : 0;
  }

  profileIn(row) {
    return this.profiles.subarray(row * this.profileWidth, (row + 1) * this.profileWidth);
  }

  /** Returns the member's row. */
  add(number, member) {
    const row = this.size++;
    this.numbers = withRoom(this.numbers, this.size);
    this.facts = withRoom(this.facts, this.size * FACTS_WIDTH);
    this.profiles = withRoom(this.profiles, this.size * this.profileWidth);
    this.numbers[row] = number;
    writeFacts(member, this.facts, row * FACTS_WIDTH);
    if (this.isScored) writeProfile(unpackProfile(member), this.profileIn(row));
    return row;
  }

  /** Fills the row with the last one, and returns the number of the member who moved. */
  remove(row) {
    const last = --this.size;
    const moved = this.numbers[last];
    const moveLast = (array, width) =>
      array
        .copyWithin(row * width, last * width, (last + 1) * width)
        .fill(0, last * width, (last + 1) * width);
    moveLast(this.numbers, 1);
    moveLast(this.facts, FACTS_WIDTH);
    moveLast(this.profiles, this.profileWidth);
    return moved;
  }
}
