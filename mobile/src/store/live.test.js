import { fakeServer, refusal, sessionOf, signedInStore, wrapperOf } from '../../tests/fakeServer';
import { act, renderHook } from '@testing-library/react-native';
import { MINUTE, SECOND } from '#core/time.js';
import { accountOf } from '../../tests/members';
import { pass } from '../../tests/time';
import { defineWrite, sendLive, useAccount, useLiveConnect, useSession } from './index';
import { selectWrites } from './outbox/outboxSlice';

const say = defineWrite('say', {
  target: () => 'chat',
  keepsText: true,
  frame: (data) => ({ event: 'message:send', data, confirmedBy: 'message:new' }),
});

async function connect(routes, useScreen = useAccount) {
  const server = fakeServer(routes);
  const store = await signedInStore();
  const { result } = renderHook(useScreen, { wrapper: wrapperOf(store) });
  await pass();
  await pass();
  return { server, store, result, writes: () => selectWrites(store.getState()) };
}

beforeEach(() => jest.useFakeTimers());

test('the socket opens with the bearer header, and its events reach the store', async () => {
  const { server, result } = await connect();
  expect(server.sockets.map(({ headers }) => headers)).toEqual([{ Authorization: 'Bearer token' }]);
  server.routes['GET /users/me'] = accountOf({ role: 'moderator' });
  act(() => server.emit('account:changed', {}));
  await pass();
  expect(result.current.role).toBe('moderator');
});

test('it reconnects ever more slowly, and catches up once it is back', async () => {
  const caughtUp = jest.fn();
  const { server } = await connect({}, () => useLiveConnect(caughtUp));
  server.isDown = true;
  act(() => server.closeSocket());
  await pass(5 * MINUTE);
  expect(sendLive('typing', {})).toBe(false);
  expect(server.sockets.length).toBeGreaterThan(10);
  expect(server.sockets.length).toBeLessThan(30);
  server.isDown = false;
  await pass(MINUTE);
  expect(caughtUp).toHaveBeenCalledTimes(2);
  expect(sendLive('typing', {})).toBe(true);
});

test('a refused token is renewed for the next connection', async () => {
  const { server } = await connect({ 'POST /auth/refresh': sessionOf('me', 'fresh') });
  act(() => server.closeSocket(4401));
  await pass(5 * SECOND);
  expect(server.sockets.at(-1).headers.Authorization).toBe('Bearer fresh');
});

test('a refused renewal returns to Sign-in and stops the socket', async () => {
  const { server, result } = await connect(
    { 'POST /auth/refresh': refusal(401, 'signedOut') },
    useSession,
  );
  act(() => server.closeSocket(4401));
  await pass(MINUTE);
  expect(result.current.isSignedIn).toBe(false);
  expect(server.sockets).toHaveLength(1);
});

test('a frame that meets silence goes again on a new connection, with the same client id', async () => {
  const { server, store, writes } = await connect();
  const clientId = await act(() => store.dispatch(say({ text: 'hi' })));
  await pass();
  server.onFrame = ({ data }) => server.emit('message:new', data);
  await pass(MINUTE);
  const frame = { event: 'message:send', data: { text: 'hi', clientId } };
  expect(server.frames).toEqual([frame, frame]);
  expect(server.sockets).toHaveLength(2);
  expect(writes()).toEqual([]);
});

test('an error frame refuses the write that it names', async () => {
  const { server, store, writes } = await connect();
  server.onFrame = ({ data }) =>
    server.emit('error', { clientId: data.clientId, code: 'readOnly' });
  await act(() => store.dispatch(say({ text: 'hi' })));
  await pass(MINUTE);
  expect(writes()).toMatchObject([{ payload: { text: 'hi' }, error: { code: 'readOnly' } }]);
  expect(server.frames).toHaveLength(1);
});
