import { SECOND } from '#core/time.js';
import { api, savedQueries } from './api';
import { isGone } from './failure';
import { parseJson } from './parseJson';

const FOLDER = 'cache/';
const FORMAT = 1;
const SAVE_DELAY = SECOND / 2;
const PAGES_KEPT = 2;
// Android gives an app 6 MB in all, and the outbox must always find room.
export const CACHE_MAX_CHARACTERS = 1_200_000;
export const CACHE_MAX_ENTRIES = 150;
const ALWAYS_KEPT = ['account', 'preferences'];

const firstPages = ({ pages, pageParams }) => ({
  pages: pages.slice(0, PAGES_KEPT),
  pageParams: pageParams.slice(0, PAGES_KEPT),
});

/** An entry saved by another version of the app is used only if it still has the right shape. */
function isUsable(entry) {
  const query = entry?.format === FORMAT && savedQueries.get(entry.endpointName);
  if (!query) return false;
  const replies = query.isPaged ? entry.value?.pages : [entry.value];
  return replies?.every((reply) => query.schema.safeParse(reply).success);
}

/** Mirrors the query cache on the device, one key an entry, dropping the longest unused. */
export function createSavedCache({ store, storage }) {
  const saved = new Map();
  let timer = null;
  let unsubscribe = null;

  const cachedEntries = () => store.getState()[api.reducerPath].queries;
  // The server can always give it again, so a full disk costs only the offline copy.
  const tolerate = (saving) => saving.catch(() => {});

  async function restore() {
    const usable = [];
    for (const [storageKey, text] of await storage.readAll(FOLDER)) {
      const entry = parseJson(text);
      if (isUsable(entry)) usable.push({ ...entry, size: text.length, storageKey });
      else tolerate(storage.remove(storageKey));
    }
    store.dispatch(api.util.upsertQueryEntries(usable));
    for (const { storageKey, size, usedAt } of usable) {
      const key = storageKey.slice(FOLDER.length);
      saved.set(key, { data: cachedEntries()[key]?.data, size, usedAt });
    }
    unsubscribe = store.subscribe(() => (timer ??= setTimeout(save, SAVE_DELAY)));
  }

  function saveEntry(key, { endpointName, originalArgs: arg, data, startedTimeStamp: usedAt }) {
    const value = savedQueries.get(endpointName).isPaged ? firstPages(data) : data;
    const text = JSON.stringify({ format: FORMAT, endpointName, arg, value, usedAt });
    saved.set(key, { data, size: text.length, usedAt });
    tolerate(storage.save(FOLDER + key, text));
  }

  function forget(key) {
    saved.delete(key);
    tolerate(storage.remove(FOLDER + key));
  }

  function evictOverflow(entries) {
    const lastUse = (key) =>
      ALWAYS_KEPT.includes(entries[key].endpointName) ? Number.MAX_VALUE : saved.get(key).usedAt;
    let characters = 0;
    [...saved.keys()]
      .sort((a, b) => lastUse(b) - lastUse(a))
      .forEach((key, rank) => {
        characters += saved.get(key).size;
        if (rank < CACHE_MAX_ENTRIES && characters <= CACHE_MAX_CHARACTERS) return;
        forget(key);
        const { endpointName, originalArgs } = entries[key];
        store.dispatch(
          api.util.removeQueryData(endpointName, originalArgs, { onlyIfUnused: true }),
        );
      });
  }

  function save() {
    clearTimeout(timer);
    timer = null;
    if (!unsubscribe) return;
    const entries = cachedEntries();
    const isWorthSaving = (entry) =>
      entry?.data && savedQueries.has(entry.endpointName) && !isGone(entry.error);
    for (const key of saved.keys()) if (!isWorthSaving(entries[key])) forget(key);
    const changed = Object.entries(entries).filter(
      ([key, entry]) => isWorthSaving(entry) && saved.get(key)?.data !== entry.data,
    );
    for (const [key, entry] of changed) saveEntry(key, entry);
    if (changed.length > 0) evictOverflow(entries);
  }

  function stop() {
    clearTimeout(timer);
    unsubscribe?.();
    unsubscribe = null;
  }

  return { restore, save, stop };
}
