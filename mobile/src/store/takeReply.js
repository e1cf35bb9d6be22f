import { refresh } from './api';
import { amendCache } from './amendCache';

/** Takes the server's reply to a write or an action into the cache, as its definition says. */
export const takeReply = (definition, payload, context) => (dispatch, getState) => {
  const { changes = {}, refreshes = [], onDone } = definition;
  const recipes = Object.entries(changes).map(([name, change]) => [
    name,
    (draft, arg) => change(draft, payload, { ...context, arg }),
  ]);
  dispatch(amendCache(Object.fromEntries(recipes)));
  const stale = typeof refreshes === 'function' ? refreshes(payload, context.reply) : refreshes;
  dispatch(refresh(...stale));
  return onDone?.(payload, { ...context, dispatch, getState });
};
