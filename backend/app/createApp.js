import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { replyNotFound, replyWithError } from './http/errorReplies.js';
import { addGuards } from './http/guards.js';
import { requireSignIn } from './http/signIn.js';
import { serveWebApp } from './http/webApp.js';
import { importAll } from './importAll.js';
import { openParts } from './openParts.js';
import { contextOf } from './services/context.js';
import { openRanking } from './services/ranking.js';
import { rescoreIfBankChanged } from './services/rescoring.js';
import { allowUpgrades } from './socket/acceptSockets.js';

const BODY_MAX_BYTES = 64 * 1024;

const openapi = {
  info: { title: 'Personality Dating', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  security: [{ bearer: [] }],
};

/** Only the route's pattern is logged: a real path can hold a signature or name a question. */
const serializers = { req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }) };

/** Many clients send the JSON content type with every request, also those that have no body. */
function acceptEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parse(request, text, done),
  );
}

/** Builds the server without listening. Tests pass their own `clock` or `bank` in `overrides`. */
export async function createApp(config, overrides) {
  const app = Fastify({
    bodyLimit: BODY_MAX_BYTES,
    logger: { level: config.logLevel, serializers },
    frameworkErrors: replyWithError,
  });
  const parts = await openParts(config, { log: app.log, ...overrides });
  app.decorate('parts', parts);
  app.addHook('onClose', parts.close);
  await rescoreIfBankChanged(contextOf(parts));
  parts.ranking = await openRanking(parts);

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(replyNotFound);
  acceptEmptyJson(app);
  await allowUpgrades(app);
  requireSignIn(app);
  await addGuards(app);
  await app.register(swagger, { openapi, transform: jsonSchemaTransform });

  for (const routes of Object.values(await importAll(new URL('./routes/', import.meta.url)))) {
    await app.register(routes.default);
  }
  await app.register(serveWebApp);
  return app;
}
