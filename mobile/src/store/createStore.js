import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { amendments } from './amendCache';
import { api } from './api';
import { deviceLanguageSlice } from './deviceLanguage';
import { outboxSlice } from './outbox/outboxSlice';
import { cameOnline, createReachability, reachabilitySlice, wentOffline } from './reachability';
import { savedValuesSlice } from './savedValues';
import { sessionClosed, sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(
  api,
  sessionSlice,
  outboxSlice,
  reachabilitySlice,
  deviceLanguageSlice,
  savedValuesSlice,
);

function createReactions(services) {
  const { middleware, startListening } = createListenerMiddleware();
  const on = (actionCreator, effect) => startListening({ actionCreator, effect });
  on(cameOnline, () => services.member?.wake());
  on(wentOffline, () => services.member?.socket.drop());
  on(sessionClosed, (_action, { dispatch }) => {
    if (!services.member) return;
    services.member.stop();
    services.member = null;
    dispatch(api.util.resetApiState());
  });
  return middleware;
}

/** Thunks get `{ store, reachability, member }` as their third argument. */
export function createStore() {
  const services = { member: null };
  services.store = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      // Both checks walk the whole cache on every action, which makes development builds stutter.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createReactions(services))
        .concat(amendments, api.middleware),
    // By default a reply is shown a frame later than it could be.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    devTools: __DEV__,
  });
  services.reachability = createReachability(services.store);
  return services.store;
}
