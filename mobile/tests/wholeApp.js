import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppFrame } from '../src/navigation/appFrame.js';
import { navigationRef } from '../src/navigation/navigationRef.js';
import { RootNavigation } from '../src/navigation/rootNavigation.js';
import { signedInStore, wrapperOf } from './fakeServer.js';

const bareStringsIn = (node) =>
  node?.type === 'Text'
    ? []
    : (node?.children ?? []).flatMap((child) =>
        typeof child === 'string' ? child : bareStringsIn(child),
      );

// A browser draws a string outside a Text, but on a phone it is an error.
const bareStrings = new Set();
beforeEach(() => bareStrings.clear());
afterEach(() => expect([...bareStrings]).toEqual([]));

/** Draws the whole app on a store from `fakeServer.js`. */
export function openWholeApp(store) {
  let drawn = null;
  const check = () => bareStringsIn(drawn?.toJSON()).forEach((text) => bareStrings.add(text));
  drawn = render(
    <Profiler id="app" onRender={check}>
      <GestureHandlerRootView>
        <AppFrame>
          <RootNavigation />
        </AppFrame>
      </GestureHandlerRootView>
    </Profiler>,
    { wrapper: wrapperOf(store) },
  );
}

export const goTo = (...route) => act(async () => navigationRef.navigate(...route));

/** The whole app, signed in, on Discover or on the screen given. */
export async function renderSignedIn(screenName, params) {
  const store = await signedInStore();
  openWholeApp(store);
  await waitFor(() => expect(navigationRef.getRootState()?.routes[0].name).toBe('Tabs'));
  if (screenName) await goTo(screenName, params);
  return store;
}

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
