import { SECOND } from '#core/time.js';

export const SHUTDOWN_GRACE = 10 * SECOND;
const CHECK_EVERY_MS = 50;

/** Lets requests finish. Node would then keep their connections open for a next one. */
export function closeConnectionsOnShutdown(app) {
  const { server } = app;
  app.addHook('preClose', async () => {
    if (!server.listening) return;
    const check = setInterval(() => server.closeIdleConnections(), CHECK_EVERY_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
    server.once('close', () => [check, deadline].forEach(clearTimeout));
  });
}
