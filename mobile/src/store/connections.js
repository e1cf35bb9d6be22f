import { connection, connectionState } from '#core/schemas/connections.js';
import { definePagedList, refresh } from './api';
import { removeCard } from './discover';
import { onLiveEvent } from './live';
import { defineWrite } from './outbox/writeKinds';
import { findItem, removeItems } from './pages';
import { usePagedList } from './queries';

const connectionsList = definePagedList('connections', {
  url: () => '/connections',
  params: (filter) => filter,
  item: connection,
});

/** `filter` is `{ state, direction }`, both optional. */
export const useConnections = (filter) => usePagedList(connectionsList, filter);

const NO_RELATION = { state: 'none', connectionId: null, conversationId: null };

const target = ({ userId }) => `member:${userId}`;
const isWith = (userId) => (item) => item.member.id === userId;
const queriesAbout = (userId) => [
  'connections',
  ['profile', userId],
  ['sharedAnswers', userId],
  ['memberPosts', userId],
];
const refreshes = ({ userId }) => [...queriesAbout(userId), 'conversations', 'games'];

const changeRelation = (change) => (profile, payload, context) => {
  if (profile.id === payload.userId) change(profile.relation, context);
};

export const endOfConnection = {
  connections: (list, { userId }) => removeItems(list, isWith(userId)),
  profile: changeRelation((relation) => Object.assign(relation, NO_RELATION)),
};

const leaveDiscover = (list, { userId }) => removeCard(list, userId);

/** `{ userId }`. Crossed requests connect at once. */
export const requestConnection = defineWrite('requestConnection', {
  target,
  request: ({ userId }) => ({ url: '/connections', data: { userId } }),
  schema: connectionState,
  changes: {
    discover: leaveDiscover,
    profile: changeRelation((relation, { reply }) => {
      const isMutual = ['incoming', 'connected'].includes(relation.state);
      relation.state = isMutual || reply?.state === 'accepted' ? 'connected' : 'requested';
      if (reply) relation.connectionId = reply.id;
    }),
  },
  refreshes,
});

/** This and the next two take `{ connectionId, userId }`. */
export const acceptConnection = defineWrite('acceptConnection', {
  target,
  request: ({ connectionId }) => ({ url: `/connections/${connectionId}/accept` }),
  changes: {
    discover: leaveDiscover,
    connections(list, { userId }, { arg }) {
      if (arg?.state === 'pending') removeItems(list, isWith(userId));
      const accepted = findItem(list, isWith(userId));
      if (accepted) accepted.state = 'accepted';
    },
    profile: changeRelation((relation) => Object.assign(relation, { state: 'connected' })),
  },
  refreshes,
});

export const declineConnection = defineWrite('declineConnection', {
  target,
  request: ({ connectionId }) => ({ url: `/connections/${connectionId}/decline` }),
  changes: { ...endOfConnection, discover: leaveDiscover },
  refreshes,
});

/** Cancels one's own request, or removes a connection. */
export const removeConnection = defineWrite('removeConnection', {
  target,
  request: ({ connectionId }) => ({ method: 'DELETE', url: `/connections/${connectionId}` }),
  changes: endOfConnection,
  refreshes,
});

onLiveEvent('connection:changed', ({ userId }, { dispatch }) =>
  dispatch(refresh(...queriesAbout(userId))),
);
