import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppFrame } from '../src/navigation/appFrame.js';
import { RootNavigation } from '../src/navigation/rootNavigation.js';
import { StoreProvider } from '../src/store/index.js';

/** Draws the whole app on a store from `fakeServer.js`. */
export const openWholeApp = (store) =>
  render(
    <StoreProvider store={store}>
      <GestureHandlerRootView>
        <AppFrame>
          <RootNavigation />
        </AppFrame>
      </GestureHandlerRootView>
    </StoreProvider>,
  );

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
