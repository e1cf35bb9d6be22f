import { member } from '#core/schemas/users.js';
import { definePagedList, refreshEverything } from './api';
import { endOfConnection } from './connections';
import { removeCard } from './discover';
import { defineWrite } from './outbox/writeKinds';
import { removeItems } from './pages';
import { usePagedList } from './queries';

const blocksList = definePagedList('blocks', { url: () => '/blocks', item: member });

export const useBlockedMembers = () => usePagedList(blocksList);

// Never collapsed: a block ends the connection even if an unblock follows it.
const blockWrite = (method, changes) => ({
  target: ({ userId }) => `block:${userId}`,
  urgent: true,
  request: ({ userId }) => ({ method, url: `/blocks/${userId}` }),
  changes,
  onDone: (_payload, { dispatch }) => dispatch(refreshEverything()),
});

/** `{ userId }`. Features hide the member from their own lists with `alsoChanges`. */
export const blockMember = defineWrite(
  'block',
  blockWrite('PUT', {
    ...endOfConnection,
    discover: (list, { userId }) => removeCard(list, userId),
  }),
);

export const unblockMember = defineWrite(
  'unblock',
  blockWrite('DELETE', {
    blocks: (list, { userId }) => removeItems(list, ({ id }) => id === userId),
  }),
);
