import { act, render, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppFrame } from '../src/navigation/appFrame';
import { navigationRef } from '../src/navigation/navigationRef';
import { RootNavigation } from '../src/navigation/rootNavigation';
import { signedInStore, wrapperOf } from './fakeServer';

/** The whole app, signed in, on Discover or on the screen given. */
export async function renderSignedIn(screenName, params) {
  const store = await signedInStore();
  render(
    <GestureHandlerRootView>
      <AppFrame>
        <RootNavigation />
      </AppFrame>
    </GestureHandlerRootView>,
    { wrapper: wrapperOf(store) },
  );
  await waitFor(() => expect(navigationRef.getRootState()?.routes[0].name).toBe('Tabs'));
  if (screenName) await act(async () => navigationRef.navigate(screenName, params));
  return store;
}
