/** Replaces WebSocket with one that `server` opens, feeds and closes. */
export function installFakeSocket(server) {
  global.WebSocket = class {
    constructor(_url, _protocols, { headers }) {
      this.headers = headers;
      server.sockets.push(this);
      Promise.resolve().then(() =>
        server.isDown ? this.onclose?.({ code: 1006 }) : this.onopen?.(),
      );
    }

    send(text) {
      const frame = JSON.parse(text);
      server.frames.push(frame);
      Promise.resolve().then(() => server.onFrame?.(frame));
    }

    close() {}
  };

  return {
    emit: (event, data) =>
      server.sockets.at(-1).onmessage?.({ data: JSON.stringify({ event, data }) }),
    closeSocket: (code = 1006) => server.sockets.at(-1).onclose?.({ code }),
  };
}
