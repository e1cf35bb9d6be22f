import { LOCATION_MAX_AGE } from '#core/limits.js';
import { askLocationPermission, readLocationPermission, readPosition } from '../device/location';
import { accountQuery } from './account';
import { useWrite } from './outbox/hooks';
import { defineWrite } from './outbox/writeKinds';
import { selectShown } from './queries';
import { saveValue, selectSavedValue } from './savedValues';

const SHARED_FROM_HERE = 'locationShared';

const saveLocation = defineWrite('location', {
  target: () => 'location',
  collapse: true,
  request: ({ position }) =>
    position
      ? { method: 'PUT', url: '/location', data: position }
      : { method: 'DELETE', url: '/location' },
  changes: {
    account(account, { position }, { write }) {
      account.location = position && { ...position, updatedAt: write.createdAt };
    },
  },
  refreshes: ['discover'],
});

const sharePosition = () => async (dispatch, _getState, services) => {
  const { member } = services;
  const position = await readPosition().catch(() => null);
  if (!position || services.member !== member) return false;
  await dispatch(saveLocation({ position }));
  await dispatch(saveValue(SHARED_FROM_HERE, true));
  return true;
};

/** On opening: renews a position over 30 minutes old, or deletes it if permission is withdrawn. */
export const refreshLocation = () => async (dispatch, getState, services) => {
  const { member } = services;
  const permission = await readLocationPermission();
  if (services.member !== member) return;
  const { location } = selectShown(getState(), accountQuery);
  if (permission === 'granted') {
    const isFresh = location && Date.now() - Date.parse(location.updatedAt) <= LOCATION_MAX_AGE;
    if (!isFresh) await dispatch(sharePosition());
  } else if (
    location &&
    (permission === 'denied' || selectSavedValue(getState(), SHARED_FROM_HERE))
  ) {
    // A second device that was never asked has withdrawn nothing.
    await dispatch(saveLocation({ position: null }));
    await dispatch(saveValue(SHARED_FROM_HERE, undefined));
  }
};

const turnOnLocation = () => async (dispatch) => {
  if ((await askLocationPermission()) !== 'granted') return 'denied';
  return (await dispatch(sharePosition())) ? 'on' : 'unavailable';
};

/** Gives a function that asks for permission and resolves with `on`, `denied` or `unavailable`. */
export const useTurnOnLocation = () => useWrite(turnOnLocation);
