import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { MINUTE } from '#core/time.js';
import { replyNotFound, replyWithError } from './http/errorReplies.js';
import { addGuards } from './http/guards.js';
import { loggingOptions } from './http/logging.js';
import { closeConnectionsOnShutdown } from './http/shutdown.js';
import { requireSignIn } from './http/signIn.js';
import { serveWebApp } from './http/webApp.js';
import { importAll } from './importAll.js';
import { openParts } from './openParts.js';
import { contextOf } from './services/context.js';
import { openRanking } from './services/ranking.js';
import { rescoreIfBankChanged } from './services/rescoring.js';
import { allowUpgrades } from './socket/acceptSockets.js';

const BODY_MAX_BYTES = 64 * 1024;
/** Long enough for the largest photo to arrive over a slow line. */
const REQUEST_TIMEOUT = 2 * MINUTE;

const openapi = {
  info: { title: 'Personality Dating', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  security: [{ bearer: [] }],
};

/** Many clients send the JSON content type with every request, also those that have no body. */
function acceptEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parse(request, text, done),
  );
}

/** Builds the server without listening. Tests pass their own `clock`, `bank` or `logStream`. */
export async function createApp(config, { logStream, ...overrides } = {}) {
  const app = Fastify({
    bodyLimit: BODY_MAX_BYTES,
    requestTimeout: REQUEST_TIMEOUT,
    handlerTimeout: REQUEST_TIMEOUT,
    trustProxy: config.trustProxy,
    ...loggingOptions(config, logStream),
    frameworkErrors: replyWithError,
  });
  const parts = await openParts(config, { log: app.log, ...overrides });
  app.decorate('parts', parts);
  app.addHook('onClose', parts.close);
  closeConnectionsOnShutdown(app);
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
