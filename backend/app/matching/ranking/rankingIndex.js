import { unpackProfile } from '../packedProfile.js';
import { isFormed } from '../scoring.js';
import { BLOCK_ROWS, blockOf, laneOf, topLane } from './bitColumns.js';
import { Bucket } from './bucket.js';
import { MOST_COLUMNS } from './countColumns.js';
import { birthYearOf, Fit } from './fit.js';
import { MemberNumbers, NOBODY } from './memberNumbers.js';
import { Scorer } from './scorer.js';
import { NO_SCORE, Shortlist } from './shortlist.js';
import { withRoom } from './withRoom.js';

const scorerFor = (viewer) => (isFormed(viewer) ? new Scorer(unpackProfile(viewer)) : null);

/**
 * Every onboarded member, in memory, for exact ranking.
 *
 * A member has a number (memberNumbers.js) and one row in one bucket (bucket.js). A row is a bit in
 * each of many columns (columns.js), the pattern scores (scorer.js) and three facts (fit.js), all
 * in flat arrays. Ranking skips the buckets that cannot fit and reads the rest in blocks of 32 rows:
 * who fits, then their scores, of which the best go on a shortlist (shortlist.js).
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

  /** Adds the member, or replaces what was known of them. */
  put(member) {
    const number = this.numberOf(member.id);
    this.#vacate(number);
    const place = this.#bucketPlaceFor(member);
    this.#bucketOf = withRoom(this.#bucketOf, number + 1);
    this.#rowOf = withRoom(this.#rowOf, number + 1);
    this.#bucketOf[number] = place;
    this.#rowOf[number] = this.#buckets[place - 1].add(number, member);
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
   * `after` is the last of the page before, and `isLeftOut` is asked about member numbers.
   */
  rank({ viewer, now, limit, after, isLeftOut }) {
    const search = {
      viewerNumber: this.#numbers.find(viewer.id),
      fit: new Fit(viewer, now),
      shortlist: new Shortlist({ viewerId: viewer.id, limit, after }),
      isLeftOut,
    };
    const scorer = scorerFor(viewer);
    const buckets = this.#buckets.filter((bucket) => search.fit.mayBeIn(bucket));
    for (const bucket of buckets) {
      if (scorer && bucket.isScored) this.#scan(bucket, scorer, search);
    }
    if (search.shortlist.leastScore === NO_SCORE) {
      for (const bucket of buckets) {
        if (!scorer || !bucket.isScored) this.#scan(bucket, null, search);
      }
    }
    return search.shortlist.members();
  }

  /** A function from a member's id to their score with the viewer, or null if there is none. */
  compatibilityWith(viewer) {
    const scorer = scorerFor(viewer);
    return (id) => {
      const number = this.#numbers.find(id);
      const bucket = this.#bucketHolding(number);
      if (!scorer || !bucket?.isScored) return null;
      const row = this.#rowOf[number];
      scorer.enter(bucket);
      scorer.scoreBlock(blockOf(row), 1 << laneOf(row), 0);
      return scorer.scores[laneOf(row)];
    };
  }

  /** The ids of all others who score at least `least` with the viewer, whether or not they fit. */
  compatibleWith(viewer, least) {
    const scorer = scorerFor(viewer);
    const ids = [];
    for (const bucket of this.#buckets.filter(({ isScored }) => scorer && isScored)) {
      scorer.enter(bucket);
      for (let block = 0; block < bucket.blockCount; block++) {
        const lanes = scorer.scoreBlock(block, bucket.lanesOf(block), least);
        for (let left = lanes; left !== 0; left ^= 1 << topLane(left)) {
          ids.push(this.#numbers.idOf(bucket.numbers[block * BLOCK_ROWS + topLane(left)]));
        }
      }
    }
    return ids.filter((id) => id !== viewer.id);
  }

  #scan(bucket, scorer, search) {
    const { fit, shortlist } = search;
    const { blockCount } = bucket;
    scorer?.enter(bucket);
    for (let block = 0; block < blockCount; block++) {
      let lanes = fit.lanesIn(bucket, block);
      if (scorer && lanes !== 0) {
        lanes = scorer.scoreBlock(block, lanes, Math.max(0, shortlist.leastScore));
      }
      for (; lanes !== 0; lanes ^= 1 << topLane(lanes)) {
        const lane = topLane(lanes);
        const score = scorer ? scorer.scores[lane] : NO_SCORE;
        this.#consider(bucket, block * BLOCK_ROWS + lane, score, search);
      }
    }
  }

  /** The dear tests, which few rows reach. */
  #consider(bucket, row, score, { viewerNumber, fit, shortlist, isLeftOut }) {
    const number = bucket.numbers[row];
    if (number === viewerNumber || isLeftOut(number)) return;
    const merit = shortlist.meritOf(score, this.#numbers.hashOf(number));
    if (shortlist.mayTake(merit) && fit.holdsFor(bucket, row)) {
      shortlist.offer(this.#numbers.idOf(number), score, merit);
    }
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
      gender: member.gender,
      birthYear: birthYearOf(member),
      isScored: isFormed(member),
    };
    const key = `${kind.gender} ${kind.birthYear} ${kind.isScored}`;
    if (!this.#bucketPlaces.has(key)) {
      this.#bucketPlaces.set(key, this.#buckets.push(new Bucket(kind, this.#questionCount)));
    }
    return this.#bucketPlaces.get(key);
  }
}
