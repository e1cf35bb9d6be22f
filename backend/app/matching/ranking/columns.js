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
const LAT_STRIP = ACCEPTS_AGE + MAX_AGE - MIN_AGE + 1;
/** Strips of the map share columns, repeating this often. */
export const STRIPS = 16;
const LNG_STRIP = LAT_STRIP + STRIPS;
const ANSWERS = LNG_STRIP + STRIPS;
const COLUMNS_PER_QUESTION = 1 + SCALE_VALUES.length;

/** "Is open to this gender, for a relationship" or "for friendship". */
export const openToColumn = (gender, intent) =>
  OPEN_TO + 2 * GENDERS.indexOf(gender) + (intent === 'friendship' ? 1 : 0);

/** "Has this age in their range". */
export const acceptsAgeColumn = (age) =>
  age >= MIN_AGE && age <= MAX_AGE ? ACCEPTS_AGE + age - MIN_AGE : EMPTY_COLUMN;

/** "Is in this strip of latitude" and "of longitude". */
export const latStripColumn = (strip) => LAT_STRIP + (strip & (STRIPS - 1));
export const lngStripColumn = (strip) => LNG_STRIP + (strip & (STRIPS - 1));

/** "Answered this question". */
export const answeredColumn = (slot) => ANSWERS + COLUMNS_PER_QUESTION * slot;

/** "Gave this answer to it". */
export const choseColumn = (slot, code) => answeredColumn(slot) + code;

export const columnCount = (questionCount) => answeredColumn(questionCount);
