import { unpackProfile } from '../packedProfile.js';
import { isFormed } from '../scoring.js';
import { Bucket } from './bucket.js';
import { birthYearOf, Fit } from './fit.js';
import { MemberNumbers, NOBODY } from './memberNumbers.js';
import { profileWidth, writeProfile } from './profileWords.js';
import { batch, BATCH_SIZE, scoreBatch } from './scoreBatch.js';
import { NO_SCORE, Shortlist } from './shortlist.js';
import { withRoom } from './withRoom.js';

/**
 * Every onboarded member, in memory, for exact ranking.
 *
 * A member has a number (memberNumbers.js) and one row in one bucket (bucket.js). A row is the
 * facts that decide fit (fit.js) and the profile (profileWords.js), in flat arrays of whole
 * numbers. Ranking skips the buckets that cannot fit and reads the rest from end to end, keeping
 * a shortlist (shortlist.js).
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
  #profileWidth;

  constructor(bank) {
    this.#profileWidth = profileWidth(bank.questions.length);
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
    const viewerNumber = this.#numbers.find(viewer.id);
    const search = {
      fit: new Fit(viewer, now),
      shortlist: new Shortlist({ viewerId: viewer.id, limit, after }),
      own: isFormed(viewer)
        ? writeProfile(unpackProfile(viewer), new Int32Array(this.#profileWidth))
        : null,
      isLeftOut: (number) => number === viewerNumber || isLeftOut(number),
    };
    const buckets = this.#buckets.filter((bucket) => search.fit.mayBeIn(bucket));
    const hasScores = (bucket) => bucket.isScored && search.own !== null;
    for (const bucket of buckets) {
      if (hasScores(bucket)) this.#scan(bucket, search, true);
    }
    if (search.shortlist.leastScore === NO_SCORE) {
      for (const bucket of buckets) {
        if (!hasScores(bucket)) this.#scan(bucket, search, false);
      }
    }
    return search.shortlist.members();
  }

  /** Null when either member is unknown or has no score yet. */
  compatibility(viewerId, memberId) {
    const own = this.#profileOf(viewerId);
    const other = this.#profileOf(memberId);
    if (!own || !other) return null;
    batch.rows[0] = 0;
    scoreBatch(own, other, 1, 0);
    return batch.scores[0];
  }

  /** The ids of all others who score at least `least` with the viewer, whether or not they fit. */
  compatibleWith(viewerId, least) {
    const own = this.#profileOf(viewerId);
    if (!own) return [];
    const ids = [];
    for (const { isScored, size, profiles, numbers } of this.#buckets) {
      for (let from = 0; isScored && from < size; from += BATCH_SIZE) {
        const count = Math.min(BATCH_SIZE, size - from);
        for (let i = 0; i < count; i++) batch.rows[i] = from + i;
        const kept = scoreBatch(own, profiles, count, least);
        for (let i = 0; i < kept; i++) ids.push(this.#numbers.idOf(numbers[batch.rows[i]]));
      }
    }
    return ids.filter((id) => id !== viewerId);
  }

  #scan(bucket, search, hasScores) {
    const { size, facts, profiles } = bucket;
    const { fit, own, shortlist } = search;
    const { rows, scores } = batch;
    for (let from = 0; from < size; from += BATCH_SIZE) {
      let count = fit.select(facts, from, Math.min(from + BATCH_SIZE, size), rows);
      if (hasScores) count = scoreBatch(own, profiles, count, shortlist.leastScore);
      else scores.fill(NO_SCORE);
      for (let i = 0; i < count; i++) this.#consider(bucket, rows[i], scores[i], search);
    }
  }

  /** The dear tests, which few rows reach. */
  #consider({ numbers, facts }, row, score, { fit, shortlist, isLeftOut }) {
    const number = numbers[row];
    const merit = shortlist.meritOf(score, this.#numbers.hashOf(number));
    if (shortlist.mayTake(merit) && !isLeftOut(number) && fit.isInRange(facts, row)) {
      shortlist.offer(this.#numbers.idOf(number), score, merit);
    }
  }

  #bucketHolding(number) {
    return number === NOBODY || !this.#bucketOf[number]
      ? null
      : this.#buckets[this.#bucketOf[number] - 1];
  }

  #profileOf(id) {
    const number = this.#numbers.find(id);
    const bucket = this.#bucketHolding(number);
    return bucket?.isScored ? bucket.profileIn(this.#rowOf[number]) : null;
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
      this.#bucketPlaces.set(key, this.#buckets.push(new Bucket(kind, this.#profileWidth)));
    }
    return this.#bucketPlaces.get(key);
  }
}
