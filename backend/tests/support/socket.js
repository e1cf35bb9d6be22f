import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/**
 * Opens `/socket` with a member's token. `frames` holds all that came, `closed` resolves to the
 * close code, and `options` go to `ws`.
 */
export async function openSocket(address, { token } = {}, { protocols, ...options } = {}) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const wire = new WebSocket(`${address.replace(/^http/, 'ws')}/socket`, protocols, {
    headers,
    ...options,
  });
  wire.setMaxListeners(0);
  const frames = [];
  const taken = new Set();
  const closed = new Promise((resolve) => wire.on('close', resolve));
  wire.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  await once(wire, 'open');

  /** The first frame that matches and was not taken before. Rejects if the socket closes first. */
  async function take(matches) {
    for (;;) {
      const frame = frames.find((candidate) => !taken.has(candidate) && matches(candidate));
      if (frame) {
        taken.add(frame);
        return frame;
      }
      if (wire.readyState === WebSocket.CLOSED) throw new Error(`Closed with ${await closed}`);
      await Promise.race([once(wire, 'message'), closed]);
    }
  }

  const socket = {
    wire,
    frames,
    closed,
    send: (event, data) => wire.send(JSON.stringify({ event, data })),

    /** The data of the next `event` that `matches`. */
    next: async (event, matches = () => true) =>
      (await take((frame) => frame.event === event && matches(frame.data))).data,

    /** The data of every `event` so far. */
    all: (event) => frames.filter((frame) => frame.event === event).map(({ data }) => data),

    /** Sends a message, and resolves to it as stored or to the refusal. */
    async say(conversationId, text, { clientId = randomUUID(), ...more } = {}) {
      socket.send('message:send', { conversationId, clientId, text, ...more });
      return (await take(({ data }) => data.clientId === clientId)).data;
    },

    /** Resolves once the server has acted on all that was sent, as it answers frames in order. */
    async settle() {
      const clientId = randomUUID();
      socket.send('no such event', { clientId });
      frames.splice(frames.indexOf(await take(({ data }) => data.clientId === clientId)), 1);
    },

    /** Sends a frame, and resolves to its refusal as in `'404 notFound'`, or to `'ok'`. */
    async outcome(event, data) {
      const before = socket.all('error').length;
      socket.send(event, data);
      await socket.settle();
      const error = socket.all('error')[before];
      return error ? `${error.status} ${error.code}` : 'ok';
    },

    close() {
      wire.close();
      return closed;
    },
  };
  return socket;
}
