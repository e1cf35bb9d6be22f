import { ageAt, dayNumber, dayNumberAt } from '#core/age.js';
import { coarsePosition, distanceKm, reachInDegrees } from '../geo.js';
import {
  acceptsAgeColumn,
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

const stripsAround = (degrees, reach) =>
  Array.from(
    { length: Math.min(STRIPS, stripOf(degrees + reach) - stripOf(degrees - reach) + 1) },
    (_, offset) => stripOf(degrees - reach) + offset,
  );

const intentsOf = ({ intent }) => (intent === 'both' ? ['relationship', 'friendship'] : [intent]);

export const birthYearOf = ({ birthDate }) => Number(birthDate.slice(0, 4));

/** A member who is not discoverable is open to nobody, and one without a position in no strip. */
export function writeFit(member, { bits, facts }, row) {
  facts[row * FACTS_WIDTH + BIRTHDAY] = dayNumber(member.birthDate) % YEAR;
  for (const gender of member.discoverable ? member.interestedIn : []) {
    for (const intent of intentsOf(member)) bits.set(openToColumn(gender, intent), row);
  }
  for (let age = member.ageMin; age <= member.ageMax; age++) bits.set(acceptsAgeColumn(age), row);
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
  #viewer;
  #bornFrom;
  #bornUntil;
  /** Lists of columns. A member must be in at least one column of every list. */
  #conditions;

  constructor(viewer, now) {
    this.#viewer = viewer;
    this.#bornFrom = dayNumberAt(now) - (viewer.ageMax + 1) * YEAR + 1;
    this.#bornUntil = dayNumberAt(now) - viewer.ageMin * YEAR;
    this.#conditions = [
      intentsOf(viewer).map((intent) => openToColumn(viewer.gender, intent)),
      [acceptsAgeColumn(ageAt(viewer.birthDate, now))],
      ...placeConditions(viewer),
    ].map((columns) => Int32Array.from(columns));
  }

  mayBeIn({ gender, birthYear }) {
    return (
      (birthYear + 1) * YEAR > this.#bornFrom &&
      birthYear * YEAR <= this.#bornUntil &&
      this.#viewer.interestedIn.includes(gender)
    );
  }

  lanesIn({ bits }, block) {
    const conditions = this.#conditions;
    let lanes = -1;
    for (let i = 0; i < conditions.length && lanes !== 0; i++) {
      lanes &= bits.anyOf(conditions[i], block);
    }
    return lanes;
  }

  /** What the bucket and the lanes leave open: the exact birthday and the exact distance. */
  holdsFor({ birthYear, facts }, row) {
    const viewer = this.#viewer;
    const at = row * FACTS_WIDTH;
    const born = birthYear * YEAR + facts[at + BIRTHDAY];
    if (born < this.#bornFrom || born > this.#bornUntil) return false;
    const position = { lat: facts[at + LAT] / 100, lng: facts[at + LNG] / 100 };
    return viewer.lat === null || distanceKm(viewer, position) <= viewer.distanceKm;
  }
}
