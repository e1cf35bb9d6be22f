import { unpackProfile } from '../packedProfile.js';
import { isFormed } from '../scoring.js';
import { BLOCK_ROWS, blockOf, laneOf } from './bitColumns.js';
import { Bucket } from './bucket.js';
import { MOST_COLUMNS } from './countColumns.js';
import { birthYearOf, bitOfGender, Fit } from './fit.js';
import { MemberNumbers, NOBODY } from './memberNumbers.js';
import { Scorer } from './scorer.js';
import { NO_SCORE, Shortlist } from './shortlist.js';
import { withRoom } from './withRoom.js';

/** About 5 ms of work. */
const ROWS_BETWEEN_PAUSES = 100_000;

/**
 * Every onboarded member, in memory, for exact ranking.
 *
 * A member has a number (memberNumbers.js) and one row in one bucket (bucket.js). A row is a bit in
 * each of many columns (columns.js), the pattern scores (patternScores.js) and three facts
 * (fit.js), all in flat arrays. Ranking skips the buckets that cannot fit and reads the rest in
 * blocks of 32 rows: who fits, then their scores (scorer.js), of which the best go on a shortlist
 * (shortlist.js).
 *
 * Members are given as `{ id, discoverable, birthDate, intent, gender, interestedIn, ageMin,
 * ageMax, distanceKm, showDistance, lat, lng, packedProfile, answerCount }`.
 */
export class RankingIndex {
  #numbers = new MemberNumbers();
  #buckets = [];
  #bucketPlaces = new Map();
  /** By member number: which bucket, counted from 1 with 0 for none, and which row. */
  #bucketOf = new Uint16Array(0);
  #rowOf = new Int32Array(0);
  #questionCount;

  constructor(bank) {
    this.#questionCount = bank.questions.length;
    if (this.#questionCount > MOST_COLUMNS) {
      throw new RangeError(`The ranking index takes a bank of at most ${MOST_COLUMNS} questions.`);
    }
  }

