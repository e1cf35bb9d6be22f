import { unreadCounts } from '#core/schemas/notifications.js';
import { defineQuery, refresh } from './api';
import { onLiveEvent } from './live';
import { useCached } from './queries';

export const unreadQuery = defineQuery('unread', { url: () => '/unread', schema: unreadCounts });

const NOTHING = { conversations: 0, requests: 0, notifications: 0 };

/** How many conversations, requests and notifications wait for the member. */
export const useUnread = () => useCached(unreadQuery) ?? NOTHING;

for (const event of ['connection:changed', 'notification:new', 'notification:changed']) {
  onLiveEvent(event, (_data, { dispatch }) => dispatch(refresh('unread')));
}
