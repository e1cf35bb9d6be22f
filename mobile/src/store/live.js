import { useEffect, useEffectEvent } from 'react';

const CONNECTED = Symbol('connected');

const handlers = new Map();
let currentSocket = null;

/** Calls `handler(data, { dispatch, getState })` for each such frame. Returns how to stop. */
export function onLiveEvent(event, handler) {
  if (!handlers.has(event)) handlers.set(event, new Set());
  handlers.get(event).add(handler);
  return () => void handlers.get(event).delete(handler);
}

/** Calls `handler({ dispatch, getState })` each time the socket opens, to catch up. */
export const onLiveConnect = (handler) => onLiveEvent(CONNECTED, (_data, store) => handler(store));

/** `onLiveEvent` for as long as a component is mounted. */
export function useLiveEvent(event, handler) {
  const handle = useEffectEvent(handler);
  useEffect(() => onLiveEvent(event, (data, store) => handle(data, store)), [event]);
}

export const useLiveConnect = (handler) => useLiveEvent(CONNECTED, handler);

/** Sends a frame that may be lost, such as `typing`. Says whether the socket was open. */
export const sendLive = (event, data) => currentSocket?.send(event, data) ?? false;

export function setLiveSocket(socket) {
  currentSocket = socket;
}

export function announce(event, data, store) {
  for (const handler of [...(handlers.get(event) ?? [])]) handler(data, store);
}

export const announceConnect = (store) => announce(CONNECTED, undefined, store);
