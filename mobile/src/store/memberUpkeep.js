import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { onForegroundChange } from '../device/connectivity';
import { accountQuery } from './account';
import { refreshLocation } from './location';
import { useProfile } from './members';
import { preferencesQuery } from './preferences';
import { useQuery } from './queries';

const stayLive =
  () =>
  (_dispatch, _getState, { member }) => {
    member?.socket.start();
    return member?.socket.stop;
  };

/** Keeps the account and preferences fresh, and an active member's socket and location too. */
export function MemberUpkeep() {
  const dispatch = useDispatch();
  const { data: account } = useQuery(accountQuery);
  const isActive = account?.status === 'active' && account.onboarded;
  useQuery(preferencesQuery, undefined, { skip: account?.status === 'suspended' });
  useProfile(account?.id, { skip: !isActive });

  useEffect(() => (isActive ? dispatch(stayLive()) : undefined), [dispatch, isActive]);

  useEffect(() => {
    if (!isActive) return undefined;
    dispatch(refreshLocation());
    return onForegroundChange((isInFront) => isInFront && dispatch(refreshLocation()));
  }, [dispatch, isActive]);

  return null;
}
