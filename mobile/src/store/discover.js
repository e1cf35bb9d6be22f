import * as z from 'zod';
import { discoverCard } from '#core/schemas/users.js';
import { defineAction } from './actions';
import { definePagedList, defineQuery } from './api';
import { isGone } from './failure';
import { defineWrite } from './outbox/writeKinds';
import { putFirst, removeItems } from './pages';

export const discoverList = definePagedList('discover', {
  url: () => '/discover',
  item: discoverCard,
  // The server leaves out everyone already dealt with, so the first page is where the member is.
  restarts: true,
});

export const passCountQuery = defineQuery('passCount', {
  url: () => '/passes/count',
  schema: z.object({ count: z.int() }),
});

export const removeCard = (list, userId) => removeItems(list, ({ id }) => id === userId);

/** `{ card, passed }`. Undoing a pass puts the card back on top. */
export const setPassed = defineWrite('pass', {
  target: ({ card }) => `member:${card.id}`,
  collapse: true,
  request: ({ card, passed }) => ({ method: passed ? 'PUT' : 'DELETE', url: `/passes/${card.id}` }),
  changes: {
    discover: (list, { card, passed }) =>
      passed ? removeCard(list, card.id) : putFirst(list, card),
  },
  // A card brought back is as old as its pass, and the member may have been hidden since.
  refreshes: ({ passed }) => (passed ? ['passCount'] : ['passCount', 'discover']),
  isQuiet: isGone,
});

export const useBringBackPassed = defineAction('bringBackPassed', {
  request: () => ({ method: 'DELETE', url: '/passes' }),
  refreshes: ['discover', 'passCount'],
});
