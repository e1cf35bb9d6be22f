import { OTHERS_COUNTED_MAX } from '#core/limits.js';
import { i18n } from '../../../i18n/index.js';

/** A notification as one sentence. It never holds a message's words or a game's score. */
export function describeNotification({ kind, actor, othersCount, details = [] }) {
  const key = kind === 'reaction' && othersCount > 0 ? 'reactions' : kind;
  return i18n.t(`notifications:kinds.${key}`, {
    context: details.length > 1 ? 'both' : details[0],
    count: othersCount,
    others: othersCount < OTHERS_COUNTED_MAX ? othersCount : `${othersCount}+`,
    name: actor?.displayName,
  });
}
