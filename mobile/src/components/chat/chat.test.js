import { closeApp, fakeServer, page, refusal } from '../../../tests/fakeServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { conversationOf, echoMessages, messageOf } from '../../../tests/echoSocket';
import { memberOf } from '../../../tests/members';
import { renderSignedIn } from '../../../tests/wholeApp';
import { navigationRef } from '../../navigation/navigationRef';

function chatServer(stored = []) {
  const server = fakeServer({
    'GET /discover': page([]),
    'GET /unread': { conversations: 0, requests: 0, notifications: 0 },
    'GET /conversations': () => page([conversationOf({ lastMessage: stored[0] ?? null })]),
    'GET /conversations/chat': conversationOf(),
    'GET /conversations/chat/messages': () => page(stored),
  });
  return Object.assign(server, { stored: echoMessages(server, stored) });
}

const openChat = (params) => renderSignedIn('Conversation', { conversationId: 'chat', ...params });
const emit = (server, event, data) => act(async () => server.emit(event, data));
const framesOf = (server, event) =>
  server.frames.filter((frame) => frame.event === event).map(({ data }) => data);

async function say(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

test('ticks come only from the server’s word, and never go back', async () => {
  const server = chatServer();
  await openChat();
  await say('  Hello ');
  await screen.findByLabelText('Sent');
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.getByLabelText('Message').props.value).toBe('');

  const receipt = { conversationId: 'chat', userId: 'bea', seq: 1 };
  await emit(server, 'message:read', { ...receipt, userId: 'me' });
  expect(screen.queryByLabelText('Read')).toBeNull();
  await emit(server, 'message:read', receipt);
  await emit(server, 'message:delivered', receipt);
  await screen.findByLabelText('Read');
});

test('unconfirmed messages say "Sending…", and after a restart go again with the same ids', async () => {
  const server = chatServer();
  server.onFrame = null;
  const store = await openChat();
  await say('First');
  await say('Second');
  await screen.findByText('Sending…');
  screen.unmount();
  closeApp(store);

  const stored = echoMessages(server, server.stored);
  await openChat();
  await screen.findByLabelText('Sent');
  await waitFor(() => expect(stored.map(({ text }) => text)).toEqual(['Second', 'First']));
  expect(stored[1].clientId).toBe(framesOf(server, 'message:send')[0].clientId);
});

test('a message is confirmed as delivered anywhere, but as read only in its conversation', async () => {
  const server = chatServer();
  await renderSignedIn();
  server.stored.push(messageOf(1));
  await emit(server, 'message:new', server.stored[0]);
  const receipt = { conversationId: 'chat', messageId: 'message-1' };
  await waitFor(() => expect(framesOf(server, 'message:delivered')).toContainEqual(receipt));

  await act(async () => navigationRef.navigate('Conversation', { conversationId: 'chat' }));
  await waitFor(() => expect(framesOf(server, 'message:read')).toEqual([receipt]));
  await act(async () => navigationRef.navigate('Notifications'));
  await emit(server, 'message:new', messageOf(2));
  expect(framesOf(server, 'message:read')).toEqual([receipt]);
});

test('a refused message keeps its words, and the conversation becomes read-only', async () => {
  const server = chatServer();
  await openChat();
  await screen.findByLabelText('Message');
  server.routes['GET /conversations/chat'] = conversationOf({ readOnly: true });
  server.onFrame = ({ data: { clientId } }) =>
    server.emit('error', { clientId, status: 403, code: 'readOnly' });
  await say('Still there?');

  await screen.findByText("You can't reply.");
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.getByText('Still there?')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Delete' })));
  expect(screen.queryByText('Still there?')).toBeNull();
});

test('a message over the limit stays in the input, with the reason', async () => {
  const server = chatServer();
  await openChat();
  await say('x'.repeat(2001));
  expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(2001);
  expect(framesOf(server, 'message:send')).toEqual([]);
});

test('an offered draft and game join what was typed before', async () => {
  const server = chatServer();
  await openChat();
  fireEvent.changeText(await screen.findByLabelText('Message'), 'So');
  await act(async () => navigationRef.goBack());
  const offer = { conversationId: 'chat', draft: 'I got 3/5', gameId: 'round' };
  await act(async () => navigationRef.navigate('Conversation', offer));
  await act(async () => fireEvent.press(await screen.findByRole('button', { name: 'Send' })));
  await waitFor(() =>
    expect(server.stored).toMatchObject([{ text: 'So\nI got 3/5', gameId: 'round' }]),
  );
});

test('a conversation that is gone says so, although the list still has it', async () => {
  const server = chatServer();
  server.routes['GET /conversations/chat'] = refusal(404, 'notFound');
  await openChat();
  expect(await screen.findByText('This content is no longer available.')).toBeOnTheScreen();
});

test('requests can be declined and cancelled, and a connection removed', async () => {
  const server = chatServer();
  const open = { incoming: 'cai', outgoing: 'dev', accepted: 'bea' };
  const close = ({ params }) => void delete open[params.id];
  Object.assign(server.routes, {
    'POST /connections/:id/decline': close,
    'DELETE /connections/:id': close,
    'GET /connections': ({ query: { state, direction } }) => {
      const id = direction ?? state;
      const row = { id, state, direction: direction ?? 'incoming', conversationId: 'chat' };
      return page(open[id] ? [{ ...row, member: memberOf(open[id]), createdAt: '' }] : []);
    },
  });
  await renderSignedIn('Tabs', { screen: 'Chats', params: { section: 'connections' } });
  const taps = ['Decline', 'Cancel your request to Dev', 'Options for Bea'];
  for (const name of [...taps, 'Remove connection', 'Remove connection']) {
    const button = await screen.findByRole('button', { name });
    await act(async () => void fireEvent.press(button));
  }
  await screen.findByText('No connections yet');
  await waitFor(() => expect(open).toEqual({}));
});
