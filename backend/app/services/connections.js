import { DECLINE_SILENCE, REQUESTS_PER_DAY } from '#core/limits.js';
import { toIso } from '#core/time.js';
import { badInput, notAllowed, notFound, wrongState } from '../errors.js';
import {
  findConnection,
  findOpenConnection,
  insertConnection,
  lastDeclinedAt,
  pageConnections,
  updateConnection,
  updateConnectionsBetween,
} from '../models/connections.js';
import { findConversationIds, openConversation } from '../models/conversations.js';
import { endGamesBetween } from '../models/games.js';
import { newId } from '../secrets.js';
import { spendDailyAllowance } from './dailyLimit.js';
import { pushLive } from './live.js';
import { loadMembers } from './members.js';
import { notify, withdrawNotification } from './notifications.js';
import { lockPair, visibleUser } from './visibility/members.js';

const isMine = ({ viewer }, connection) => connection.requesterId === viewer.id;

const otherIdOf = (ctx, connection) =>
  isMine(ctx, connection) ? connection.addresseeId : connection.requesterId;

/** A decline is silent: to its sender the request stays pending. */
const stateOf = (ctx, { state, ...connection }) => ({
  id: connection.id,
  state: state === 'declined' && isMine(ctx, connection) ? 'pending' : state,
});

/** Tells the apps of those who may know of it that two members' standing changed. */
export function announcePair(ctx, otherId, { silently = false } = {}) {
  pushLive(ctx, [ctx.viewer.id], 'connection:changed', { userId: otherId });
  if (!silently) pushLive(ctx, [otherId], 'connection:changed', { userId: ctx.viewer.id });
}

const newsOfRequest = ({ id, requesterId, addresseeId }) => ({
  userId: addresseeId,
  kind: 'connectionRequest',
  actorId: requesterId,
  target: { type: 'connection', id },
});

function checkNotHeld({ viewer }) {
  if (viewer.held)
    throw notAllowed('underReview', 'New connections are paused while we review a report.');
}

async function connect(ctx, request) {
  const pair = [request.requesterId, request.addresseeId];
  await updateConnectionsBetween(ctx.db, pair, { state: 'removed', declinedAt: null });
  await updateConnection(ctx.db, request.id, { state: 'accepted' });
  const conversationId = await openConversation(ctx.db, pair, ctx.now);
  announcePair(ctx, request.requesterId);
  await withdrawNotification(ctx, newsOfRequest(request));
  await notify(ctx, {
    userId: request.requesterId,
    kind: 'connectionAccepted',
    actorId: request.addresseeId,
    target: { type: 'conversation', id: conversationId },
  });
  return { id: request.id, state: 'accepted' };
}

export async function requestConnection(ctx, userId) {
  const { db, viewer, now } = ctx;
  if (userId === viewer.id) throw badInput('self', 'You cannot do this with yourself.');
  await lockPair(ctx, userId);
  await visibleUser(ctx, userId);

  const known = await findOpenConnection(db, viewer.id, userId, now);
  if (known && (known.state === 'accepted' || isMine(ctx, known))) return stateOf(ctx, known);
  checkNotHeld(ctx);
  const crossing = await findOpenConnection(db, userId, viewer.id, now);
  if (crossing) return connect(ctx, crossing);

  await spendDailyAllowance(ctx, {
    kind: 'request',
    max: REQUESTS_PER_DAY,
    code: 'tooManyRequests',
    message: `You can send ${REQUESTS_PER_DAY} connection requests a day.`,
  });
  const request = { id: newId(), requesterId: viewer.id, addresseeId: userId, createdAt: now };
  const declinedAt = await lastDeclinedAt(db, request);
  const silently = declinedAt > now - DECLINE_SILENCE;
  await insertConnection(db, {
    ...request,
    ...(silently ? { state: 'declined', declinedAt } : { state: 'pending' }),
  });
  announcePair(ctx, userId, { silently });
  if (!silently) await notify(ctx, newsOfRequest(request));
  return { id: request.id, state: 'pending' };
}

