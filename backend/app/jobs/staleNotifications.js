import { DAY } from '#core/time.js';
import { deleteStaleNotifications } from '../models/notifications.js';

const KEPT_FOR = 90 * DAY;

export default async function clearStaleNotifications({ db, now }) {
  await deleteStaleNotifications(db, now - KEPT_FOR);
}
