import { countIncomingRequests } from '../models/connections.js';
import { countUnreadConversations } from '../models/conversations.js';
import { countUnseen } from '../models/notifications.js';

/** What waits for the viewer, for the app's badges. */
export const countUnread = async ({ db, viewer }) => ({
  conversations: await countUnreadConversations(db, viewer.id),
  requests: await countIncomingRequests(db, viewer.id),
  notifications: await countUnseen(db, viewer.id),
});
