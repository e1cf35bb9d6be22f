export const writeKinds = new Map();

/**
 * Declares a kind of write that can wait; docs/app-store.md lists the options. Returns a thunk
 * creator, `(payload, photos)`, which resolves once the write is saved on the device.
 */
export function defineWrite(kind, definition) {
  writeKinds.set(kind, definition);
  const queue =
    (payload, photos = []) =>
    (_dispatch, _getState, { member }) =>
      member.outbox.add(kind, payload, photos);
  return Object.assign(queue, { kind });
}

/** Lets a feature show another feature's write in its own queries: a block in the feed, say. */
export function alsoChanges({ kind }, changes) {
  const definition = writeKinds.get(kind);
  definition.changes = { ...definition.changes, ...changes };
}
