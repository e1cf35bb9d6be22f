import { hashOfId } from './memberNumbers.js';

/** Stands for "no score" while ranking, and sorts after every score. */
export const NO_SCORE = -1;

const TIES = 2 ** 31;

/**
 * The best `limit` members so far that come after `after`. A member's merit is their score and then
 * their place among ties, in one number. Ties are shuffled by the two ids alone, so the order lasts,
 * and yet newcomers, who all lack a score, are not all shown the same people.
 */
export class Shortlist {
  /** A lower score can no longer get in. */
  leastScore = NO_SCORE;
  #leastMerit = -Infinity;
  #entries = [];
  #limit;
  #viewerHash;
  #after;
  #numbers;

  constructor({ viewerId, limit, after, numbers }) {
    this.#numbers = numbers;
    this.#limit = limit;
    this.#viewerHash = hashOfId(viewerId);
    this.#after = after
      ? { id: after.id, merit: this.meritOf(after.compatibility ?? NO_SCORE, hashOfId(after.id)) }
      : { id: '', merit: Infinity };
  }

  meritOf(score, idHash) {
    return score * TIES + (idHash ^ this.#viewerHash);
  }

  mayTake(merit) {
    return merit >= this.#leastMerit && merit <= this.#after.merit;
  }

  /** Takes a member whom `mayTake` let through. */
  offer(number, score, merit) {
    if (merit === this.#after.merit && this.#numbers.idOf(number) <= this.#after.id) return;
    // Someone who changes bucket during a pause can be met twice.
    if (this.#entries.some((entry) => entry.number === number)) return;
    const entry = { number, score, merit };
    const entries = this.#entries;
    let place = entries.length;
    for (; place > 0 && this.#comesBefore(entry, entries[place - 1]); place--) {
      entries[place] = entries[place - 1];
    }
    entries[place] = entry;
    if (entries.length > this.#limit) entries.pop();
    if (entries.length === this.#limit) {
      this.leastScore = entries.at(-1).score;
      this.#leastMerit = entries.at(-1).merit;
    }
  }

  members() {
    return this.#entries.map(({ number, score }) => ({
      id: this.#numbers.idOf(number),
      compatibility: score === NO_SCORE ? null : score,
    }));
  }

  #comesBefore(a, b) {
    if (a.merit !== b.merit) return a.merit > b.merit;
    return this.#numbers.idOf(a.number) < this.#numbers.idOf(b.number);
  }
}
