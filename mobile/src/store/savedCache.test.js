import { closeApp, fakeServer, openApp, refusal, signedInStore } from '../../tests/fakeServer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { SECOND } from '#core/time.js';
import { pass } from '../../tests/time';
import { accountQuery } from './account';
import { defineQuery } from './api';
import { CACHE_MAX_CHARACTERS, CACHE_MAX_ENTRIES } from './savedCache';

const definition = { url: (id) => `/texts/${id}`, schema: z.object({ text: z.string() }) };
const textQuery = defineQuery('text', definition);
const secretQuery = defineQuery('secret', { ...definition, saved: false });

async function visit(store, query, id) {
  const visiting = store.dispatch(query.initiate(id));
  await pass(SECOND);
  visiting.unsubscribe();
}

async function restart(store) {
  await pass(SECOND);
  closeApp(store);
  const next = await openApp();
  return (query, id) => query.select(id)(next.getState()).data;
}

const savedEntries = async () =>
  AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter((key) => key.includes('/cache/')));

beforeEach(() => jest.useFakeTimers());

test.each([
  ['entries', 10, CACHE_MAX_ENTRIES + 5],
  ['characters', CACHE_MAX_CHARACTERS / 4, 6],
])(
  'past its limit of %s, it drops the oldest but keeps the account',
  async (_limit, length, count) => {
    fakeServer({ 'GET /texts/:id': { text: 'x'.repeat(length) } });
    const store = await signedInStore();
    await visit(store, accountQuery);
    for (let id = 1; id <= count; id++) await visit(store, textQuery, id);
    const cached = await restart(store);
    const saved = await savedEntries();
    expect(saved.length).toBeLessThanOrEqual(CACHE_MAX_ENTRIES);
    expect(saved.map(([, text]) => text).join('').length).toBeLessThanOrEqual(CACHE_MAX_CHARACTERS);
    expect(cached(textQuery, 1)).toBeUndefined();
    expect(cached(textQuery, count).text).toHaveLength(length);
    expect(cached(accountQuery).id).toBe('me');
  },
);

test('it holds neither what is marked unsaved nor what the server has withdrawn', async () => {
  const server = fakeServer({ 'GET /texts/:id': { text: 'hello' } });
  const store = await signedInStore();
  await visit(store, secretQuery, 1);
  await visit(store, textQuery, 1);
  expect(await savedEntries()).toHaveLength(1);
  server.routes['GET /texts/:id'] = refusal(404, 'notFound');
  await visit(store, textQuery, 1);
  expect(await savedEntries()).toEqual([]);
});

test.each([
  ['damaged', (text) => text.slice(0, -4)],
  ['of another format', (text) => text.replace('"format":1', '"format":0')],
  ['of another shape', (text) => text.replace('"hello"', '7')],
])('an entry that is %s is dropped, and the rest are used', async (_name, spoil) => {
  fakeServer({ 'GET /texts/:id': { text: 'hello' } });
  const store = await signedInStore();
  await visit(store, textQuery, 1);
  await visit(store, textQuery, 2);
  const [[key, text]] = await savedEntries();
  await AsyncStorage.setItem(key, spoil(text));
  const cached = await restart(store);
  expect([cached(textQuery, 1), cached(textQuery, 2)]).toEqual([undefined, { text: 'hello' }]);
});
