import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup } from '@testing-library/react-native';
import { DEFAULT_PREFERENCES } from '#core/schemas/preferences.js';
import { createStore } from '../src/store/createStore';
import { http } from '../src/store/http';
import { restoreSession, signIn } from '../src/store/session';
import { StoreProvider } from '../src/store/storeProvider';
import { installFakeSocket } from './fakeSocket';
import { accountOf, profileOf } from './members';

jest.mock('../src/device/secureStore', () => {
  const storage = require('@react-native-async-storage/async-storage');
  return {
    readSecret: (key) => storage.getItem(`secret/${key}`),
    saveSecret: (key, value) => storage.setItem(`secret/${key}`, value),
    deleteSecret: (key) => storage.removeItem(`secret/${key}`),
  };
});
jest.mock('../src/device/randomId', () => ({ randomId: () => require('crypto').randomUUID() }));
jest.mock('../src/device/haptics');
jest.mock('../src/device/location', () => ({
  readLocationPermission: jest.fn(async () => 'undetermined'),
  askLocationPermission: jest.fn(async () => 'granted'),
  readPosition: jest.fn(async () => ({ lat: 40.42, lng: -3.7 })),
}));
jest.mock('../src/device/photos', () => ({
  pickPhotos: jest.fn(async () => [{ id: 'picked', uri: 'file:///picked.jpg' }]),
  photoFormPart: ({ id }) => id,
  keepPhoto: jest.fn(async () => {}),
  reopenPhoto: async (photo) => photo,
  dropPhoto: jest.fn(async () => {}),
}));

export const page = (items, nextCursor = null) => ({ items, nextCursor });

/** Return one from a route to refuse the request. */
export const refusal = (status, code, values) => ({
  status,
  error: { code, message: code, values },
});

export const sessionOf = (userId, token = 'token') => ({
  token,
  refreshToken: `refresh-${token}`,
  userId,
  onboarded: true,
});

const ACCOUNT = 'GET /users/me';

const replyOf = (answer, request) => (typeof answer === 'function' ? answer(request) : answer);

function findRoute(routes, line) {
  for (const [pattern, answer] of Object.entries(routes)) {
    const match = line.match(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    if (match) return { answer, params: { ...match.groups } };
  }
  return { answer: refusal(404, 'notFound') };
}

/**
 * Answers the store's requests. A route such as `'PUT /passes/:id'` is a reply, or a function of
 * `{ params, query, body, headers }` that gives one; a function that throws loses the reply.
 */
export function fakeServer(routes) {
  const server = { routes: { ...routes }, isDown: false, requests: [], sockets: [], frames: [] };
  server.routes['GET /health'] ??= {};
  server.routes[ACCOUNT] ??= accountOf();
  server.routes['GET /users/:id'] ??= ({ params }) => profileOf(params.id);
  server.routes['GET /preferences'] ??= DEFAULT_PREFERENCES;

  // The member's id is `me`, so their account and their profile share one address here.
  async function ownSelf(request) {
    const profile = await replyOf(server.routes['GET /users/:id'], { params: { id: 'me' } });
    return { ...profile, ...(await replyOf(server.routes[ACCOUNT], request)) };
  }

  http.defaults.adapter = async ({ method, url, params: query = {}, data, headers }) => {
    if (server.isDown) throw new Error('Network Error');
    const line = `${method.toUpperCase()} ${url}`;
    const { answer, params } =
      line === ACCOUNT ? { answer: ownSelf } : findRoute(server.routes, line);
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { line, params, query, body, headers };
    server.requests.push(request);
    const reply = await replyOf(answer, request);
    return {
      status: reply?.error ? reply.status : 200,
      data: JSON.stringify(reply ?? {}),
      headers: {},
    };
  };

  /** The requests made so far whose line, such as `PUT /passes/bea`, starts this way. */
  server.sent = (start) => server.requests.filter(({ line }) => line.startsWith(start));
  return Object.assign(server, installFakeSocket(server));
}

const opened = new Set();

/** Stops a store as closing the app would. */
export function closeApp(store) {
  store.dispatch((_dispatch, _getState, { member, reachability }) => {
    member?.stop();
    reachability.stop();
  });
}

/** A new store, started from what the device holds. */
export async function openApp() {
  const store = createStore();
  opened.add(store);
  await store.dispatch(restoreSession());
  return store;
}

export async function signedInStore(userId = 'me') {
  const store = await openApp();
  await store.dispatch(signIn(sessionOf(userId)));
  return store;
}

export async function resetDevice() {
  cleanup();
  opened.forEach(closeApp);
  // Lets saves that have begun finish, so that none lands in the next test.
  await act(async () => {
    for (let turn = 0; turn < 200; turn++) await null;
  });
  // A request that failed meanwhile has started to look for the server again.
  opened.forEach(closeApp);
  opened.clear();
  await AsyncStorage.clear();
}

afterEach(resetDevice);

/** A `wrapper` for `render` and `renderHook`. */
export const wrapperOf = (store) =>
  function Wrapper({ children }) {
    return <StoreProvider store={store}>{children}</StoreProvider>;
  };
