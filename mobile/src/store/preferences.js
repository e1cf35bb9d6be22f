import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  changePreferences as applyChange,
  DEFAULT_PREFERENCES,
  preferences,
} from '#core/schemas/preferences.js';
import { defineQuery } from './api';
import { chooseDeviceLanguage, selectDeviceLanguage } from './deviceLanguage';
import { useWrite } from './outbox/hooks';
import { defineWrite } from './outbox/writeKinds';
import { useCached } from './queries';
import { selectUserId } from './sessionSlice';

const FILTERS = ['ageMin', 'ageMax', 'distanceKm'];

export const preferencesQuery = defineQuery('preferences', {
  url: () => '/preferences',
  schema: preferences,
});

const savePreferences = defineWrite('preferences', {
  target: () => 'preferences',
  collapse: applyChange,
  request: (data) => ({ method: 'PATCH', url: '/preferences', data }),
  changes: { preferences: (draft, change) => Object.assign(draft, applyChange(draft, change)) },
  refreshes: (change) => (FILTERS.some((name) => name in change) ? ['discover'] : []),
});

const changePreferences = (change) => async (dispatch, getState) => {
  await Promise.all([
    change.language && dispatch(chooseDeviceLanguage(change.language)),
    selectUserId(getState()) && dispatch(savePreferences(change)),
  ]);
};

/** `[preferences, change]`. Signed out they are the defaults, and only the language can change. */
export function usePreferences() {
  const saved = useCached(preferencesQuery) ?? DEFAULT_PREFERENCES;
  const deviceLanguage = useSelector(selectDeviceLanguage);
  const shown = useMemo(
    () => (saved.language === 'system' ? { ...saved, language: deviceLanguage } : saved),
    [saved, deviceLanguage],
  );
  return [shown, useWrite(changePreferences)];
}
