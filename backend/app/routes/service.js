import { about, health } from '#core/schemas/service.js';
import { route } from '../http/route.js';
import { checkHealth } from '../services/health.js';

export default async function serviceRoutes(app) {
  route(
    app,
    'GET /health',
    { summary: 'Check the server and its database', access: 'public', reply: health },
    checkHealth,
  );

  route(
    app,
    'GET /about',
    { summary: 'Learn who runs this community', access: 'public', reply: about },
    ({ config }) => ({
      contact: config.contact,
      codesInTerminal: !config.smtpUrl,
      signIn: config.clientIds,
    }),
  );

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This description', security: [] } },
    async () => app.swagger(),
  );
}
