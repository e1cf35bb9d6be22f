import { refresh } from './api';
import { createSocket } from './createSocket';
import { announce, announceConnect, setLiveSocket } from './live';
import { createMemberStorage } from './memberStorage';
import { createOutbox } from './outbox/createOutbox';
import { fellBehind } from './reachability';
import { createSavedCache } from './savedCache';
import { restoreSavedValues } from './savedValues';

/** All that runs for one signed-in member: their saved cache, outbox and socket. */
export function createMember(store, userId) {
  const storage = createMemberStorage(userId);
  const cache = createSavedCache({ store, storage });
  let hasConnected = false;

  const socket = createSocket({
    store,
    onOpen() {
      if (hasConnected) store.dispatch(fellBehind());
      hasConnected = true;
      outbox.wake();
      announceConnect(store);
    },
    onFrame: (event, data) => announce(event, data, store),
    // The cause may be a suspension or the network, and this request finds out either.
    onLost: () => store.dispatch(refresh('account')),
  });
  const outbox = createOutbox({ store, storage, socket, saveCache: cache.save });

  return {
    storage,
    cache,
    outbox,
    socket,
    restore: () =>
      Promise.all([cache.restore(), outbox.restore(), store.dispatch(restoreSavedValues(storage))]),
    start() {
      setLiveSocket(socket);
      outbox.start();
    },
    wake() {
      socket.wake();
      outbox.wake();
    },
    stop() {
      cache.save();
      [cache, outbox, socket].forEach((part) => part.stop());
    },
    async wipe() {
      await outbox.wipe();
      await storage.wipe();
    },
  };
}
