import * as z from 'zod';
import { clientId } from '#core/schemas/chat.js';
import { badInput, overLimit } from '../errors.js';
import { toRefusal } from '../http/errorReplies.js';
import { checkAccess } from '../services/visibility/access.js';
import { createAllowance } from './allowance.js';
import { CLIENT_EVENTS } from './clientEvents.js';
import { REFUSAL_RATE } from './limits.js';

const envelope = z.object({ event: z.string(), data: z.looseObject({}) });

function readFrame(bytes) {
  try {
    return envelope.parse(JSON.parse(bytes));
  } catch {
    return null;
  }
}

function checkData(schema, given) {
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const [{ params, path, message }] = error.issues;
  if (params?.code) throw badInput(params.code, message, params.values);
  throw badInput('invalidInput', `${path.join('.')}: ${message}`);
}

async function act(frame, { link, hub, transactAs }) {
  if (!frame) throw badInput('malformedFrame', 'A frame is JSON of the form { event, data }.');
  if (!Object.hasOwn(CLIENT_EVENTS, frame.event)) {
    throw badInput('unknownEvent', 'There is no such event.');
  }
  const event = CLIENT_EVENTS[frame.event];
  const data = checkData(event.data, frame.data);
  const result = await transactAs(link.userId, (ctx) => {
    checkAccess(ctx.viewer, 'member');
    return event.handle(ctx, data);
  });
  event.after?.(result, { link, hub });
}

/**
 * Acts on a socket's frames one at a time, in order. Nothing more is read while any wait,
 * so a fast sender fills its own buffers and not the server's memory.
 */
export function takeFrames(parts, socket, { link, hub, transactAs }) {
  const refusals = createAllowance(REFUSAL_RATE, parts.clock);
  let turn = Promise.resolve();
  let waiting = 0;

  function refuse(frame, error) {
    const { status, code, message, values } = toRefusal(error, parts.log);
    const about = { clientId: clientId.safeParse(frame?.data.clientId).data };
    link.send('error', { ...about, status, code, message, values });
  }

  function refuseFlood(frame) {
    if (!refusals.spend()) return link.close('flooding');
    refuse(frame, overLimit('rateLimited', 'Too many frames. Wait a moment.'));
  }

  socket.on('ping', () => hub.maySend(link) || refuseFlood(null));

  socket.on('message', (bytes) => {
    if (!link.isOpen()) return;
    const frame = readFrame(bytes);
    if (!hub.maySend(link)) return refuseFlood(frame);

    if (waiting++ > 0) socket.pause();
    turn = turn
      .then(() => act(frame, { link, hub, transactAs }))
      .catch((error) => refuse(frame, error))
      .finally(() => --waiting === 0 && socket.resume());
  });
}
