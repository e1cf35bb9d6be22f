import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { ownAccount } from '#core/schemas/users.js';
import { defineAction } from './actions';
import { defineQuery, refresh } from './api';
import { onLiveEvent } from './live';
import { useCached } from './queries';

export const accountQuery = defineQuery('account', { url: () => '/users/me', schema: ownAccount });

/** One's own account; undefined while signed out, and until its first reply on this device. */
export const useAccount = () => useCached(accountQuery);

const onlyError = ({ error, isFetching }) => ({ error: isFetching ? undefined : error });

/** For the screen that waits for that first reply. */
export function useAccountLoading() {
  const dispatch = useDispatch();
  const { error } = accountQuery.useQueryState(undefined, { selectFromResult: onlyError });
  return { error, retry: useCallback(() => dispatch(refresh('account')), [dispatch]) };
}

export const useSaveProfile = defineAction('saveProfile', {
  request: (data) => ({ method: 'PUT', url: '/users/me', data }),
  schema: ownAccount,
  changes: { account: (account, _profile, { reply }) => Object.assign(account, reply) },
  refreshes: (_profile, { id }) => [['profile', id], 'discover'],
});

onLiveEvent('account:changed', (_data, { dispatch }) => dispatch(refresh('account')));
