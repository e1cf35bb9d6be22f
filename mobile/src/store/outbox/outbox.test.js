import {
  closeApp,
  fakeServer,
  openApp,
  refusal,
  signedInStore,
  wrapperOf,
} from '../../../tests/fakeServer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import * as z from 'zod';
import { MINUTE } from '#core/time.js';
import { heldReply, pass } from '../../../tests/time';
import { dropPhoto, keepPhoto } from '../../device/photos';
import { blockMember } from '../blocks';
import {
  defineQuery,
  defineWrite,
  discardWrite,
  retryWrite,
  useQuery,
  useRefusals,
} from '../index';
import { selectWrites } from './outboxSlice';

const lampQuery = defineQuery('lamp', {
  url: () => '/lamp',
  schema: z.object({ on: z.boolean() }),
});

const setLamp = defineWrite('lamp', {
  target: () => 'lamp',
  collapse: true,
  request: (data) => ({ method: 'PUT', url: '/lamp', data }),
  changes: { lamp: (lamp, wanted) => Object.assign(lamp, wanted) },
});

const writeNote = defineWrite('note', {
  target: ({ to }) => to,
  keepsText: true,
  request: ({ to, text }, { mediaKeys }) => ({ url: `/notes/${to}`, data: { text, mediaKeys } }),
});

const lost = () => Promise.reject(new Error('lost'));
const inTurn =
  (...answers) =>
  (request) => {
    const answer = answers.length > 1 ? answers.shift() : answers[0];
    return typeof answer === 'function' ? answer(request) : answer;
  };
const writesOf = (store) => selectWrites(store.getState());
const textsSent = (server) => server.sent('POST /notes').map(({ body }) => body.text);
const outboxKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/outbox/'));

