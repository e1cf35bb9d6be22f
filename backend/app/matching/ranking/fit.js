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
export const FACTS_WIDTH = 6;

/** One year, between two day numbers. */
const YEAR = 10000;
const FULL_CIRCLE = 36000;
/** The latitude of a member without a position: beyond the reach of any viewer who has one. */
const NOWHERE = 10 * FULL_CIRCLE;
const EVERYWHERE = { lat: 2 * NOWHERE, lng: FULL_CIRCLE };

const INTENT_BITS = { relationship: 0b01, friendship: 0b10, both: 0b11 };

const kindBits = (gender, intent) => INTENT_BITS[intent] << (2 * GENDERS.indexOf(gender));

const hundredths = (degrees) => Math.round(degrees * 100);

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
    const isPlaced = viewer.lat !== null;
    const reach = isPlaced ? reachInDegrees(viewer, viewer.distanceKm) : null;
    this.viewer = viewer;
    this.kind = kindBits(viewer.gender, viewer.intent);
    this.age = ageAt(viewer.birthDate, now) | 0;
    this.bornFrom = (today - (viewer.ageMax + 1) * YEAR + 1) | 0;
    this.bornUntil = (today - viewer.ageMin * YEAR) | 0;
    this.lat = isPlaced ? hundredths(viewer.lat) | 0 : 0;
    this.lng = isPlaced ? hundredths(viewer.lng) | 0 : 0;
    this.latReach = isPlaced ? Math.ceil(reach.lat * 100) | 0 : EVERYWHERE.lat;
    this.lngReach = isPlaced ? Math.ceil(reach.lng * 100) | 0 : EVERYWHERE.lng;
  }

  mayBeIn({ gender, birthYear }) {
    return (
      (birthYear + 1) * YEAR > this.bornFrom &&
      birthYear * YEAR <= this.bornUntil &&
      this.viewer.interestedIn.includes(gender)
    );
  }

  /** Exact, except that the circle around the viewer is taken as the box that holds it. */
  mayBeAt(facts, at) {
    const lngApart = Math.abs(facts[at + LNG] - this.lng);
    return (
      Math.abs(facts[at + LAT] - this.lat) <= this.latReach &&
      (lngApart <= this.lngReach || FULL_CIRCLE - lngApart <= this.lngReach) &&
      (facts[at + OPEN_TO] & this.kind) !== 0 &&
      facts[at + AGE_MIN] <= this.age &&
      facts[at + AGE_MAX] >= this.age &&
      facts[at + BIRTH_DAY] >= this.bornFrom &&
      facts[at + BIRTH_DAY] <= this.bornUntil
    );
  }

  isInRange(facts, at) {
    if (this.viewer.lat === null) return true;
    const position = { lat: facts[at + LAT] / 100, lng: facts[at + LNG] / 100 };
    return distanceKm(this.viewer, position) <= this.viewer.distanceKm;
  }
}
