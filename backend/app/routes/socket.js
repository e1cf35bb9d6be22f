import { acceptSockets } from '../socket/acceptSockets.js';

export default async function socketRoutes(app) {
  app.get('/socket', { websocket: true, config: { access: 'public' } }, await acceptSockets(app));
}
