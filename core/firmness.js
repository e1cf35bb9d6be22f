import { ANSWERS_FOR_ARCHETYPE } from './limits.js';

/** The answer count from which a result counts as a first reading, growing or settled. */
export const FIRMNESS_FROM = { first: ANSWERS_FOR_ARCHETYPE, growing: 40, settled: 80 };

/** Null while the pattern is still forming. */
export const firmnessOf = (answerCount) =>
  Object.keys(FIRMNESS_FROM)
    .filter((firmness) => answerCount >= FIRMNESS_FROM[firmness])
    .pop() ?? null;
