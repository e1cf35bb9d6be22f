import { SECOND } from '#core/time.js';

const LONGEST_WAIT = 30 * SECOND;

/** The wait after some failures in a row: doubling, and jittered so that phones spread out. */
export const backoff = (failures) =>
  Math.min(LONGEST_WAIT, SECOND * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
