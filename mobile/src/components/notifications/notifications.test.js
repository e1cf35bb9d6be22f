import { fakeServer, page, signedInStore } from '../../../tests/fakeServer';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { TOPIC_OF_KIND } from '#core/schemas/notifications.js';
import { conversationOf } from '../../../tests/echoSocket';
import { memberOf } from '../../../tests/members';
import { openWholeApp, renderSignedIn } from '../../../tests/wholeApp';
import { navigationRef } from '../../navigation/navigationRef';
import { describeNotification } from './utils/describeNotification';
import { isTargetOf } from './utils/routeOf';

const notificationOf = (fields) => ({
  id: 'news',
  kind: 'message',
  target: { type: 'conversation', id: 'chat' },
  actor: memberOf('bea'),
  othersCount: 0,
  details: [],
  seen: false,
  createdAt: '2027-01-01T10:00:00.000Z',
  ...fields,
});

const notifyingServer = () =>
  fakeServer({
    'GET /discover': page([]),
    'GET /conversations/chat': conversationOf(),
    'GET /conversations/chat/messages': page([]),
    'GET /notifications/news': notificationOf(),
    'PUT /notifications/seen': {},
    'POST /devices': {},
  });

const tapOn = (data) => ({ notification: { request: { content: { data } } } });
const currentRoute = () => navigationRef.getCurrentRoute();

beforeEach(() => jest.clearAllMocks());

test('the device registers, an event raises an alert, and a tap opens its target', async () => {
  const server = notifyingServer();
  await renderSignedIn();
  await act(async () => server.emit('notification:new', { id: 'news' }));
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  const [[{ content }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(content.body).toBe('Bea sent you a message');
  expect(server.sent('POST /devices')[0].body.pushToken).toMatch(/^local:/);

  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onTap(tapOn(content.data)));
  expect(currentRoute()).toMatchObject({ params: { conversationId: 'chat' } });
  await waitFor(() => expect(server.sent('PUT /notifications/seen')[0].body.id).toBe('news'));
});

test('the conversation in front raises no alert', async () => {
  const server = notifyingServer();
  await renderSignedIn('Conversation', { conversationId: 'chat' });
  await act(async () => server.emit('notification:new', { id: 'news' }));
  expect(server.sent('GET /notifications/news')).toHaveLength(1);
  await act(async () => server.emit('notification:test', {}));
  const bodies = Notifications.scheduleNotificationAsync.mock.calls.map(([a]) => a.content.body);
  expect(bodies).toEqual(['This is a test notification']);
});

test('the tap that started the app opens its target, and is used up', async () => {
  notifyingServer();
  const target = { type: 'comment', id: 'remark', postId: 'gone' };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn(notificationOf({ kind: 'comment', target })),
  );
  openWholeApp(await signedInStore());
  await screen.findByText('This content is no longer available.');
  expect(currentRoute()).toMatchObject({
    name: 'Post',
    params: { postId: 'gone', commentId: 'remark' },
  });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
  [0, ['flower'], 'Bea sent a flower'],
  [0, ['flower', 'heart'], 'Bea sent a flower and a heart'],
  [1, ['heart'], 'Bea and 1 other sent hearts'],
  [3, ['flower'], 'Bea and 3 others sent flowers'],
])('with %i others and %j it reads "%s"', (othersCount, details, sentence) => {
  const reaction = notificationOf({ kind: 'reaction', othersCount, details });
  expect(describeNotification(reaction)).toBe(sentence);
});

test.each(Object.keys(TOPIC_OF_KIND))('a %s names who acted', (kind) => {
  expect(describeNotification(notificationOf({ kind, details: ['heart'] }))).toMatch(/^Bea /);
});

test.each([
  [{ type: 'comment', id: 'remark', postId: 'mine' }, 'Post', { postId: 'mine' }, true],
  [{ type: 'post', id: 'mine' }, 'Post', { postId: 'another' }, false],
  [{ type: 'connection', id: 'pair' }, 'Chats', { section: 'connections' }, true],
  [{ type: 'connection', id: 'pair' }, 'Chats', undefined, false],
])('whether %j leads to %s with %j', (target, name, params, leads) => {
  expect(isTargetOf({ name, params }, { target })).toBe(leads);
});