/** One of the viewer's connections, read again once nothing else can change it. */
async function lockConnection(ctx, id) {
  const connection = await findConnection(ctx.db, id);
  if (![connection?.requesterId, connection?.addresseeId].includes(ctx.viewer.id)) throw notFound();
  await lockPair(ctx, otherIdOf(ctx, connection));
  return findConnection(ctx.db, id);
}

/** The request, if it still waits for the viewer's answer; null if it already has the one wanted. */
async function lockIncomingRequest(ctx, id, wantedState) {
  const request = await lockConnection(ctx, id);
  await visibleUser(ctx, otherIdOf(ctx, request));
  if (isMine(ctx, request))
    throw notAllowed('ownRequest', 'Only the other member can answer this request.');
  if (request.state === wantedState) return null;
  if (request.state !== 'pending')
    throw wrongState('requestClosed', 'This request is no longer open.');
  return request;
}

export async function acceptRequest(ctx, id) {
  const request = await lockIncomingRequest(ctx, id, 'accepted');
  if (!request) return { id, state: 'accepted' };
  checkNotHeld(ctx);
  return connect(ctx, request);
}

export async function declineRequest(ctx, id) {
  const request = await lockIncomingRequest(ctx, id, 'declined');
  if (request) {
    await updateConnection(ctx.db, id, { state: 'declined', declinedAt: ctx.now });
    announcePair(ctx, request.requesterId, { silently: true });
    await withdrawNotification(ctx, newsOfRequest(request));
  }
  return { id, state: 'declined' };
}

/** Ends whatever is open between the viewer and another member. The caller holds the pair's lock. */
export async function disconnect(ctx, otherId) {
  const { db, viewer, now } = ctx;
  // With nothing open on their side, an event would only tell a stranger who blocked them.
  const silently = !(await findOpenConnection(db, otherId, viewer.id, now));
  await updateConnectionsBetween(db, [viewer.id, otherId], { state: 'removed' });
  await endGamesBetween(db, [viewer.id, otherId]);
  announcePair(ctx, otherId, { silently });
}

/** Cancels the viewer's request or removes a connection. On an incoming request it declines. */
export async function removeConnection(ctx, id) {
  const connection = await lockConnection(ctx, id);
  const otherId = otherIdOf(ctx, connection);
  if (connection.state === 'accepted') await disconnect(ctx, otherId);
  else if (isMine(ctx, connection)) {
    await updateConnection(ctx.db, id, { state: 'removed' });
    announcePair(ctx, otherId, { silently: connection.state !== 'pending' });
    if (connection.state === 'pending') await withdrawNotification(ctx, newsOfRequest(connection));
  } else if (connection.state === 'pending') await declineRequest(ctx, id);
}

export async function relationTo(ctx, userId) {
  const { db, viewer, now } = ctx;
  const connection = await findOpenConnection(db, viewer.id, userId, now);
  if (connection?.state === 'accepted') {
    const conversationIds = await findConversationIds(db, viewer.id, [userId]);
    return {
      state: 'connected',
      connectionId: connection.id,
      conversationId: conversationIds.get(userId),
    };
  }
  const requestState = connection && (isMine(ctx, connection) ? 'requested' : 'incoming');
  return {
    state: requestState ?? 'none',
    connectionId: connection?.id ?? null,
    conversationId: null,
  };
}

export async function listConnections(ctx, filter) {
  const page = await pageConnections(ctx.db, ctx.viewer.id, ctx.now, filter);
  const otherIds = page.items.map((connection) => otherIdOf(ctx, connection));
  const members = await loadMembers(ctx, otherIds);
  const conversationIds = await findConversationIds(ctx.db, ctx.viewer.id, otherIds);
  const items = page.items.map((connection, at) => ({
    ...stateOf(ctx, connection),
    direction: isMine(ctx, connection) ? 'outgoing' : 'incoming',
    member: members.get(otherIds[at]),
    conversationId: conversationIds.get(otherIds[at]) ?? null,
    createdAt: toIso(connection.createdAt),
  }));
  return { ...page, items: items.filter(({ member }) => member) };
}
