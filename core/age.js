/**
 * A date as the number YYYYMMDD. The difference of two, over 10,000, is the whole years between
 * them, and 29 February then counts as 1 March in other years.
 */
export const dayNumber = (isoDate) => Number(isoDate.slice(0, 10).replaceAll('-', ''));

export const dayNumberAt = (time) => dayNumber(new Date(time).toISOString());

/** Whole years from a `YYYY-MM-DD` birth date to the UTC date of `time`. */
export const ageAt = (birthDate, time) =>
  Math.floor((dayNumberAt(time) - dayNumber(birthDate)) / 10000);
