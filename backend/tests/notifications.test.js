import { describe, expect, test } from 'vitest';
import { DAY, SECOND } from '#core/time.js';
import { createAccount } from '../app/services/accounts.js';
import { notify } from '../app/services/notifications.js';
import { caughtUp, chattingPair, joinLive, sendMessage, setStatus } from './support/chat.js';
import { comment, react, share, unreact } from './support/posts.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();
const kindsOf = async (member) => (await member.all('/notifications')).map(({ kind }) => kind);

describe('connections', () => {
  test('a request notifies until it is answered, and accepting notifies its sender', async () => {
    const [a, b] = [await joinLive(server), await joinLive(server)];
    const { id } = await a.post('/connections', { userId: b.id });
    const news = await b.socket.next('notification:new');
    expect(await b.get(`/notifications/${news.id}`)).toMatchObject({
      kind: 'connectionRequest',
      target: { type: 'connection', id },
      actor: { id: a.id },
    });
    expect(await a.refusal('GET', `/notifications/${news.id}`)).toBe('404 notFound');
    expect(await b.get('/unread')).toEqual({ conversations: 0, requests: 1, notifications: 1 });

    await b.post(`/connections/${id}/accept`);
    expect([await kindsOf(a), await kindsOf(b)]).toEqual([['connectionAccepted'], []]);
  });

  test('a decline reaches nobody, and neither does asking again', async () => {
    const [a, b] = [await joinLive(server), await server.join()];
    const { id } = await a.post('/connections', { userId: b.id });
    await caughtUp(a);
    const heard = a.socket.frames.length;
    await b.post(`/connections/${id}/decline`);
    await caughtUp(a);
    expect(a.socket.frames.slice(heard).map(({ event }) => event)).toEqual(['notification:test']);

    await a.delete(`/connections/${id}`);
    await a.post('/connections', { userId: b.id });
    expect([await kindsOf(a), await kindsOf(b)]).toEqual([[], []]);
  });
});

describe('grouping', () => {
  test('the messages of a conversation share a notification, which reading marks as seen', async () => {
    const { a, b, id } = await chattingPair(server);
    await sendMessage(a, id, 'One');
    const last = await sendMessage(a, id, 'Two');
    const shared = { kind: 'message', target: { type: 'conversation', id } };
    expect(await b.all('/notifications')).toMatchObject([{ ...shared, seen: false }]);
    await b.put(`/conversations/${id}/read`, { messageId: last.id });
    expect(await b.all('/notifications')).toMatchObject([{ ...shared, seen: true }]);
  });

  test('reactions group by post, and leave out oneself and hidden members', async () => {
    const [author, ...fans] = await Promise.all([1, 2, 3, 4].map(() => server.join()));
    const post = await share(author);
    await react(author, post, 'heart');
    await Promise.all(fans.slice(0, 2).map((fan) => react(fan, post, 'flower')));
    server.advance(SECOND);
    await react(fans[2], post, 'heart');
    expect(await author.all('/notifications')).toMatchObject([
      { actor: { id: fans[2].id }, othersCount: 2, details: ['flower', 'heart'] },
    ]);

    await setStatus(server, fans[2], 'suspended');
    await fans[1].put(`/blocks/${author.id}`);
    expect(await author.all('/notifications')).toMatchObject([
      { actor: { id: fans[0].id }, othersCount: 0, details: ['flower'] },
    ]);
  });

  test('a reaction taken back leaves the list, and giving it again rings no more', async () => {
    const [author, fan] = [await joinLive(server), await server.join()];
    const post = await share(author);
    await react(fan, post);
    await unreact(fan, post);
    expect(await kindsOf(author)).toEqual([]);
    await react(fan, post);
    await caughtUp(author);
    expect(await kindsOf(author)).toEqual(['reaction']);
    expect(author.socket.all('notification:new')).toHaveLength(1);
  });
});

test('a toggle silences its kind alone, and the message still arrives', async () => {
  const { a, b, id } = await chattingPair(server);
  await b.patch('/preferences', { notify: { message: false } });
  await sendMessage(a, id, 'Quietly');
  await react(a, await share(b));
  expect((await b.socket.next('message:new')).text).toBe('Quietly');
  expect(await kindsOf(b)).toEqual(['reaction']);
});

test('a block clears both members’ notifications for good', async () => {
  const { a, b, id } = await chattingPair(server);
  await sendMessage(a, id, 'Hello');
  await b.put(`/blocks/${a.id}`);
  await b.delete(`/blocks/${a.id}`);
  expect([await kindsOf(a), await kindsOf(b)]).toEqual([[], []]);
});

test('a notification outlives its target, for 90 days', async () => {
  const [author, reader] = [await server.join(), await server.join()];
  const post = await share(author);
  const { id } = await comment(reader, post);
  await author.delete(`/posts/${post.id}`);
  server.advance(89 * DAY);
  await server.runJobs();
  expect(await author.all('/notifications')).toMatchObject([
    { target: { type: 'comment', id, postId: post.id } },
  ]);
  server.advance(2 * DAY);
  await server.runJobs();
  expect(await kindsOf(await server.signIn(author.email))).toEqual([]);
});

test('marking as seen spares what came after the newest one shown', async () => {
  const [author, reader] = [await server.join(), await server.join()];
  const post = await share(author);
  await comment(reader, post);
  const [shown] = await author.all('/notifications');
  server.advance(SECOND);
  await comment(reader, post);
  await author.put('/notifications/seen', { upTo: shown.createdAt });
  expect((await author.all('/notifications')).map(({ seen }) => seen)).toEqual([false, true]);

  server.advance(SECOND);
  await comment(reader, post);
  const [{ id, createdAt }] = await author.all('/notifications');
  await author.put('/notifications/seen', { id, upTo: createdAt });
  expect((await author.all('/notifications')).map(({ seen }) => seen)).toEqual([true, false, true]);
});

test('a push token belongs to whoever registered it last', async () => {
  const [a, b] = [await server.join(), await server.join()];
  const device = { pushToken: 'local:one-phone', platform: 'ios' };
  for (const member of [a, a, b]) await member.post('/devices', device);
  expect(await server.db.selectFrom('devices').selectAll().execute()).toMatchObject([
    { ...device, userId: b.id },
  ]);
});

test('the test trigger reaches the caller’s socket with its target, and stores nothing', async () => {
  const member = await joinLive(server);
  const target = { type: 'post', id: 'any' };
  await member.post('/notifications/test', { target });
  expect(await member.socket.next('notification:test')).toEqual({ target });
  expect(await kindsOf(member)).toEqual([]);
});

test('a notification counts up to 999 others', async () => {
  const author = await server.join();
  const news = { userId: author.id, kind: 'reaction', target: { type: 'post', id: 'post' } };
  const addFans = (count) =>
    server.transact(async (ctx) => {
      for (let fan = 0; fan < count; fan++) {
        const profile = { onboarded: true, displayName: 'Fan', birthDate: '1990-01-01' };
        const viewer = await createAccount(ctx, profile);
        await notify({ ...ctx, viewer }, { ...news, actorId: viewer.id, detail: 'heart' });
      }
    });

  await addFans(999);
  expect(await author.all('/notifications')).toMatchObject([{ othersCount: 998 }]);
  await addFans(3);
  expect(await author.all('/notifications')).toMatchObject([{ othersCount: 999 }]);
});
