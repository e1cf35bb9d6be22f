import { done, errorReply } from '#core/schemas/common.js';
import { contextOf, transact } from '../services/context.js';
import { onlyOnce } from '../services/idempotency.js';
import { checkAccess } from '../services/visibility/access.js';

const withoutUndefined = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => value !== undefined));

/**
 * Declares a route, as in `route(app, 'PUT /passes/:userId', options, handle)`.
 *
 * - `summary`, and the zod schemas `params`, `query`, `body` and `reply`.
 * - `access`: see `checkAccess`. By default the caller is an active, onboarded member.
 * - `rateLimit`: in place of the general one.
 * - `prepare(ctx, request)`: slow work that must stay outside the transaction.
 * - `handle(ctx, { params, query, body, prepared })` returns the reply.
 *
 * A signed-in write is one transaction, and a POST among them honours `Idempotency-Key`.
 */
export function route(app, signature, options, handle) {
  const [method, url] = signature.split(' ');
  const { summary, access = 'member', params, query, body, reply = done } = options;

  async function handler(request) {
    const ctx = contextOf(app.parts, access === 'public' ? null : request.viewer);
    const input = { params: request.params, query: request.query, body: request.body };
    const prepared = await options.prepare?.(ctx, request);
    const run = async (context) => (await handle(context, { ...input, prepared })) ?? {};
    if (method === 'GET' || access === 'public') return run(ctx);

    return transact(ctx, (tx) => {
      checkAccess(tx.viewer, access);
      const key = method === 'POST' && request.headers['idempotency-key'];
      return key ? onlyOnce(tx, { key, request: [url, input] }, () => run(tx)) : run(tx);
    });
  }

  app.route({
    method,
    url,
    config: withoutUndefined({ access, rateLimit: options.rateLimit }),
    schema: withoutUndefined({
      summary,
      security: access === 'public' ? [] : undefined,
      params,
      querystring: query,
      body,
      response: { 200: reply, '4xx': errorReply },
    }),
    handler,
  });
}
