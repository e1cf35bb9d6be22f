import { DAY, HOUR, MINUTE } from '#core/time.js';
import { i18n } from './i18n.js';

const format = (time, options) => new Date(time).toLocaleString(i18n.language, options);

export const formatTime = (time) => format(time, { hour: 'numeric', minute: '2-digit' });

/** "Mar 4", with the year when it is not this one. */
export function formatDate(time, now = Date.now()) {
  const isThisYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return format(time, { day: 'numeric', month: 'short', year: isThisYear ? undefined : 'numeric' });
}

/** "now", "5 min ago", "3 h ago", "2 d ago", then the date. Hermes has no RelativeTimeFormat. */
export function timeAgo(time, now = Date.now()) {
  const elapsed = now - new Date(time).getTime();
  const counted = (key, unit) => i18n.t(key, { count: Math.floor(elapsed / unit) });
  if (elapsed < MINUTE) return i18n.t('time.now');
  if (elapsed < HOUR) return counted('time.minutesAgo', MINUTE);
  if (elapsed < DAY) return counted('time.hoursAgo', HOUR);
  if (elapsed < 7 * DAY) return counted('time.daysAgo', DAY);
  return formatDate(time, now);
}
