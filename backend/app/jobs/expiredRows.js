import { DAY, HOUR } from '#core/time.js';
import { deleteRowsBefore } from '../models/expiry.js';
import { CHANGES_KEPT_FOR } from '../services/changeLog.js';
import { SESSION_LIFETIME } from '../services/sessions.js';

const KEPT_FOR = [
  ['signInCodes', 'createdAt', HOUR],
  ['nonces', 'createdAt', HOUR],
  ['sessions', 'renewedAt', SESSION_LIFETIME],
  ['limitedActions', 'createdAt', DAY],
  ['replies', 'createdAt', 30 * DAY],
  ['requestCounts', 'startedAt', HOUR],
  ['changes', 'createdAt', CHANGES_KEPT_FOR],
];

export default async function deleteExpiredRows({ db, now }) {
  for (const [table, column, lifetime] of KEPT_FOR) {
    await deleteRowsBefore(db, table, column, now - lifetime);
  }
}
