import { notAllowed, orNotFound } from '../../errors.js';
import { lock } from '../../models/dialect.js';
import { findVisibleUsers } from '../../models/users.js';
import { areConnected } from '../../models/visibility/members.js';

export async function findVisibleUser({ db, viewer }, id) {
  const [user] = await findVisibleUsers(db, viewer.id, [id]);
  return user;
}

export const visibleUser = async (ctx, id) => orNotFound(await findVisibleUser(ctx, id));

/** The user behind one of the viewer's connections, which games and chat require. */
export async function connectedUser(ctx, id) {
  const user = await visibleUser(ctx, id);
  if (!(await areConnected(ctx.db, ctx.viewer.id, id))) {
    throw notAllowed('notConnected', 'You need to be connected first.');
  }
  return user;
}

/** Take this before checking anything between two members that a write will rely on. */
export const lockPair = ({ db, viewer }, otherId) =>
  lock(db, `pair:${[viewer.id, otherId].sort().join(':')}`);
