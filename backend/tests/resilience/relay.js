import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A way to PostgreSQL that can be cut and mended. `url` leads through it. */
export async function startRelay(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isCut = false;

  const server = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.resetAndDestroy();
    const far = connect({ host: target.hostname, port: target.port || 5432, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.pipe(to);
      from.on('error', () => {});
      from.on('close', () => {
        sockets.delete(from);
        to.destroy();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    cut();
    server.close();
  });
  const url = Object.assign(new URL(target), { host: `127.0.0.1:${server.address().port}` }).href;
  return { url, cut, mend: () => (isCut = false) };
}