/** Watches the lamp as a screen would, noting each state that it shows in turn. */
async function watchLamp(store) {
  const shown = [];
  const tell = jest.fn();
  const { result } = renderHook(
    () => {
      useRefusals(tell);
      const query = useQuery(lampQuery);
      if (query.data && query.data.on !== shown.at(-1)) shown.push(query.data.on);
      return query;
    },
    { wrapper: wrapperOf(store) },
  );
  await pass();
  return { shown, tell, refetch: () => act(() => void result.current.refetch()) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('saving', () => {
  test('a write is on the device, under its own key, before it is sent', async () => {
    let keysWhenSent;
    fakeServer({ 'POST /notes/:to': async () => void (keysWhenSent = await outboxKeys()) });
    const store = await signedInStore();
    const id = await store.dispatch(writeNote({ to: 'bea', text: 'hi' }));
    await pass();
    expect(keysWhenSent).toEqual([`member/me/outbox/${id}`]);
    expect(await outboxKeys()).toEqual([]);
  });

  test('a write that the device cannot save is rolled back with a notice, and never sent', async () => {
    const server = fakeServer({ 'GET /lamp': { on: false } });
    const store = await signedInStore();
    const { shown, tell } = await watchLamp(store);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
    expect(await act(() => store.dispatch(setLamp({ on: true })))).toBeNull();
    await pass(MINUTE);
    expect(shown.at(-1)).toBe(false);
    expect(tell).toHaveBeenCalledWith(expect.objectContaining({ code: 'deviceStorage' }));
    expect(server.sent('PUT')).toEqual([]);
  });

  test('writes outlast a restart, in order, and a damaged one costs only itself', async () => {
    const server = fakeServer({ 'POST /notes/:to': {} });
    server.isDown = true;
    const store = await signedInStore();
    const texts = Array.from({ length: 12 }, (_, at) => `note ${at}`);
    for (const text of texts) await store.dispatch(writeNote({ to: 'bea', text }));
    await AsyncStorage.setItem('member/me/outbox/damaged', '{"id":');
    closeApp(store);
    server.isDown = false;
    await openApp();
    await pass();
    expect(textsSent(server)).toEqual(texts);
  });
});

describe('order', () => {
  test('one target waits for its own earlier write, and for no other', async () => {
    const slow = heldReply();
    const server = fakeServer({ 'POST /notes/bea': slow, 'POST /notes/cy': {} });
    const store = await signedInStore();
    for (const note of ['bea 1', 'bea 2', 'cy 1']) {
      await store.dispatch(writeNote({ to: note.split(' ')[0], text: note }));
    }
    await pass();
    expect(textsSent(server)).toEqual(['bea 1', 'cy 1']);
    slow.give({});
    await pass();
    expect(textsSent(server)).toEqual(['bea 1', 'cy 1', 'bea 2']);
  });

  test('a block lands before anything that was waiting is sent', async () => {
    const block = heldReply();
    const server = fakeServer({ 'POST /notes/:to': {}, 'PUT /blocks/:id': block });
    server.isDown = true;
    const store = await signedInStore();
    await store.dispatch(writeNote({ to: 'bea', text: 'hi' }));
    await store.dispatch(blockMember({ userId: 'bea' }));
    await pass();
    server.isDown = false;
    await pass(MINUTE);
    expect([server.sent('PUT /blocks').length, textsSent(server)]).toEqual([1, []]);
    block.give({});
    await pass();
    expect(textsSent(server)).toEqual(['hi']);
  });

  test('rapid changes collapse into the last wanted state', async () => {
    const first = heldReply();
    const server = fakeServer({ 'PUT /lamp': first });
    const store = await signedInStore();
    for (const on of [true, false, true, true, false]) await store.dispatch(setLamp({ on }));
    first.give({});
    await pass();
    expect(server.sent('PUT').map(({ body }) => body.on)).toEqual([true, false]);
  });
});

describe('failures', () => {
  test.each([
    ['a lost reply', lost],
    ['a server error', refusal(500, 'serverError')],
    ['a rate limit', refusal(429, 'rateLimited')],
  ])('%s is retried later under the same key', async (_name, failing) => {
    const server = fakeServer({ 'POST /notes/:to': inTurn(failing, failing, {}) });
    const store = await signedInStore();
    const id = await store.dispatch(writeNote({ to: 'bea', text: 'hi' }));
    await pass();
    expect(server.sent('POST')).toHaveLength(1);
    await pass(MINUTE);
    expect(server.sent('POST').map(({ headers }) => headers['Idempotency-Key'])).toEqual([
      id,
      id,
      id,
    ]);
    expect(writesOf(store)).toEqual([]);
  });

  test('a daily limit rolls back and says why', async () => {
    const limit = heldReply();
    const server = fakeServer({ 'GET /lamp': { on: false }, 'PUT /lamp': limit });
    const store = await signedInStore();
    const { shown, tell } = await watchLamp(store);
    await act(() => store.dispatch(setLamp({ on: true })));
    limit.give(refusal(429, 'tooMany', { max: 5 }));
    await pass(MINUTE);
    expect(shown).toEqual([false, true, false]);
    expect(tell.mock.calls).toEqual([[{ status: 429, code: 'tooMany', values: { max: 5 } }]]);
    expect(server.sent('PUT')).toHaveLength(1);
  });

  test('refused text is kept across a restart, holds up nothing, and can be retried or discarded', async () => {
    const no = refusal(403, 'notAllowed');
    const server = fakeServer({ 'POST /notes/:to': inTurn(no, no, {}) });
    const before = await signedInStore();
    const ids = [];
    for (const text of ['a', 'b', 'c'])
      ids.push(await before.dispatch(writeNote({ to: 'bea', text })));
    await pass();
    closeApp(before);

    const store = await openApp();
    await pass(MINUTE);
    expect(writesOf(store).map(({ payload, error }) => [payload.text, error.status])).toEqual([
      ['a', 403],
      ['b', 403],
    ]);
    store.dispatch(discardWrite(ids[0]));
    store.dispatch(retryWrite(ids[1]));
    await pass();
    expect(textsSent(server)).toEqual(['a', 'b', 'c', 'b']);
    expect(await outboxKeys()).toEqual([]);
  });

  test('photos are kept, uploaded first and once each, then dropped', async () => {
    const stored = (key) => ({ key, url: `/media/${key}` });
    const server = fakeServer({
      'POST /media': inTurn(stored('k1'), lost, stored('k2')),
      'POST /notes/:to': {},
    });
    const store = await signedInStore();
    await store.dispatch(writeNote({ to: 'bea', text: 'look' }, [{ id: 'p1' }, { id: 'p2' }]));
    expect(keepPhoto).toHaveBeenCalledTimes(2);
    await pass(MINUTE);
    expect(server.sent('POST /media')).toHaveLength(3);
    expect(server.sent('POST /notes').map(({ body }) => body.mediaKeys)).toEqual([['k1', 'k2']]);
    expect(dropPhoto).toHaveBeenCalledTimes(2);
  });
});

describe('what the screen shows', () => {
  test('a refetch neither flips a waiting write nor one that landed after the refetch began', async () => {
    const [put, lateGet] = [heldReply(), heldReply()];
    const off = { on: false };
    fakeServer({ 'GET /lamp': inTurn(off, off, lateGet), 'PUT /lamp': put });
    const store = await signedInStore();
    const { shown, refetch } = await watchLamp(store);
    await act(() => store.dispatch(setLamp({ on: true })));
    refetch();
    await pass();
    refetch();
    await pass();
    put.give({});
    await pass();
    lateGet.give(off);
    await pass();
    expect(writesOf(store)).toEqual([]);
    expect(shown).toEqual([false, true]);
  });

  test('a refetch that begins after the write landed has the last word', async () => {
    fakeServer({ 'GET /lamp': { on: false }, 'PUT /lamp': {} });
    const store = await signedInStore();
    const { shown, refetch } = await watchLamp(store);
    await act(() => store.dispatch(setLamp({ on: true })));
    await pass();
    refetch();
    await pass();
    expect(shown).toEqual([false, true, false]);
  });

  test('the cache never holds a write that is still waiting', async () => {
    fakeServer({ 'GET /lamp': { on: false }, 'PUT /lamp': heldReply() });
    const store = await signedInStore();
    const { shown } = await watchLamp(store);
    await act(() => store.dispatch(setLamp({ on: true })));
    expect(shown.at(-1)).toBe(true);
    expect(lampQuery.select()(store.getState()).data).toEqual({ on: false });
  });
});
