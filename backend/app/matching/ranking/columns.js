import { MAX_AGE, MIN_AGE } from '#core/limits.js';
import { SCALE_VALUES } from '#core/patterns.js';
import { GENDERS } from '#core/schemas/users.js';

/*
 * Most of what the index knows is yes or no, and is stored by column with a bit for each member.
 * One word then speaks for a block of 32 members, and a viewer reads only the columns that concern
 * them. These are the columns, in order.
 */

/** Never set: pads a list of columns. */
export const EMPTY_COLUMN = 0;

const OPEN_TO = EMPTY_COLUMN + 1;
const ACCEPTS_AGE = OPEN_TO + 2 * GENDERS.length;
const AGES = MAX_AGE - MIN_AGE + 1;
const ACCEPTS_SPAN = ACCEPTS_AGE + AGES;
const SPAN_YEARS = 8;
const LAT_STRIP = ACCEPTS_SPAN + Math.ceil(AGES / SPAN_YEARS);
/** Strips of the map share columns, repeating this often. */
export const STRIPS = 16;
const LNG_STRIP = LAT_STRIP + STRIPS;
const ANSWERS = LNG_STRIP + STRIPS;
const COLUMNS_PER_QUESTION = 1 + SCALE_VALUES.length;

/** "Is open to this gender, for a relationship" or "for friendship". */
export const openToColumn = (gender, intent) =>
  OPEN_TO + 2 * GENDERS.indexOf(gender) + (intent === 'friendship' ? 1 : 0);

/** "Has this age in their range" and, to spare a wide range 82 writes, "has all of this span". */
const ageColumn = (age) => ACCEPTS_AGE + age - MIN_AGE;
const spanColumn = (age) => ACCEPTS_SPAN + Math.floor((age - MIN_AGE) / SPAN_YEARS);

export function columnsOfAgeRange(ageMin, ageMax) {
  const columns = [];
  for (let age = ageMin; age <= ageMax;) {
    const isWholeSpan = (age - MIN_AGE) % SPAN_YEARS === 0 && age + SPAN_YEARS - 1 <= ageMax;
    columns.push(isWholeSpan ? spanColumn(age) : ageColumn(age));
    age += isWholeSpan ? SPAN_YEARS : 1;
  }
  return columns;
}

export const columnsAccepting = (age) =>
  age >= MIN_AGE && age <= MAX_AGE ? [spanColumn(age), ageColumn(age)] : [];

/** "Is in this strip of latitude" and "of longitude". */
export const latStripColumn = (strip) => LAT_STRIP + (strip & (STRIPS - 1));
export const lngStripColumn = (strip) => LNG_STRIP + (strip & (STRIPS - 1));

/** "Answered this question". */
export const answeredColumn = (slot) => ANSWERS + COLUMNS_PER_QUESTION * slot;

/** "Gave this answer to it". */
export const choseColumn = (slot, code) => answeredColumn(slot) + code;

export const columnCount = (questionCount) => answeredColumn(questionCount);
