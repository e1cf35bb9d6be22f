import { randomUUID } from 'node:crypto';
import { changeUser } from '../../app/services/accounts.js';
import { findUser } from '../../app/models/users.js';
import { connect } from './client.js';
import { openSocket } from './socket.js';

/** A member with an open `socket`. */
export async function joinLive(server, options) {
  const member = await server.join(options);
  return { ...member, socket: await openSocket(server.address, member) };
}

/** Two connected members with open sockets, and their conversation's `id`. */
export async function chattingPair(server) {
  const a = await joinLive(server, { displayName: 'Ana' });
  const b = await joinLive(server, { displayName: 'Ben' });
  const { conversationId, connectionId } = await connect(a, b);
  return { a, b, id: conversationId, connectionId };
}

export const sendMessage = (member, conversationId, text, more) =>
  member.post(`/conversations/${conversationId}/messages`, {
    clientId: randomUUID(),
    text,
    ...more,
  });

/** Resolves once a member's socket has had every event from before the call. */
export async function caughtUp(member) {
  await member.post('/notifications/test');
  await member.socket.next('notification:test');
}

export const setStatus = (server, { id }, status) =>
  server.transact(async (ctx) => changeUser(ctx, await findUser(ctx.db, id), { status }));
