import { DAY } from '#core/time.js';
import { overLimit } from '../errors.js';
import { countActionsSince, insertAction } from '../models/limitedActions.js';

/**
 * Uses up one of the viewer's `max` actions of a kind in any 24 hours, or refuses with `code`.
 * Undoing the action does not give it back.
 */
export async function spendDailyAllowance({ db, viewer, now }, { kind, max, code, message }) {
  const action = { userId: viewer.id, kind, createdAt: now };
  if ((await countActionsSince(db, action, now - DAY)) >= max)
    throw overLimit(code, message, { max });
  await insertAction(db, action);
}
