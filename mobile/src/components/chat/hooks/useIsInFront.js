import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { onForegroundChange } from '../../../device/connectivity';

/** Whether this screen is the top one of an app that is itself in front. */
export function useIsInFront() {
  const [isAppInFront, setAppInFront] = useState(AppState.currentState !== 'background');
  useEffect(() => onForegroundChange(setAppInFront), []);
  return useIsFocused() && isAppInFront;
}
