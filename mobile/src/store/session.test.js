import {
  closeApp,
  fakeServer,
  openApp,
  page,
  refusal,
  sessionOf,
  signedInStore,
  wrapperOf,
} from '../../tests/fakeServer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { cardOf } from '../../tests/members';
import { discoverList, setPassed } from './discover';
import { request, selectUserId, useAccount, usePagedList, usePreferences } from './index';
import { selectWrites } from './outbox/outboxSlice';
import { saveSession } from './savedSession';
import { signIn, signOut } from './session';

const needsFreshToken = ({ headers }) =>
  headers.Authorization === 'Bearer fresh' ? { ok: true } : refusal(401, 'signedOut');

const memberKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('member/'));

test('requests refused together share one refresh', async () => {
  const server = fakeServer({
    'GET /thing': needsFreshToken,
    'POST /auth/refresh': sessionOf('me', 'fresh'),
  });
  const store = await signedInStore();
  const replies = await Promise.all(
    [1, 2, 3].map(() => store.dispatch(request({ url: '/thing' }))),
  );
  expect(replies).toEqual([{ ok: true }, { ok: true }, { ok: true }]);
  expect(server.sent('POST /auth/refresh')).toHaveLength(1);
});

test('a session renewed by another tab is taken up without a second refresh', async () => {
  const server = fakeServer({ 'GET /thing': needsFreshToken });
  const store = await signedInStore();
  await saveSession(sessionOf('me', 'fresh'));
  expect(await store.dispatch(request({ url: '/thing' }))).toEqual({ ok: true });
  expect(server.sent('POST /auth/refresh')).toEqual([]);
});

test.each([
  ['is lost', () => Promise.reject(new Error('lost')), 0],
  ['meets a server error', refusal(503, 'serverError'), 503],
])('a refresh that %s signs nobody out', async (_name, answer, status) => {
  fakeServer({ 'GET /thing': needsFreshToken, 'POST /auth/refresh': answer });
  const store = await signedInStore();
  await expect(store.dispatch(request({ url: '/thing' }))).rejects.toMatchObject({ status });
  expect(selectUserId(store.getState())).toBe('me');
});

test('a refused refresh returns to Sign-in, and the queue waits for the same member', async () => {
  const server = fakeServer({
    'PUT /passes/:id': needsFreshToken,
    'POST /auth/refresh': refusal(401, 'signedOut'),
  });
  const store = await signedInStore();
  await store.dispatch(setPassed({ card: cardOf('bea'), passed: true }));
  await waitFor(() => expect(selectUserId(store.getState())).toBeNull());

  await store.dispatch(signIn(sessionOf('someone-else', 'fresh')));
  expect(selectWrites(store.getState())).toEqual([]);
  await store.dispatch(signOut());
  expect(server.sent('PUT /passes')).toHaveLength(1);

  await store.dispatch(signIn(sessionOf('me', 'fresh')));
  await waitFor(() => expect(server.sent('PUT /passes')).toHaveLength(2));
});

test('a returning member sees the saved cache while the server is down', async () => {
  const server = fakeServer({ 'GET /discover': page([cardOf('bea')]) });
  const useScreen = () => ({ account: useAccount(), cards: usePagedList(discoverList).items });
  const before = await signedInStore();
  const first = renderHook(useScreen, { wrapper: wrapperOf(before) });
  await waitFor(() => expect(first.result.current.cards).toHaveLength(1));
  first.unmount();
  closeApp(before);
  await waitFor(async () => expect((await memberKeys()).join()).toContain('discover'));

  server.isDown = true;
  const { result } = renderHook(useScreen, { wrapper: wrapperOf(await openApp()) });
  expect(result.current).toMatchObject({ account: { displayName: 'Ada' }, cards: [{ id: 'bea' }] });
  await act(async () => {});
});

test('signing out wipes the member from the device, offline too', async () => {
  const server = fakeServer();
  server.isDown = true;
  const store = await signedInStore();
  await store.dispatch(setPassed({ card: cardOf('bea'), passed: true }));
  expect(await memberKeys()).toHaveLength(1);
  await store.dispatch(signOut());
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the language can be chosen while signed out, and lasts', async () => {
  const server = fakeServer();
  const { result } = renderHook(usePreferences, { wrapper: wrapperOf(await openApp()) });
  await act(() => result.current[1]({ language: 'es' }));
  const later = renderHook(usePreferences, { wrapper: wrapperOf(await openApp()) });
  expect(later.result.current[0].language).toBe('es');
  expect(server.requests).toEqual([]);
});

test('changes to preferences show at once, and go as one request after a time offline', async () => {
  const server = fakeServer({ 'PATCH /preferences': {} });
  const store = await signedInStore();
  const { result } = renderHook(usePreferences, { wrapper: wrapperOf(store) });
  await waitFor(() => expect(server.sockets).toHaveLength(1));
  server.isDown = true;
  await act(() => result.current[1]({ theme: 'rose' }));
  await waitFor(() => expect(store.getState().reachability.isOffline).toBe(true));
  await act(() => result.current[1]({ notify: { game: false } }));
  expect(result.current[0]).toMatchObject({
    theme: 'rose',
    notify: { game: false, message: true },
  });

  server.isDown = false;
  await waitFor(() => expect(selectWrites(store.getState())).toEqual([]));
  expect(server.sent('PATCH').map(({ body }) => body)).toEqual([
    { theme: 'rose', notify: { game: false } },
  ]);
});
