import { ageAt, dayNumber, dayNumberAt } from '#core/age.js';
import { GENDERS } from '#core/schemas/users.js';
import { coarsePosition, distanceKm, reachInDegrees } from '../geo.js';
import {
  columnsAccepting,
  columnsOfAgeRange,
  latStripColumn,
  lngStripColumn,
  openToColumn,
  STRIPS,
} from './columns.js';

/* A row of facts is what the columns hold only roughly. Positions are in hundredths of a degree. */
const BIRTHDAY = 0;
const LAT = 1;
const LNG = 2;
export const FACTS_WIDTH = 3;

/** One year, between two day numbers. */
const YEAR = 10000;

/** 360 degrees are a whole number of rounds of strips, so the date line needs no care. */
const STRIP_DEGREES = 0.5;
const stripOf = (degrees) => Math.floor(degrees / STRIP_DEGREES);

/** Nearest first, since those often hold a whole block and spare reading the rest. */
function stripsAround(degrees, reach) {
  const centre = stripOf(degrees);
  const first = Math.max(stripOf(degrees - reach), centre - STRIPS);
  const last = Math.min(stripOf(degrees + reach), centre + STRIPS);
  const strips = [];
  for (let strip = first; strip <= last; strip++) strips.push(strip);
  return strips.sort((a, b) => Math.abs(a - centre) - Math.abs(b - centre));
}

const intentsOf = ({ intent }) => (intent === 'both' ? ['relationship', 'friendship'] : [intent]);

export const bitOfGender = (gender) => 1 << GENDERS.indexOf(gender);

export const birthYearOf = ({ birthDate }) => Number(birthDate.slice(0, 4));

/** A member who is not discoverable is open to nobody, and one without a position in no strip. */
export function writeFit(member, { bits, facts }, row) {
  facts[row * FACTS_WIDTH + BIRTHDAY] = dayNumber(member.birthDate) % YEAR;
  for (const gender of member.discoverable ? member.interestedIn : []) {
    for (const intent of intentsOf(member)) bits.set(openToColumn(gender, intent), row);
  }
  for (const column of columnsOfAgeRange(member.ageMin, member.ageMax)) bits.set(column, row);
  if (member.lat === null) return;
  const { lat, lng } = member.showDistance ? member : coarsePosition(member);
  facts[row * FACTS_WIDTH + LAT] = Math.round(lat * 100);
  facts[row * FACTS_WIDTH + LNG] = Math.round(lng * 100);
  bits.set(latStripColumn(stripOf(lat)), row);
  bits.set(lngStripColumn(stripOf(lng)), row);
}

function placeConditions(viewer) {
  if (viewer.lat === null) return [];
  const reach = reachInDegrees(viewer, viewer.distanceKm);
  return [
    stripsAround(viewer.lat, reach.lat).map(latStripColumn),
    stripsAround(viewer.lng, reach.lng).map(lngStripColumn),
  ];
}

/** Who fits one viewer at one moment, narrowed down by bucket, then by block, then by row. */
export class Fit {
  #centre;
  #rangeKm;
  #genderBits;
  #bornFrom;
  #bornUntil;
  /** Lists of columns. A member must be in at least one column of every list. */
  #conditions;

  constructor(viewer, now) {
    this.#centre = viewer.lat === null ? null : { lat: viewer.lat, lng: viewer.lng };
    this.#rangeKm = viewer.distanceKm;
    this.#genderBits = viewer.interestedIn.reduce((bits, gender) => bits | bitOfGender(gender), 0);
    this.#bornFrom = dayNumberAt(now) - (viewer.ageMax + 1) * YEAR + 1;
    this.#bornUntil = dayNumberAt(now) - viewer.ageMin * YEAR;
    this.#conditions = [
      intentsOf(viewer).map((intent) => openToColumn(viewer.gender, intent)),
      columnsAccepting(ageAt(viewer.birthDate, now)),
      ...placeConditions(viewer),
    ];
  }

  mayBeIn({ genderBit, birthYear }) {
    return (
      (birthYear + 1) * YEAR > this.#bornFrom &&
      birthYear * YEAR <= this.#bornUntil &&
      (genderBit & this.#genderBits) !== 0
    );
  }

  lanesIn({ bits }, block) {
    const conditions = this.#conditions;
    let lanes = -1;
    for (let i = 0; i < conditions.length; i++) lanes = bits.inAnyOf(conditions[i], block, lanes);
    return lanes;
  }

  /** What the bucket and the lanes leave open: the exact birthday and the exact distance. */
  holdsFor({ birthYear, facts }, row) {
    const at = row * FACTS_WIDTH;
    const born = birthYear * YEAR + facts[at + BIRTHDAY];
    if (born < this.#bornFrom || born > this.#bornUntil) return false;
    const position = { lat: facts[at + LAT] / 100, lng: facts[at + LNG] / 100 };
    return this.#centre === null || distanceKm(this.#centre, position) <= this.#rangeKm;
  }
}
