import { LogController } from 'fastify';

/** The lines of a stack that name code. Those before them repeat the message. */
function framesOf({ stack = '', message = '' }) {
  const at = stack.indexOf(message);
  const rest = at === -1 ? '' : stack.slice(at + message.length);
  return rest.match(/(?<=^ {4}at ).+/gm) ?? [];
}

/** An error's message and details can quote anything that a member sent, so neither is logged. */
function describeError(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, syscall, table, column, constraint, cause, errors } = error;
  return {
    type: error.constructor.name,
    ...{ code, syscall, table, column, constraint },
    stack: framesOf(error),
    cause: cause instanceof Error ? describeError(cause) : undefined,
    errors: error instanceof AggregateError ? errors.map(describeError) : undefined,
  };
}

/** Left to itself, the logger takes a line's text from the error's message. */
function logMethod([first, text, ...rest], write) {
  const err = first instanceof Error ? first : first?.err;
  const borrowsMessage = err && (text === undefined || text === err.message);
  write.call(this, first, borrowsMessage ? 'Failed' : text, ...rest);
}

/** One line a request, with the route's pattern: a real path can hold a signature or an id. */
class RequestLog extends LogController {
  incomingRequest() {}

  requestCompleted(err, { method, routeOptions, log }, reply) {
    const { statusCode: status, elapsedTime } = reply;
    const line = { method, route: routeOptions.url, status, ms: Math.round(elapsedTime) };
    log.info({ ...line, err: err ?? undefined }, 'Request');
  }
}

/** Fastify's options for a log of JSON lines that holds nothing about any member. */
export const loggingOptions = ({ logLevel }, stream = process.stdout) => ({
  logController: new RequestLog(),
  logger: {
    level: logLevel,
    stream,
    hooks: { logMethod },
    serializers: { err: describeError },
    redact: { paths: ['req', 'path'], remove: true },
  },
});
