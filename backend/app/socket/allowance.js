import { SECOND } from '#core/time.js';

/** A token bucket: `spend()` succeeds `burst` times at once, and `perSecond` times from then on. */
export function createAllowance({ burst, perSecond }, clock) {
  let left = burst;
  let countedAt = clock();
  return {
    spend() {
      const now = clock();
      left = Math.min(burst, left + (Math.max(0, now - countedAt) * perSecond) / SECOND);
      countedAt = now;
      if (left < 1) return false;
      left -= 1;
      return true;
    },
  };
}
