import { DAY, HOUR } from '#core/time.js';
import { deleteRowsBefore } from '../models/expiry.js';
import { CHANGES_KEPT_FOR } from '../services/changeLog.js';
import { SESSION_LIFETIME } from '../services/sessions.js';

/** Each table, its key, the column that dates a row, and how long a row is kept. */
const KEPT_FOR = [
  ['signInCodes', 'id', 'createdAt', HOUR],
  ['nonces', 'hash', 'createdAt', HOUR],
  ['sessions', 'id', 'renewedAt', SESSION_LIFETIME],
  ['limitedActions', 'userId', 'createdAt', DAY],
  ['replies', 'userId', 'createdAt', 30 * DAY],
  ['requestCounts', 'key', 'startedAt', HOUR],
  ['changes', 'id', 'createdAt', CHANGES_KEPT_FOR],
];

export default async function deleteExpiredRows({ db, now }) {
  for (const [table, key, column, lifetime] of KEPT_FOR) {
    await deleteRowsBefore(db, { table, key, column }, now - lifetime);
  }
}
