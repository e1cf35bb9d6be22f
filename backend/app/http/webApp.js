import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';

const WEB_DIR = fileURLToPath(new URL('../../../web', import.meta.url));

export const hasWebApp = () => existsSync(WEB_DIR);

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

export async function serveWebApp(app) {
  if (!hasWebApp()) return;
  app.addHook('onRoute', (options) => {
    options.config = { ...options.config, access: 'public' };
    options.schema = { hide: true };
  });
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  await app.register(serveFiles, {
    root: WEB_DIR,
    prefix: '/app',
    redirect: true,
    preCompressed: true,
    cacheControl: false,
  });
  app.addHook('onSend', async (request, reply) => {
    const lasts = reply.statusCode < 400 && HASHED_NAME.test(request.url);
    reply.header('cache-control', lasts ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
}
