import { SECOND } from '#core/time.js';

export const FRAME_MAX_BYTES = 64 * 1024;
export const SOCKETS_PER_MEMBER = 10;
export const HEARTBEAT_INTERVAL = 30 * SECOND;
/** What may wait for a reader before it is cut off. It catches up over HTTP when it returns. */
export const UNREAD_MAX_BYTES = 1024 * 1024;

/** Frames that a member may send, over all their sockets on one server. */
export const FRAME_RATE = { burst: 60, perSecond: 10 };
/** Frames over that rate that are answered with a refusal before the socket is closed. */
export const REFUSAL_RATE = { burst: 100, perSecond: 1 };

export const CLOSE_CODES = {
  serverStopping: 1001,
  signInEnded: 4401,
  suspended: 4403,
  tooManySockets: 4409,
  flooding: 4429,
};
