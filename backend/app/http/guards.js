import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '#core/time.js';
import { overLimit } from '../errors.js';

const REQUESTS_PER_MINUTE = 600;

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // React Native for Web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

export async function addGuards(app) {
  await app.register(helmet, { contentSecurityPolicy });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  if (app.parts.config.authStandIn) return;
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: ({ viewer, ip, routeOptions }) =>
      viewer && routeOptions.config.access !== 'public' ? viewer.id : ip,
    errorResponseBuilder: () => overLimit('rateLimited', 'Too many requests. Wait a moment.'),
  });
}
