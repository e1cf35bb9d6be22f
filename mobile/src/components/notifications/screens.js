import { useUnread } from '../../store/unread.js';
import { NotificationsScreen } from './notificationsScreen.js';
import { PushListener } from './pushListener.js';

export default {
  screens: { Notifications: NotificationsScreen },
  SignedIn: PushListener,
  useUnseenCount: () => useUnread().notifications,
};
