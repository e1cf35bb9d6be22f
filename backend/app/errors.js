/** A refusal that the client is told of: `code` is for programs, `message` for people. */
export class Refusal extends Error {
  constructor(status, code, message, values) {
    super(message);
    Object.assign(this, { status, code, values });
  }
}

const refusal = (status) => (code, message, values) => new Refusal(status, code, message, values);

export const badInput = refusal(400);
export const notSignedIn = refusal(401);
export const notAllowed = refusal(403);
export const wrongState = refusal(409);
export const tooLarge = refusal(413);
export const wrongFileType = refusal(415);
export const overLimit = refusal(429);
export const unavailable = refusal(503);

/** One reply for what is missing and what is hidden, so that neither can be told from the other. */
export const notFound = () => new Refusal(404, 'notFound', 'This content is no longer available.');

export function orNotFound(value) {
  if (!value) throw notFound();
  return value;
}

/** A mistake of the operator's, which the command line prints as one line. */
export class SetupError extends Error {}
