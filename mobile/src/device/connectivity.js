import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_URL } from '../env';

// Left alone, NetInfo on iOS asks Google whether the internet is there.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async (response) => response.ok,
});

/** Calls back when the device joins or leaves a network. Returns how to stop. */
export function onNetworkChange(listener) {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === wasConnected) return;
    wasConnected = isConnected;
    listener();
  });
}

/** Calls back with true when the app comes to the front, and false when it leaves. */
export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
