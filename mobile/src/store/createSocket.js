import { SECOND } from '#core/time.js';
import { openSocket } from '../device/openSocket';
import { API_URL } from '../env';
import { backoff } from './backoff';
import { failure, NO_REPLY } from './failure';
import { parseJson } from './parseJson';
import { renewSession } from './request';
import { selectSession } from './sessionSlice';

const SOCKET_URL = `${API_URL.replace(/^http/, 'ws')}/socket`;
const TOKEN_REFUSED = 4401;
const PATIENCE = 10 * SECOND;

/** Keeps one socket open between `start` and `stop`, reconnecting with backoff. */
export function createSocket({ store: { dispatch, getState }, onOpen, onFrame, onLost }) {
  const asked = new Map();
  let wire = null;
  let openedAt = null;
  let isWanted = false;
  let failures = 0;
  let timer;

  function hangUp() {
    clearTimeout(timer);
    if (wire) {
      wire.onopen = wire.onmessage = wire.onclose = null;
      wire.close();
    }
    wire = openedAt = null;
    asked.forEach(({ reject }) => reject(NO_REPLY));
  }

  function reconnectLater() {
    // A socket that opens only to be closed again must not reset the backoff.
    const wasSteady = openedAt !== null && Date.now() - openedAt > PATIENCE;
    failures = wasSteady ? 1 : failures + 1;
    hangUp();
    timer = setTimeout(connect, backoff(failures));
  }

  function receive({ event, data }) {
    const question = asked.get(data?.clientId);
    if (event === question?.confirmedBy) question.resolve(data);
    if (event === 'error') question?.reject(failure(data.status ?? 400, data.code, data.values));
    onFrame(event, data);
  }

  function connect() {
    hangUp();
    const session = selectSession(getState());
    wire = openSocket(SOCKET_URL, session.token);
    timer = setTimeout(reconnectLater, PATIENCE);
    wire.onopen = () => {
      clearTimeout(timer);
      openedAt = Date.now();
      onOpen();
    };
    wire.onmessage = ({ data }) => {
      const frame = parseJson(data);
      if (frame?.event) receive(frame);
    };
    wire.onclose = ({ code }) => {
      const wasOpen = openedAt !== null;
      reconnectLater();
      // A renewal that fails is tried again when the next connection is refused.
      if (code === TOKEN_REFUSED) dispatch(renewSession(session)).catch(() => {});
      else if (wasOpen) onLost();
    };
  }

  function send(event, data) {
    if (openedAt === null) return false;
    wire.send(JSON.stringify({ event, data }));
    return true;
  }

  /** Sends a frame, and waits for `confirmedBy` or `error` with the same `clientId`. */
  async function ask(event, data, confirmedBy) {
    if (!send(event, data)) throw NO_REPLY;
    // Silence is the only sign of a connection that died without closing.
    const silence = setTimeout(reconnectLater, PATIENCE);
    try {
      return await new Promise((resolve, reject) => {
        asked.set(data.clientId, { confirmedBy, resolve, reject });
      });
    } finally {
      clearTimeout(silence);
      asked.delete(data.clientId);
    }
  }

  return {
    send,
    ask,
    start() {
      if (isWanted) return;
      isWanted = true;
      connect();
    },
    stop() {
      isWanted = false;
      hangUp();
    },
    /** Connects now, without waiting out the backoff. */
    wake: () => isWanted && !wire && connect(),
    /** Gives up a connection whose network has gone. */
    drop: () => wire && reconnectLater(),
  };
}
