import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { badInput, notFound, Refusal, unavailable } from '../errors.js';
import { outageOf } from '../models/outages.js';

const CODE_BY_STATUS = { 404: 'notFound', 413: 'tooLarge', 415: 'wrongContentType' };
const TIMED_OUT = { code: 'timedOut', message: 'The request took too long.' };

function explainInvalidInput({ validation: [issue], validationContext }) {
  const field = issue.instancePath.slice(1) || validationContext;
  const { code, values } = issue.params.params ?? {};
  return code
    ? badInput(code, issue.message, { field, ...values })
    : badInput('invalidInput', `${field}: ${issue.message}`, { field });
}

/** What the client is told of an error. Faults of our own are logged and never described. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) return explainInvalidInput(error);
  const status = error.statusCode;
  if (status >= 400 && status < 500) {
    return new Refusal(status, CODE_BY_STATUS[status] ?? 'invalidInput', error.message);
  }
  const outage = error.code === 'FST_ERR_HANDLER_TIMEOUT' ? TIMED_OUT : outageOf(error);
  log.error({ err: error }, outage?.message ?? 'Request failed');
  if (outage) return unavailable(outage.code, outage.message);
  return new Refusal(500, 'serverError', 'Something went wrong, try again.');
}

export function replyWithError(error, request, reply) {
  const { status, code, message, values } = toRefusal(error, request.log);
  return reply.code(status).send({ error: { code, message, values } });
}

export const replyNotFound = (request, reply) => replyWithError(notFound(), request, reply);
