import { randomId } from '../../device/randomId';
import { refresh } from '../api';
import { backoff } from '../backoff';
import { isTemporary, NOT_SAVED, SERVER_ERROR } from '../failure';
import { takeReply } from '../takeReply';
import { deliver } from './deliver';
import { nextWrites } from './nextWrites';
import {
  selectWrites,
  writeAdded,
  writeChanged,
  writeRefused,
  writeRemoved,
  writesRestored,
} from './outboxSlice';
import { writeKinds } from './writeKinds';
import { createWriteStorage } from './writeStorage';

const MOST_AT_ONCE = 4;

/** One member's queue of writes. `saveCache` puts the query cache on the device at once. */
export function createOutbox({ store: { dispatch, getState }, storage, socket, saveCache }) {
  const stored = createWriteStorage(storage);
  const saving = new Set();
  const sending = new Set();
  const resting = new Map();
  const failures = new Map();
  let isRunning = false;
  let lastOrder = 0;

  const writes = () => selectWrites(getState());
  const find = (id) => writes().find((write) => write.id === id);
  // If the device misses one of these changes, the write is sent again, which has no second effect.
  const tolerate = (change) => change.catch(() => {});

  function update(write) {
    dispatch(writeChanged(write));
    tolerate(stored.update(write));
  }

  function remove(write) {
    clearTimeout(resting.get(write.id));
    resting.delete(write.id);
    failures.delete(write.id);
    dispatch(writeRemoved(write.id));
    tolerate(stored.remove(write));
  }

  function land(write, reply) {
    try {
      dispatch(takeReply(writeKinds.get(write.kind), write.payload, { write, reply }));
      // Saved before the write is forgotten, so that a restart finds it in one or the other.
      saveCache();
    } finally {
      remove(write);
    }
  }

  function refuse(write, error) {
    const { keepsText, isQuiet, onRefused, changes = {} } = writeKinds.get(write.kind);
    if (keepsText) update({ ...write, error });
    else remove(write);
    // The write made sense on the member's screen, so that screen is probably out of date.
    dispatch(refresh(...Object.keys(changes)));
    onRefused?.(write.payload, { error, write, dispatch, getState });
    if (!isQuiet?.(error)) dispatch(writeRefused(error));
  }

  function rest({ id }) {
    failures.set(id, (failures.get(id) ?? 0) + 1);
    const resume = () => {
      resting.delete(id);
      sendNext();
    };
    resting.set(id, setTimeout(resume, backoff(failures.get(id))));
  }

  async function send(write) {
    sending.add(write.id);
    const isStopped = () => !isRunning;
    const { reply, error } = await deliver(write, { dispatch, socket, update, isStopped }).then(
      (reply) => ({ reply }),
      (error) => ({ error: error instanceof Error ? SERVER_ERROR : error }),
    );
    sending.delete(write.id);
    if (!isRunning) return;
    if (!error) land(find(write.id), reply);
    else if (isTemporary(error)) rest(write);
    else refuse(find(write.id), error);
    sendNext();
  }

  function sendNext() {
    if (!isRunning) return;
    const busyTargets = new Set([...sending].map((id) => find(id).target));
    nextWrites(writes())
      .filter(({ id, target }) => !busyTargets.has(target) && !saving.has(id) && !resting.has(id))
      .slice(0, MOST_AT_ONCE - sending.size)
      .forEach(send);
  }

  function compose(kind, wanted, photos) {
    const { target: targetOf, collapse } = writeKinds.get(kind);
    const target = targetOf(wanted);
    const replaced = writes().filter(
      (write) => collapse && write.kind === kind && write.target === target,
    );
    const earlier = replaced.at(-1)?.payload;
    const payload = earlier && typeof collapse === 'function' ? collapse(earlier, wanted) : wanted;
    const createdAt = new Date().toISOString();
    const order = ++lastOrder;
    const write = { id: randomId(), kind, target, payload, photos, order, createdAt, error: null };
    return { write, replaced };
  }

  /** Shows the write at once. Resolves with its id when saved, or null if the device refused. */
  async function add(kind, payload, photos) {
    const { write, replaced } = compose(kind, payload, photos);
    saving.add(write.id);
    dispatch(writeAdded(write));
    try {
      await stored.add(write);
      replaced.filter(({ id }) => !sending.has(id)).forEach(remove);
      return write.id;
    } catch {
      remove(write);
      dispatch(writeRefused(NOT_SAVED));
      return null;
    } finally {
      saving.delete(write.id);
      sendNext();
    }
  }

  function endRests() {
    resting.forEach((timer) => clearTimeout(timer));
    resting.clear();
  }

  /** Tries everything now, without waiting out the backoff. */
  function wake() {
    endRests();
    sendNext();
  }

  return {
    add,
    wake,

    async restore() {
      const restored = await stored.readAll();
      lastOrder = restored.at(-1)?.order ?? 0;
      dispatch(writesRestored(restored));
    },

    start() {
      isRunning = true;
      sendNext();
    },

    stop() {
      isRunning = false;
      endRests();
    },

    retry(id) {
      const write = find(id);
      if (write?.error) update({ ...write, error: null });
      wake();
    },

    /** Gives a write up, unless it is on the wire. Says whether it did. */
    discard(id) {
      const write = find(id);
      if (!write || sending.has(id) || saving.has(id)) return false;
      remove(write);
      sendNext();
      return true;
    },

    /** Deletes every stored write with its photos. */
    wipe: async () => Promise.all((await stored.readAll()).map(stored.remove)),
  };
}
