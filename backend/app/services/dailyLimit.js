import { DAY } from '#core/time.js';
import { overLimit } from '../errors.js';
import { countActionsSince, insertAction } from '../models/limitedActions.js';

/** Refuses with `code` once the viewer has had `max` actions of a kind in the last 24 hours. */
export async function checkDailyAllowance({ db, viewer, now }, { kind, max, code, message }) {
  if ((await countActionsSince(db, { userId: viewer.id, kind }, now - DAY)) >= max)
    throw overLimit(code, message, { max });
}

/** Uses up one such action, or refuses. Undoing the action does not give it back. */
export async function spendDailyAllowance(ctx, allowance) {
  await checkDailyAllowance(ctx, allowance);
  await insertAction(ctx.db, { userId: ctx.viewer.id, kind: allowance.kind, createdAt: ctx.now });
}
