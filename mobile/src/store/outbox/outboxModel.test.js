import {
  closeApp,
  fakeServer,
  openApp,
  resetDevice,
  signedInStore,
} from '../../../tests/fakeServer';
import fc from 'fast-check';
import * as z from 'zod';
import { MINUTE, SECOND } from '#core/time.js';
import { pass } from '../../../tests/time';
import { defineQuery, defineWrite, selectShown } from '../index';
import { selectWrites } from './outboxSlice';

const roomQuery = defineQuery('room', {
  url: () => '/room',
  schema: z.object({ on: z.boolean(), notes: z.array(z.int()) }),
});

const setLamp = defineWrite('lamp', {
  target: () => 'lamp',
  collapse: true,
  request: (data) => ({ method: 'PUT', url: '/lamp', data }),
  changes: { room: (room, wanted) => Object.assign(room, wanted) },
});

const addNote = defineWrite('note', {
  target: () => 'notes',
  request: (data) => ({ url: '/notes', data }),
  changes: { room: ({ notes }, { note }) => notes.includes(note) || notes.push(note) },
});

const STEPS = ['tap', 'note', 'refetch', 'cut', 'mend', 'loseReply', 'restart', 'wait', 'wait'];

/** A server that acts at once and replies late, so that replies cross. */
function slowRoom(delays) {
  const room = { on: false, notes: [] };
  const keys = new Set();
  const link = { repliesToLose: 0 };
  let turn = 0;
  const late = (work) => async (request) => {
    work(request);
    const reply = JSON.parse(JSON.stringify(room));
    await new Promise((resolve) => setTimeout(resolve, delays[turn++ % delays.length]));
    if (link.repliesToLose === 0) return reply;
    link.repliesToLose--;
    throw new Error('lost');
  };
  const server = fakeServer({
    'GET /room': late(() => {}),
    'PUT /lamp': late(({ body }) => Object.assign(room, body)),
    'POST /notes': late(({ body, headers: { 'Idempotency-Key': key } }) => {
      if (!keys.has(key)) room.notes.push(body.note);
      keys.add(key);
    }),
  });
  return { server, room, link };
}

async function play(steps, delays) {
  const { server, room, link } = slowRoom(delays);
  const wanted = { on: false, notes: [] };
  let store = await signedInStore();
  const refetch = () => void store.dispatch(roomQuery.initiate(undefined, { forceRefetch: true }));
  refetch();
  await pass(MINUTE);

  const perform = {
    tap: () => store.dispatch(setLamp({ on: (wanted.on = !wanted.on) })),
    note: () => store.dispatch(addNote({ note: wanted.notes.push(wanted.notes.length + 1) })),
    refetch,
    cut: () => (server.isDown = true),
    mend: () => (server.isDown = false),
    loseReply: () => link.repliesToLose++,
    wait: () => pass(SECOND),
    async restart() {
      closeApp(store);
      await pass();
      store = await openApp();
    },
  };
  for (const step of steps) {
    await perform[step]();
    await pass();
    expect(selectShown(store.getState(), roomQuery)).toEqual(wanted);
  }

  server.isDown = false;
  await pass(10 * MINUTE);
  expect(selectWrites(store.getState())).toEqual([]);
  expect([room, selectShown(store.getState(), roomQuery)]).toEqual([wanted, wanted]);
}

test('through any outages, lost replies and restarts, the screen shows what was wanted and the server gets it once', async () => {
  jest.useFakeTimers();
  const steps = fc.array(fc.constantFrom(...STEPS), { minLength: 10, maxLength: 40, size: 'max' });
  const delays = fc.array(fc.integer({ min: 1, max: 3 * SECOND }), { minLength: 1 });
  await fc.assert(fc.asyncProperty(steps, delays, play).afterEach(resetDevice), {
    seed: 31,
    numRuns: 60,
  });
});
