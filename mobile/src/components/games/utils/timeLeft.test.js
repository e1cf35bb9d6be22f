import { DAY, HOUR, MINUTE, toIso } from '#core/time.js';
import { timeLeft } from './timeLeft.js';

test.each([
  [7 * DAY - MINUTE, { key: 'left.days', count: 7 }],
  [7 * DAY + MINUTE, { key: 'left.days', count: 7 }],
  [DAY, { key: 'left.days', count: 1 }],
  [DAY - MINUTE, { key: 'left.hours', count: 23 }],
  [HOUR - MINUTE, { key: 'left.minutes' }],
])('%i ms left reads as %j', (left, expected) => {
  expect(timeLeft(toIso(left), 0)).toEqual(expected);
});
