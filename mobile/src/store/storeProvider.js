import { useEffect, useState } from 'react';
import { Provider, useSelector } from 'react-redux';
import { createStore } from './createStore';
import { followDevice } from './followDevice';
import { MemberUpkeep } from './memberUpkeep';
import { restoreSession } from './session';
import { selectIsRestored, selectUserId } from './sessionSlice';

function WhenRestored({ children }) {
  const isRestored = useSelector(selectIsRestored);
  const userId = useSelector(selectUserId);
  if (!isRestored) return null;
  return (
    <>
      {userId && <MemberUpkeep key={userId} />}
      {children}
    </>
  );
}

function startStore() {
  const store = createStore();
  store.dispatch(restoreSession());
  return store;
}

/** Shows its children once the session and the saved cache have been read from the device. */
export function StoreProvider({ store: givenStore, children }) {
  const [store] = useState(() => givenStore ?? startStore());
  useEffect(() => store.dispatch(followDevice()), [store]);
  return (
    <Provider store={store}>
      <WhenRestored>{children}</WhenRestored>
    </Provider>
  );
}
