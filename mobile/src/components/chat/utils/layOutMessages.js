import { DAY, MINUTE } from '#core/time.js';
import { formatDate, i18n } from '../../../i18n/index.js';

const RUN_GAP = 5 * MINUTE;

const dayOf = (time) => new Date(time).toDateString();

export function nameOfDay(time, now = Date.now()) {
  const noon = new Date(now).setHours(12);
  if (dayOf(time) === dayOf(noon)) return i18n.t('chat:today');
  return dayOf(time) === dayOf(noon - DAY) ? i18n.t('chat:yesterday') : formatDate(time, now);
}

/** Messages of one run share the line with the time and the ticks, so both must fit them all. */
const continues = (message, newer) =>
  newer?.senderId === message.senderId &&
  newer.status === message.status &&
  message.status !== 'refused' &&
  Date.parse(newer.createdAt) - Date.parse(message.createdAt) < RUN_GAP;

/** Notes for each message, newest first, whether it opens a day and whether it ends a run. */
export const layOutMessages = (messages) =>
  messages.map((message, at) => ({
    message,
    opensDay: !messages[at + 1] || dayOf(messages[at + 1].createdAt) !== dayOf(message.createdAt),
    endsRun: !continues(message, messages[at - 1]),
  }));
