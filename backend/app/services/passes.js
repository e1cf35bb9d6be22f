import { badInput } from '../errors.js';
import { countVisiblePasses, deletePasses, insertPass } from '../models/passes.js';
import { visibleUser } from './visibility/members.js';

export async function pass(ctx, passedId) {
  const userId = ctx.viewer.id;
  if (passedId === userId) throw badInput('self', 'You cannot do this with yourself.');
  await visibleUser(ctx, passedId);
  await insertPass(ctx.db, { userId, passedId, createdAt: ctx.now });
  ctx.emit('pass:added', { userId, passedId });
}

export async function undoPass(ctx, passedId) {
  const match = { userId: ctx.viewer.id, passedId };
  if (await deletePasses(ctx.db, match)) ctx.emit('pass:undone', match);
}

export async function undoAllPasses(ctx) {
  const match = { userId: ctx.viewer.id };
  if (await deletePasses(ctx.db, match)) ctx.emit('passes:cleared', match);
}

export const countPasses = ({ db, viewer }) => countVisiblePasses(db, viewer.id);
