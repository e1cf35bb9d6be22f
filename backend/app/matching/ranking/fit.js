import { ageAt, dayNumber, dayNumberAt } from '#core/age.js';
import { GENDERS } from '#core/schemas/users.js';
import { coarsePosition, distanceKm, reachInDegrees } from '../geo.js';

/* The facts that decide whom a member fits, a word each. Positions are in hundredths of a degree. */
const BIRTH_DAY = 0;
const LAT = 1;
const LNG = 2;
/** A bit for each kind of viewer, by gender and intent, that the member is open to. */
const OPEN_TO = 3;
const AGE_MIN = 4;
const AGE_MAX = 5;
const WIDTH = 6;
export const FACTS_WIDTH = WIDTH;

/** One year, between two day numbers. */
const YEAR = 10000;
const FULL_CIRCLE = 36000;
/** The latitude of a member without a position: beyond the reach of any viewer who has one. */
const NOWHERE = 10 * FULL_CIRCLE;
const EVERYWHERE = { south: -NOWHERE, north: NOWHERE, lng: 0, lngReach: FULL_CIRCLE };

const INTENT_BITS = { relationship: 0b01, friendship: 0b10, both: 0b11 };

const kindBits = (gender, intent) => INTENT_BITS[intent] << (2 * GENDERS.indexOf(gender));

const hundredths = (degrees) => Math.round(degrees * 100) | 0;

function boxAround(viewer) {
  const reach = reachInDegrees(viewer, viewer.distanceKm);
  return {
    south: hundredths(viewer.lat - reach.lat),
    north: hundredths(viewer.lat + reach.lat),
    lng: hundredths(viewer.lng),
    lngReach: hundredths(reach.lng),
  };
}

export const birthYearOf = ({ birthDate }) => Math.floor(dayNumber(birthDate) / YEAR);

export function writeFacts(member, facts, at) {
  const isPlaced = member.lat !== null;
  const { lat, lng } = isPlaced && !member.showDistance ? coarsePosition(member) : member;
  facts[at + BIRTH_DAY] = dayNumber(member.birthDate);
  facts[at + LAT] = isPlaced ? hundredths(lat) : NOWHERE;
  facts[at + LNG] = isPlaced ? hundredths(lng) : 0;
  facts[at + OPEN_TO] = member.discoverable
    ? member.interestedIn.reduce((bits, gender) => bits | kindBits(gender, member.intent), 0)
    : 0;
  facts[at + AGE_MIN] = member.ageMin;
  facts[at + AGE_MAX] = member.ageMax;
}

/** Who fits one viewer at one moment, as three tests from the cheapest to the dearest. */
export class Fit {
  constructor(viewer, now) {
    const today = dayNumberAt(now);
    this.viewer = viewer;
    this.kind = kindBits(viewer.gender, viewer.intent);
    this.age = ageAt(viewer.birthDate, now);
    this.bornFrom = today - (viewer.ageMax + 1) * YEAR + 1;
    this.bornUntil = today - viewer.ageMin * YEAR;
    this.box = viewer.lat === null ? EVERYWHERE : boxAround(viewer);
  }

  mayBeIn({ gender, birthYear }) {
    return (
      (birthYear + 1) * YEAR > this.bornFrom &&
      birthYear * YEAR <= this.bornUntil &&
      this.viewer.interestedIn.includes(gender)
    );
  }

  /**
   * Lists in `rows` those that fit between `from` and `to`, taking the circle around the viewer as
   * the box that holds it, and returns how many they are. Each test is a margin that turns negative
   * when it fails, because a branch that goes either way at random costs more than all of them.
   */
  select(facts, from, to, rows) {
    const { kind, age, bornFrom, bornUntil } = this;
    const { south, north, lng, lngReach } = this.box;
    let count = 0;
    for (let row = from; row < to; row++) {
      const at = Math.imul(row, WIDTH);
      const born = facts[(at + BIRTH_DAY) | 0];
      const lat = facts[(at + LAT) | 0];
      const lngApart = Math.abs((facts[(at + LNG) | 0] - lng) | 0);
      const margins =
        (born - bornFrom) |
        (bornUntil - born) |
        (lat - south) |
        (north - lat) |
        ((lngReach - lngApart) & (lngReach + lngApart - FULL_CIRCLE)) |
        (age - facts[(at + AGE_MIN) | 0]) |
        (facts[(at + AGE_MAX) | 0] - age) |
        ((facts[(at + OPEN_TO) | 0] & kind) - 1);
      rows[count] = row;
      count = (count + (~margins >>> 31)) | 0;
    }
    return count;
  }

  isInRange(facts, row) {
    if (this.viewer.lat === null) return true;
    const at = row * WIDTH;
    const position = { lat: facts[at + LAT] / 100, lng: facts[at + LNG] / 100 };
    return distanceKm(this.viewer, position) <= this.viewer.distanceKm;
  }
}
