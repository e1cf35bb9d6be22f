import { findMessages } from '../models/messages.js';
import { findUserStatuses } from '../models/users.js';
import { contextOf } from '../services/context.js';
import { presentMessage } from '../services/messages.js';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** Closes the socket of a member who is no longer active. A suspended one's app is told to ask why. */
export function dismissUnlessActive(link, status) {
  if (status === 'active') return;
  if (status === 'suspended') link.send('account:changed', {});
  link.close(status === 'suspended' ? 'suspended' : 'signInEnded');
}

/** Makes the follower that turns the change log into frames for this server's sockets. */
export function createRelay(parts, { hub, postWatch }) {
  const RELAY = {
    live({ userIds, event, data }) {
      for (const link of userIds.flatMap(hub.linksOf)) link.send(event, data);
    },
    'message:stored'({ userIds, id }, { messages }) {
      if (!messages.has(id)) return;
      for (const link of userIds.flatMap(hub.linksOf)) {
        const ctx = contextOf(parts, { id: link.userId });
        link.send('message:new', presentMessage(ctx, messages.get(id)));
      }
    },
    'post:changed': ({ id }) => postWatch.changed(id),
    'sessions:ended'({ ids }) {
      for (const link of ids.flatMap(hub.linksOfSession)) link.close('signInEnded');
    },
    'member:changed'({ id }, { users }) {
      if (!users.has(id)) return;
      for (const link of hub.linksOf(id)) dismissUnlessActive(link, users.get(id).status);
    },
  };

  return async function relay(changes) {
    const idsOf = (type, concernsUs) =>
      changes.filter((c) => c.type === type && concernsUs(c.data)).map(({ data }) => data.id);
    const messageIds = idsOf('message:stored', ({ userIds }) => userIds.some(hub.isOnline));
    const userIds = idsOf('member:changed', ({ id }) => hub.isOnline(id));

    // All is read before anything is sent: a batch that fails comes again, and must not double.
    const rows = {
      messages: byId(await findMessages(parts.db, messageIds)),
      users: byId(await findUserStatuses(parts.db, userIds)),
    };
    for (const { type, data } of changes) RELAY[type]?.(data, rows);
  };
}
