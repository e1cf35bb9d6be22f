import { ANSWER_CHANGE_WAIT } from '#core/limits.js';
import { DAY } from '#core/time.js';

export const WAIT_DAYS = ANSWER_CHANGE_WAIT / DAY;

/** A saved copy of an answer can outlive its lock, so the date is checked as well. */
export const isLocked = ({ lockedUntil }) =>
  lockedUntil !== null && Date.parse(lockedUntil) > Date.now();
