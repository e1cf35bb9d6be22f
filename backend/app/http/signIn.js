import { contextOf } from '../services/context.js';
import { findSignIn } from '../services/sessions.js';
import { checkAccess } from '../services/visibility/access.js';

/** A browser cannot set headers on a WebSocket, so there the token follows `bearer` as a subprotocol. */
const tokenOf = ({ headers }) =>
  /^bearer[, ]+(\S+)$/i.exec(headers.authorization ?? headers['sec-websocket-protocol'] ?? '')?.[1];

/** Every route needs a member unless its config names another `access`. */
export function requireSignIn(app) {
  app.decorateRequest('viewer', null);
  app.decorateRequest('sessionId', null);

  app.addHook('onRequest', async (request) => {
    const token = tokenOf(request);
    if (token) Object.assign(request, await findSignIn(contextOf(app.parts), token));
  });

  // After the rate limit, so that refused requests count too, and before any body is read.
  app.addHook('preParsing', async (request) => {
    if (!request.is404) checkAccess(request.viewer, request.routeOptions.config.access ?? 'member');
  });
}
