import { idParams, pageOf, pageQuery } from '#core/schemas/common.js';
import {
  device,
  notification,
  seenUpTo,
  testNotification,
  unreadCounts,
} from '#core/schemas/notifications.js';
import { route } from '../http/route.js';
import {
  getNotification,
  listNotifications,
  markNotificationsSeen,
  registerDevice,
  triggerTestNotification,
} from '../services/notifications.js';
import { countUnread } from '../services/unread.js';

export default async function notificationRoutes(app) {
  route(
    app,
    'GET /notifications',
    { summary: 'List notifications, newest first', query: pageQuery, reply: pageOf(notification) },
    (ctx, { query }) => listNotifications(ctx, query.cursor),
  );

  route(
    app,
    'GET /notifications/:id',
    { summary: 'Read one notification', params: idParams, reply: notification },
    (ctx, { params }) => getNotification(ctx, params.id),
  );

  route(
    app,
    'PUT /notifications/seen',
    { summary: 'Mark notifications up to a time as seen', body: seenUpTo },
    (ctx, { body }) => markNotificationsSeen(ctx, body),
  );

  route(
    app,
    'POST /notifications/test',
    { summary: 'Raise a test notification in your own open apps', body: testNotification },
    (ctx, { body }) => triggerTestNotification(ctx, body?.target),
  );

  route(
    app,
    'GET /unread',
    { summary: 'Count unread conversations, requests and notifications', reply: unreadCounts },
    countUnread,
  );

  route(
    app,
    'POST /devices',
    { summary: 'Register a device for notifications', access: 'active', body: device },
    (ctx, { body }) => registerDevice(ctx, body),
  );
}
