import { once } from 'node:events';
import fc from 'fast-check';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApp } from '../app/createApp.js';
import { pushLive, pushToWatchers } from '../app/services/live.js';
import * as limits from '../app/socket/limits.js';
import { caughtUp, chattingPair, joinLive, setStatus } from './support/chat.js';
import { sharedServer } from './support/server.js';
import { openSocket } from './support/socket.js';

const { CLOSE_CODES } = limits;
const server = sharedServer({ onDisk: true });
const open = (member, options) => openSocket(server.address, member, options);
const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));

/** The sign-in stand-in lifts the limits on floods, so it is switched off once members are in. */
const enforceLimits = () => (server.config.authStandIn = false);
afterEach(() => {
  server.config.authStandIn = true;
  vi.useRealTimers();
});

describe('signing in', () => {
  test('the token may come as a subprotocol, and is not echoed', async () => {
    const member = await server.join();
    const socket = await open({}, { protocols: ['bearer', member.token] });
    expect(socket.wire.protocol).toBe('bearer');
    await caughtUp({ ...member, socket });
  });

  test.each([{}, { token: 'wrong' }])('a socket with %o is closed with 4401', async (member) => {
    const socket = await open(member);
    expect(await socket.closed).toBe(4401);
    expect(socket.frames).toEqual([]);
  });

  test('signing out and deletion close the socket with 4401', async () => {
    const [leaving, deleted] = [await joinLive(server), await joinLive(server)];
    await leaving.post('/auth/sign-out');
    await setStatus(server, deleted, 'deleted');
    expect([await leaving.socket.closed, await deleted.socket.closed]).toEqual([4401, 4401]);
  });

  test('a suspension tells the app and closes its sockets, also later ones', async () => {
    const member = await joinLive(server);
    await setStatus(server, member, 'suspended');
    for (const socket of [member.socket, await open(member)]) {
      expect(await socket.closed).toBe(CLOSE_CODES.suspended);
      expect(socket.all('account:changed')).toHaveLength(1);
    }
  });

  test('someone who has no profile yet can send nothing', async () => {
    const socket = await open(await server.signIn());
    expect(await socket.outcome('typing', { conversationId: 'any' })).toBe('403 notOnboarded');
  });
});

test('two servers on one database carry each other’s messages', async () => {
  const second = await createApp(server.config);
  onTestFinished(() => second.close());
  const address = await second.listen({ host: '127.0.0.1', port: 0 });
  const { a, b, id } = await chattingPair(server);
  const far = await openSocket(address, b);
  const sent = await a.socket.say(id, 'From one');
  expect(await far.next('message:new')).toEqual(sent);
  await b.post('/auth/sign-out');
  expect(await far.closed).toBe(4401);
});

test('a restart closes sockets politely, and remembers client ids', async () => {
  const { a, id } = await chattingPair(server);
  const sent = await a.socket.say(id, 'Once', { clientId: 'kept' });
  await server.restart();
  expect(await a.socket.closed).toBe(CLOSE_CODES.serverStopping);
  expect(await (await open(a)).say(id, 'Once', { clientId: 'kept' })).toEqual(sent);
});

describe('watching a post', () => {
  const changeThrice = (postId) =>
    server.transact((ctx) => times(3, () => pushToWatchers(ctx, postId)));

  test('changes are gathered, and end for a watcher who may no longer see it', async () => {
    const { a, b, connectionId } = await chattingPair(server);
    const { id: postId } = await a.post('/posts', { text: 'Ours', audience: 'connections' });
    const stranger = await joinLive(server);
    expect(await stranger.socket.outcome('post:watch', { postId })).toBe('404 notFound');
    for (const { socket } of [a, b]) await socket.outcome('post:watch', { postId });

    await b.delete(`/connections/${connectionId}`);
    for (let round = 0; round < 2; round++) {
      await changeThrice(postId);
      await a.socket.next('post:changed');
    }
    await Promise.all([a, b, stranger].map(caughtUp));
    const counts = [a, b, stranger].map(({ socket }) => socket.all('post:changed').length);
    expect(counts).toEqual([2, 1, 0]);
  });
});

