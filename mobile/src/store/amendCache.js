import { createNextState, isAnyOf } from '@reduxjs/toolkit';
import { api } from './api';

const AMEND = 'cache/amend';

/**
 * Writes something the server has said into the cache: `{ queryName: (draft, arg) => {} }`.
 * A request already on its way may or may not know of it, so its reply is amended too.
 * A recipe must therefore be safe to apply twice.
 */
export const amendCache = (recipes) => ({ type: AMEND, recipes });

const isQuery = (stage) => (action) => action.type === `${api.reducerPath}/executeQuery/${stage}`;
const hasBegun = isQuery('pending');
const hasEnded = isAnyOf(isQuery('fulfilled'), isQuery('rejected'));

export const amendments = ({ dispatch, getState }) => {
  const onTheirWay = new Map();

  function amend(name, recipe) {
    for (const arg of api.util.selectCachedArgsForQuery(getState(), name)) {
      dispatch(api.util.updateQueryData(name, arg, (draft) => void (draft && recipe(draft, arg))));
    }
    for (const fetching of onTheirWay.values()) {
      if (fetching.name === name) fetching.missed.push(recipe);
    }
  }

  function withMissedAmendments(action) {
    const { requestId, requestStatus, arg } = action.meta;
    const missed = onTheirWay.get(requestId)?.missed ?? [];
    onTheirWay.delete(requestId);
    if (requestStatus !== 'fulfilled' || missed.length === 0) return action;
    const payload = createNextState(action.payload, (draft) => {
      for (const recipe of missed) recipe(draft, arg.originalArgs);
    });
    return { ...action, payload };
  }

  return (next) => (action) => {
    if (action.type === AMEND) {
      return Object.entries(action.recipes).forEach(([name, recipe]) => amend(name, recipe));
    }
    if (hasBegun(action)) {
      onTheirWay.set(action.meta.requestId, { name: action.meta.arg.endpointName, missed: [] });
    }
    return next(hasEnded(action) ? withMissedAmendments(action) : action);
  };
};
