import websocket from '@fastify/websocket';
import { SECOND } from '#core/time.js';
import { findSessionStatus } from '../models/sessions.js';
import { createSharedCommits } from '../services/sharedCommits.js';
import { takeFrames } from './frames.js';
import { createHub } from './hub.js';
import { CLOSE_CODES, FRAME_MAX_BYTES } from './limits.js';
import { createLink } from './link.js';
import { createPostWatch } from './postWatch.js';
import { createRelay, dismissUnlessActive } from './relay.js';

/** Lets the server take WebSockets. It comes before every route, as any may be asked to upgrade. */
export const allowUpgrades = (app) =>
  app.register(websocket, {
    options: {
      maxPayload: FRAME_MAX_BYTES,
      closeTimeout: 2 * SECOND,
      // One frame a turn of the event loop, so that one socket's burst cannot hold up the others.
      allowSynchronousEvents: false,
      handleProtocols: (offered) => offered.has('bearer') && 'bearer',
    },
    errorHandler(error, socket, request) {
      // After a breach of the protocol, ws itself closes with the code that names it.
      if (error.code?.startsWith('WS_ERR')) return;
      request.log.error({ err: error }, 'Socket failed');
      socket.terminate();
    },
    preClose(done) {
      for (const socket of this.websocketServer.clients) {
        socket.close(CLOSE_CODES.serverStopping, 'serverStopping');
      }
      this.websocketServer.close(() => done());
    },
  });

/** Starts following the change log, and returns what serves each new socket. */
export async function acceptSockets(app) {
  const { parts } = app;
  const hub = createHub(parts);
  const transactAs = createSharedCommits(parts);
  const postWatch = createPostWatch(parts, hub);
  // After changes were missed, each app must sign in again and read afresh.
  const closeAll = () => app.websocketServer.clients.forEach((socket) => socket.terminate());
  await parts.changeLog.follow(createRelay(parts, { hub, postWatch }), closeAll);
  app.addHook('preClose', async () => postWatch.stop());

  return async function serve(socket, { viewer, sessionId }) {
    // A browser never sees why a handshake failed, so a bad token is refused once the socket is open.
    if (!viewer) return socket.close(CLOSE_CODES.signInEnded, 'signInEnded');

    const link = createLink(socket, { userId: viewer.id, sessionId });
    hub.add(link);
    socket.on('close', () => hub.remove(link));
    takeFrames(parts, socket, { link, hub, transactAs });
    // Read afresh: the log may have passed a sign-out or a suspension during the handshake.
    dismissUnlessActive(link, await findSessionStatus(parts.db, sessionId));
  };
}