describe('bad frames', () => {
  test('each gets one refusal, and the socket goes on working', async () => {
    const { a, id } = await chattingPair(server);
    const event = fc.constantFrom('message:send', 'message:read', 'typing', 'constructor', '');
    const frame = fc.oneof(
      fc.string(),
      fc.uint8Array(),
      fc.json(),
      fc.record({ event, data: fc.jsonValue() }).map((value) => JSON.stringify(value)),
    );
    await fc.assert(
      fc.asyncProperty(frame, async (bytes) => {
        a.socket.wire.send(bytes);
        const { status, code } = await a.socket.next('error');
        expect(status).toBe(400);
        expect(['malformedFrame', 'unknownEvent', 'invalidInput']).toContain(code);
      }),
    );
    expect((await a.socket.say(id, 'Still here')).seq).toBe(1);
  });

  test('an oversized frame closes that socket alone, with 1009', async () => {
    const { a, b, id } = await chattingPair(server);
    a.socket.wire.send('x'.repeat(limits.FRAME_MAX_BYTES + 1));
    expect(await a.socket.closed).toBe(1009);
    expect((await b.socket.say(id, 'Unharmed')).seq).toBe(1);
  });
});

describe('limits', () => {
  test('a flood is refused and then closed, while others go on', async () => {
    const [flood, calm] = [await chattingPair(server), await chattingPair(server)];
    enforceLimits();
    times(2000, (n) =>
      flood.a.socket.send('message:send', {
        conversationId: flood.id,
        clientId: `c${n}`,
        text: 'x',
      }),
    );
    expect((await calm.a.socket.say(calm.id, 'Unharmed')).seq).toBe(1);
    expect(await flood.a.socket.closed).toBe(CLOSE_CODES.flooding);
    expect(flood.a.socket.all('error')[0]).toMatchObject({
      status: 429,
      code: 'rateLimited',
      clientId: expect.any(String),
    });
  });

  test('the stand-in lifts the limit on floods', async () => {
    const { a, id } = await chattingPair(server);
    const sent = await Promise.all(times(200, (n) => a.socket.say(id, `${n}`)));
    expect(sent.map(({ seq }) => seq)).toEqual(times(200, (n) => n + 1));
  });

  test('one socket too many closes the member’s oldest', async () => {
    const member = await joinLive(server);
    enforceLimits();
    const newer = await Promise.all(times(limits.SOCKETS_PER_MEMBER, () => open(member)));
    expect(await member.socket.closed).toBe(CLOSE_CODES.tooManySockets);
    await Promise.all(newer.map((socket) => socket.settle()));
  });

  test('a reader that has stopped is cut off', async () => {
    const member = await joinLive(server);
    const { clients } = server.app.websocketServer;
    const served = [...clients].at(-1);
    member.socket.wire.pause();
    const filler = { filler: 'x'.repeat(limits.UNREAD_MAX_BYTES) };
    for (let sent = 0; sent < 100 && clients.has(served); sent++) {
      await server.transact((ctx) => pushLive(ctx, [member.id], 'filler', filler));
      await member.get('/health');
    }
    member.socket.wire.resume();
    expect(await member.socket.closed).toBe(1006);
  });

  test('a socket that misses a heartbeat is cut off, and one that answers stays', async () => {
    const member = await server.join();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const [silent, lively] = [await open(member, { autoPong: false }), await open(member)];
    vi.advanceTimersByTime(limits.HEARTBEAT_INTERVAL);
    await once(lively.wire, 'ping');
    await lively.settle();
    vi.advanceTimersByTime(limits.HEARTBEAT_INTERVAL);
    expect(await silent.closed).toBe(1006);
    await lively.settle();
  });
});