  /** Adds distinct members, or replaces what was known of them. */
  put(members) {
    // Bucket by bucket, since neighbouring rows share their words and these are then still cached.
    const arrivals = members.map((member) => ({ member, place: this.#bucketPlaceFor(member) }));
    for (const { member, place } of arrivals.sort((a, b) => a.place - b.place)) {
      const number = this.numberOf(member.id);
      this.#vacate(number);
      this.#bucketOf = withRoom(this.#bucketOf, number + 1);
      this.#rowOf = withRoom(this.#rowOf, number + 1);
      this.#bucketOf[number] = place;
      this.#rowOf[number] = this.#buckets[place - 1].add(number, member);
    }
  }

  remove(id) {
    this.#vacate(this.#numbers.find(id));
  }

  /** A small number that stands for this id from now on, whether or not the member is here. */
  numberOf(id) {
    return this.#numbers.findOrAdd(id);
  }

  /**
   * The best `limit` members who fit the viewer, as `{ id, compatibility }`.
   * `after` is the last of the page before, and `isLeftOut` is asked about member numbers. A long
   * ranking awaits `pause` between buckets, and members may change meanwhile.
   */
  async rank({ viewer, now, limit, after, isLeftOut, pause }) {
    const search = {
      viewerNumber: this.#numbers.find(viewer.id),
      fit: new Fit(viewer, now),
      shortlist: new Shortlist({ viewerId: viewer.id, limit, after, numbers: this.#numbers }),
      isLeftOut,
    };
    const scorer = this.#scorerFor(viewer);
    const buckets = this.#buckets.filter((bucket) => search.fit.mayBeIn(bucket));
    const hasScores = (bucket) => scorer !== null && bucket.isScored;
    let rowsRead = 0;
    for (const bucket of buckets.sort((a, b) => b.isScored - a.isScored)) {
      if (hasScores(bucket)) this.#scanScored(bucket, scorer, search);
      else if (search.shortlist.leastScore === NO_SCORE) this.#scanUnscored(bucket, search);
      else break;
      rowsRead += bucket.size;
      if (rowsRead < ROWS_BETWEEN_PAUSES) continue;
      rowsRead = 0;
      await pause?.();
    }
    return search.shortlist.members();
  }

  /** A function from a member's id to their score with the viewer, or null if there is none. */
  compatibilityWith(viewer) {
    const scorer = this.#scorerFor(viewer);
    return (id) => {
      const number = this.#numbers.find(id);
      const bucket = this.#bucketHolding(number);
      if (!scorer || !bucket?.isScored) return null;
      const row = this.#rowOf[number];
      scorer.enter(bucket);
      scorer.scoreBlock(blockOf(row), 1 << laneOf(row), 0);
      return scorer.scores[0];
    };
  }

  /** The ids of all others who score at least `least` with the viewer, whether or not they fit. */
  compatibleWith(viewer, least) {
    const scorer = this.#scorerFor(viewer);
    const ids = [];
    for (const bucket of this.#buckets.filter(({ isScored }) => scorer && isScored)) {
      scorer.enter(bucket);
      for (let block = 0; block < bucket.blockCount; block++) {
        const kept = scorer.scoreBlock(block, bucket.lanesOf(block), least);
        for (let i = 0; i < kept; i++) ids.push(this.#numbers.idOf(bucket.numbers[scorer.rows[i]]));
      }
    }
    return ids.filter((id) => id !== viewer.id);
  }

  #scorerFor(viewer) {
    return isFormed(viewer) ? new Scorer(unpackProfile(viewer), this.#questionCount) : null;
  }

  #scanScored(bucket, scorer, search) {
    const { fit, shortlist } = search;
    const { blockCount } = bucket;
    scorer.enter(bucket);
    for (let block = 0; block < blockCount; block++) {
      const lanes = fit.lanesIn(bucket, block);
      if (lanes === 0) continue;
      const kept = scorer.scoreBlock(block, lanes, Math.max(0, shortlist.leastScore));
      for (let i = 0; i < kept; i++)
        this.#consider(bucket, scorer.rows[i], scorer.scores[i], search);
    }
  }

  #scanUnscored(bucket, search) {
    for (let block = 0; block < bucket.blockCount; block++) {
      const lanes = search.fit.lanesIn(bucket, block);
      for (let lane = 0; lanes !== 0 && lane < BLOCK_ROWS; lane++) {
        if ((lanes >>> lane) & 1)
          this.#consider(bucket, block * BLOCK_ROWS + lane, NO_SCORE, search);
      }
    }
  }

  /** The dear tests, which few rows reach when there are scores to go by. */
  #consider(bucket, row, score, { viewerNumber, fit, shortlist, isLeftOut }) {
    const number = bucket.numbers[row];
    const merit = shortlist.meritOf(score, this.#numbers.hashOf(number));
    if (!shortlist.mayTake(merit) || number === viewerNumber || isLeftOut(number)) return;
    if (fit.holdsFor(bucket, row)) shortlist.offer(number, score, merit);
  }

  #bucketHolding(number) {
    return number === NOBODY || !this.#bucketOf[number]
      ? null
      : this.#buckets[this.#bucketOf[number] - 1];
  }

  #vacate(number) {
    const bucket = this.#bucketHolding(number);
    if (!bucket) return;
    const row = this.#rowOf[number];
    this.#rowOf[bucket.remove(row)] = row;
    this.#bucketOf[number] = 0;
  }

  #bucketPlaceFor(member) {
    const kind = {
      genderBit: bitOfGender(member.gender),
      birthYear: birthYearOf(member),
      isScored: isFormed(member),
    };
    const key = (kind.birthYear << 8) | (kind.genderBit << 1) | kind.isScored;
    if (!this.#bucketPlaces.has(key)) {
      this.#bucketPlaces.set(key, this.#buckets.push(new Bucket(kind, this.#questionCount)));
    }
    return this.#bucketPlaces.get(key);
  }
}
