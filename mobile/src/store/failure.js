/** How every request fails. `status` is 0 when no reply came. */
export const failure = (status, code, values = {}) => ({ status, code, values });

export const NO_REPLY = failure(0, 'network');
export const SERVER_ERROR = failure(500, 'serverError');
export const SIGNED_OUT = failure(401, 'signedOut');
export const NOT_SAVED = failure(0, 'deviceStorage');

/** Whether the same request may well succeed later. Other 429s are daily limits. */
export const isTemporary = ({ status, code }) =>
  status === 0 || status === 401 || status === 408 || status >= 500 || code === 'rateLimited';

/** Whether the server says that the member may no longer see the thing. */
export const isGone = (error) => error?.status === 403 || error?.status === 404;
