import { DAY, HOUR } from '#core/time.js';

/** A key of the `games` namespace and its count. */
export function timeLeft(expiresAt, now = Date.now()) {
  const left = new Date(expiresAt).getTime() - now;
  if (left >= DAY) return { key: 'left.days', count: Math.round(left / DAY) };
  if (left >= HOUR) return { key: 'left.hours', count: Math.floor(left / HOUR) };
  return { key: 'left.minutes' };
}
