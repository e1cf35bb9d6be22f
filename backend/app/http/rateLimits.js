import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { HOUR, MINUTE } from '#core/time.js';
import { overLimit } from '../errors.js';
import { countRequest } from '../models/requestCounts.js';
import { keyedHash } from '../secrets.js';

const REQUESTS_PER_MINUTE = 600;

const tooMany = () => overLimit('rateLimited', 'Too many requests. Wait a moment.');

/** An IPv6 customer has a whole block of addresses, which `normalizeIP` counts as one. */
const callerOf = ({ viewer, ip = '', routeOptions }) =>
  viewer && routeOptions.config.access !== 'public' ? viewer.id : normalizeIP(ip);

/**
 * Each server counts in its memory, which turns a flood away cheaply. Hourly limits, such as those
 * on signing in, are also counted in the database, so that they hold across servers and restarts.
 */
export async function addRateLimits(app) {
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: callerOf,
    errorResponseBuilder: tooMany,
  });

  app.addHook('preParsing', async (request) => {
    const { url, config } = request.routeOptions;
    if (config.rateLimit?.timeWindow !== HOUR) return;
    const { db, clock } = app.parts;
    const key = keyedHash(app.parts, 'requests', url, callerOf(request));
    if ((await countRequest(db, key, clock())) > config.rateLimit.max) throw tooMany();
  });
}
