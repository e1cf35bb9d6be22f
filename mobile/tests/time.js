import { act } from '@testing-library/react-native';

/** With fake timers: lets this much time pass, and all that it sets off. */
export const pass = (duration = 0) => act(() => jest.advanceTimersByTimeAsync(duration));

/** A reply that the test gives when it chooses. */
export function heldReply() {
  let give;
  const reply = new Promise((resolve) => (give = resolve));
  return Object.assign(() => reply, { give });
}
