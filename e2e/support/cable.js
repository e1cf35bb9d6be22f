import { once } from 'node:events';
import net from 'node:net';

/**
 * A TCP relay to the server that can be cut. Playwright's offline mode only stalls an open
 * WebSocket, which would let a broken queue pass.
 */
export async function layCable(serverAddress) {
  const { hostname, port } = new URL(serverAddress);
  const sockets = new Set();
  let isCut = false;

  const relay = net.createServer((near) => {
    if (isCut) return near.destroy();
    const far = net.connect(Number(port), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.pipe(to);
      from.on('error', () => to.destroy());
      from.on('close', () => sockets.delete(from));
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    address: `http://127.0.0.1:${relay.address().port}`,
    cut,
    mend: () => (isCut = false),
    close() {
      cut();
      relay.close();
    },
  };
}
