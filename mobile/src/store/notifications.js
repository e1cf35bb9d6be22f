import { notification } from '#core/schemas/notifications.js';
import { defineAction } from './actions';
import { definePagedList, refresh } from './api';
import { blockMember } from './blocks';
import { onLiveEvent } from './live';
import { alsoChanges, defineWrite } from './outbox/writeKinds';
import { itemsOf, removeItems } from './pages';
import { usePagedList } from './queries';

const notificationsList = definePagedList('notifications', {
  url: () => '/notifications',
  item: notification,
});

export const useNotificationList = () => usePagedList(notificationsList);

/** `{ upTo }` for all up to that time, or with an `id` for that one alone. */
export const markSeen = defineWrite('markSeen', {
  target: ({ id = 'all' }) => `seen:${id}`,
  collapse: true,
  request: (data) => ({ method: 'PUT', url: '/notifications/seen', data }),
  changes: {
    notifications(list, { upTo, id }) {
      for (const item of itemsOf(list)) {
        if (item.createdAt <= upTo && (!id || item.id === id)) item.seen = true;
      }
    },
    unread(counts, { id }) {
      if (!id) counts.notifications = 0;
    },
  },
  refreshes: ['unread'],
  isQuiet: () => true,
});

export const useTestNotification = defineAction('testNotification', {
  request: () => ({ url: '/notifications/test' }),
});

alsoChanges(blockMember, {
  notifications: (list, { userId }) => removeItems(list, ({ actor }) => actor.id === userId),
});

onLiveEvent('notification:changed', (_data, { dispatch }) => dispatch(refresh('notifications')));
