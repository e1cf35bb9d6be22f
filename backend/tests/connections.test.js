import { describe, expect, test } from 'vitest';
import { DAY } from '#core/time.js';
import { caughtUp, joinLive } from './support/chat.js';
import { connect } from './support/client.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();
const twoMembers = () => Promise.all([server.join(), server.join()]);
const ask = (from, to) => from.post('/connections', { userId: to.id });
const listed = async (member, state = '') =>
  (await member.all(`/connections${state && `?state=${state}`}`)).map((item) => [
    item.member.id,
    item.state,
  ]);

describe('requests', () => {
  test('an accepted request connects both members and gives them one conversation', async () => {
    const [a, b] = await twoMembers();
    const { id } = await ask(a, b);
    expect(await listed(b, 'pending')).toEqual([[a.id, 'pending']]);
    expect(await a.refusal('POST', `/connections/${id}/accept`)).toBe('403 ownRequest');
    await b.post(`/connections/${id}/accept`);
    const [[ofA], [ofB]] = await Promise.all(
      [a, b].map((m) => m.all('/connections?state=accepted')),
    );
    expect([ofA.member.id, ofB.member.id]).toEqual([b.id, a.id]);
    expect(ofA.conversationId).toBeTruthy();
    expect(ofA.conversationId).toBe(ofB.conversationId);
  });

  test('requests sent at the same moment connect at once', async () => {
    for (let round = 0; round < 10; round++) {
      const [a, b] = await twoMembers();
      await Promise.all([ask(a, b), ask(b, a), ask(a, b)]);
      expect(await listed(a)).toEqual([[b.id, 'accepted']]);
    }
  });

  test('a decline is silent for 30 days, even through cancelling and asking again', async () => {
    const [a, b] = await twoMembers();
    const { id } = await ask(a, b);
    await b.post(`/connections/${id}/decline`);
    expect(await listed(a, 'pending')).toEqual([[b.id, 'pending']]);
    await a.delete(`/connections/${id}`);
    expect(await listed(a)).toEqual([]);
    expect((await ask(a, b)).state).toBe('pending');
    expect(await listed(b)).toEqual([]);

    server.advance(30 * DAY);
    expect(await listed(a)).toEqual([]);
    await ask(a, b);
    expect(await listed(b)).toEqual([[a.id, 'pending']]);
  });

  test('someone who declined can still connect by asking', async () => {
    const [a, b] = await twoMembers();
    await b.post(`/connections/${(await ask(a, b)).id}/decline`);
    expect((await ask(b, a)).state).toBe('accepted');
  });

  test('a third member can do nothing with a request', async () => {
    const [a, b] = await twoMembers();
    const { id } = await ask(a, b);
    const other = await server.join();
    expect(await other.refusal('POST', `/connections/${id}/accept`)).toBe('404 notFound');
    expect(await other.refusal('DELETE', `/connections/${id}`)).toBe('404 notFound');
  });

  test('exactly 50 of 55 simultaneous requests pass, and they page by 20', async () => {
    const a = await server.join();
    const others = await Promise.all(Array.from({ length: 55 }, () => server.join()));
    const replies = await Promise.all(
      others.map(({ id }) => a.send('POST', '/connections', { userId: id })),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(5);
    expect((await a.pages('/connections')).map(({ items }) => items.length)).toEqual([20, 20, 10]);
    server.advance(DAY);
    expect((await ask(a, await server.join())).state).toBe('pending');
  });

  test('a removed connection can be made again, with the same conversation', async () => {
    const [a, b] = await twoMembers();
    const first = await connect(a, b);
    await b.delete(`/connections/${first.connectionId}`);
    expect(await listed(a)).toEqual([]);
    expect((await connect(b, a)).conversationId).toBe(first.conversationId);
    await b.delete(`/connections/${first.connectionId}`);
    expect(await listed(a)).toEqual([[b.id, 'accepted']]);
  });
});

describe('blocks', () => {
  test('a block hides both ways and ends the connection, which unblocking does not restore', async () => {
    const [a, b] = await twoMembers();
    await connect(a, b);
    await a.put(`/blocks/${b.id}`);
    await a.put(`/blocks/${b.id}`);
    expect(await a.refusal('GET', `/users/${b.id}`)).toBe('404 notFound');
    expect(await b.refusal('GET', `/users/${a.id}`)).toBe('404 notFound');
    expect(await b.refusal('POST', '/connections', { userId: a.id })).toBe('404 notFound');
    expect(await a.all('/blocks')).toMatchObject([{ id: b.id, displayName: 'Test member' }]);
    expect(await b.all('/blocks')).toEqual([]);

    await a.delete(`/blocks/${b.id}`);
    expect((await b.get(`/users/${a.id}`)).relation.state).toBe('none');
  });

  test("a stranger's socket never hears who blocked them, and a connection's hears once", async () => {
    const [blocker, stranger, friend] = await Promise.all([
      server.join(),
      joinLive(server),
      joinLive(server),
    ]);
    await connect(friend, blocker);
    await caughtUp(friend);
    const heard = friend.socket.all('connection:changed').length;
    for (const member of [stranger, friend, friend]) {
      await blocker.put(`/blocks/${member.id}`);
      await caughtUp(member);
    }
    expect(JSON.stringify(stranger.socket.frames)).not.toContain(blocker.id);
    expect(friend.socket.all('connection:changed')).toHaveLength(heard + 1);
  });

  test('a block that races an accept leaves no connection', async () => {
    for (let round = 0; round < 10; round++) {
      const [a, b] = await twoMembers();
      const { id } = await ask(a, b);
      await Promise.all([b.send('POST', `/connections/${id}/accept`), a.put(`/blocks/${b.id}`)]);
      await a.delete(`/blocks/${b.id}`);
      expect(await listed(a)).toEqual([]);
    }
  });
});
