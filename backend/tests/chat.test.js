import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cleanText } from '#core/schemas/common.js';
import { caughtUp, chattingPair, joinLive, sendMessage, setStatus } from './support/chat.js';
import { connect } from './support/client.js';
import { sharedServer } from './support/server.js';
import { openSocket } from './support/socket.js';

const server = sharedServer();
const history = (member, id) => member.all(`/conversations/${id}/messages`);
const textsOf = (messages) => messages.map(({ text }) => text);

describe('sending', () => {
  test('a message reaches both members, on each of their sockets, and nobody else', async () => {
    const { a, b, id } = await chattingPair(server);
    const [tablet, stranger] = [await openSocket(server.address, b), await joinLive(server)];
    const sent = await a.socket.say(id, '  Hello  ');
    expect(sent).toMatchObject({ senderId: a.id, text: 'Hello', seq: 1, status: 'sent' });
    expect(await b.socket.next('message:new')).toEqual(sent);
    expect(await tablet.next('message:new')).toEqual(sent);
    expect(await b.all('/conversations')).toMatchObject([
      { id, member: { id: a.id }, unreadCount: 1, readOnly: false, lastMessage: sent },
    ]);
    await caughtUp(stranger);
    expect(stranger.socket.all('message:new')).toEqual([]);
  });

  test('one client id stores one message, even from two sockets at once', async () => {
    const { a, b, id } = await chattingPair(server);
    const other = await openSocket(server.address, a);
    const repeats = await Promise.all([
      a.socket.say(id, 'Once', { clientId: 'same' }),
      other.say(id, 'Once', { clientId: 'same' }),
      sendMessage(a, id, 'Once', { clientId: 'same' }),
    ]);
    expect(new Set(repeats.map((message) => message.id)).size).toBe(1);
    await sendMessage(b, id, 'Mine too', { clientId: 'same' });
    await caughtUp(b);
    expect(textsOf(b.socket.all('message:new'))).toEqual(['Once', 'Mine too']);
  });

  test('messages that cross keep one order for both, and page by 20', async () => {
    const { a, b, id } = await chattingPair(server);
    const numbers = Array.from({ length: 23 }, (_, n) => String(n));
    await Promise.all([a, b].flatMap(({ socket }) => numbers.map((n) => socket.say(id, n))));
    await Promise.all([a, b].map(caughtUp));

    const pages = await a.pages(`/conversations/${id}/messages`);
    expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 6]);
    const stored = pages.flatMap(({ items }) => items).reverse();
    expect(a.socket.all('message:new')).toEqual(stored);
    expect(b.socket.all('message:new')).toEqual(stored);
    expect(textsOf(stored.filter(({ senderId }) => senderId === a.id))).toEqual(numbers);
  });

  test('markup, SQL and control characters stay text', async () => {
    const { a, b, id } = await chattingPair(server);
    const typed = fc.string({ unit: 'binary', maxLength: 60 }).map((text) => `x${text}`);
    const examples = [['<img src=x onerror=alert(1)>'], ["'); drop table messages; --"], ['a\0b']];
    await fc.assert(
      fc.asyncProperty(typed, async (text) => {
        await a.socket.say(id, text);
        const { items } = await b.get(`/conversations/${id}/messages`);
        expect(items[0].text).toBe(cleanText(text));
      }),
      { numRuns: 25, examples },
    );
  });

  test('the limit is 2,000 characters, and an empty message is refused', async () => {
    const { a, id } = await chattingPair(server);
    expect((await a.socket.say(id, '🌸'.repeat(2000))).seq).toBe(1);
    expect(await a.socket.say(id, 'x'.repeat(2001))).toMatchObject({ code: 'textTooLong' });
    expect(await a.socket.say(id, ' \n ')).toMatchObject({ status: 400, code: 'textEmpty' });
  });

  test('a photo must be one’s own upload, and each member gets their own link', async () => {
    const { a, b, id } = await chattingPair(server);
    const { key } = await a.upload();
    expect((await b.socket.say(id, '', { mediaKey: key })).code).toBe('unknownPhoto');
    const sent = await a.socket.say(id, '', { mediaKey: key });
    const { photoUrl } = await b.socket.next('message:new');
    expect(photoUrl).not.toBe(sent.photoUrl);
    expect((await b.send('GET', photoUrl)).status).toBe(200);

    await a.put(`/blocks/${b.id}`);
    expect((await b.send('GET', photoUrl)).status).toBe(404);
    expect(await history(b, id)).toMatchObject([{ hasPhoto: true, photoUrl: null }]);
  });

  test('a game can be shared only with its other player', async () => {
    const { a, b, id } = await chattingPair(server);
    const third = await server.join();
    await connect(a, third);
    const ask = (partner) =>
      a.post('/games', { mode: 'ask', partnerId: partner.id, customQuestion: 'Why?' });
    const [ours, theirs] = [await ask(b), await ask(third)];
    expect((await a.socket.say(id, '', { gameId: ours.id })).gameId).toBe(ours.id);
    expect((await a.socket.say(id, '', { gameId: theirs.id })).code).toBe('notFound');
  });

  test('the change log never holds a member’s words', async () => {
    const { a, id } = await chattingPair(server);
    await a.socket.say(id, 'marmalade');
    const changes = await server.db.selectFrom('changes').selectAll().execute();
    expect(JSON.stringify(changes)).not.toContain('marmalade');
  });
});

describe('ticks and typing', () => {
  test('ticks follow the recipient’s word and never go back', async () => {
    const { a, b, id } = await chattingPair(server);
    const sent = [];
    for (const text of ['1', '2', '3']) sent.push(await a.socket.say(id, text));
    const upTo = (at) => ({ conversationId: id, messageId: sent[at].id });
    const statuses = async () => (await history(a, id)).map(({ status }) => status).reverse();

    await a.socket.outcome('message:read', upTo(2));
    expect(await statuses()).toEqual(['sent', 'sent', 'sent']);

    b.socket.send('message:delivered', upTo(1));
    expect(await a.socket.next('message:delivered')).toMatchObject({ userId: b.id, seq: 2 });
    await b.socket.outcome('message:read', upTo(0));
    await b.socket.outcome('message:delivered', upTo(0));
    expect(await statuses()).toEqual(['read', 'delivered', 'sent']);
    expect((await b.get(`/conversations/${id}`)).unreadCount).toBe(2);
    expect((await b.get('/unread')).conversations).toBe(1);

    await b.put(`/conversations/${id}/read`, upTo(2));
    expect(await statuses()).toEqual(['read', 'read', 'read']);
    expect(await b.get('/unread')).toEqual({ conversations: 0, requests: 0, notifications: 0 });
  });

  test('a receipt for another conversation’s message is refused', async () => {
    const [one, two] = [await chattingPair(server), await chattingPair(server)];
    const { id: messageId } = await two.a.socket.say(two.id, 'Elsewhere');
    for (const conversationId of [one.id, two.id]) {
      const outcome = await one.a.socket.outcome('message:read', { conversationId, messageId });
      expect(outcome).toBe('404 notFound');
    }
  });

  test('typing reaches the other member only', async () => {
    const { a, b, id } = await chattingPair(server);
    a.socket.send('typing', { conversationId: id });
    expect(await b.socket.next('typing')).toEqual({ conversationId: id, userId: a.id });
    await caughtUp(a);
    expect(a.socket.all('typing')).toEqual([]);
  });
});

describe('frozen conversations', () => {
  test('a block removes the blocker’s conversation and leaves the other read-only', async () => {
    const { a, b, id } = await chattingPair(server);
    const { id: messageId } = await a.socket.say(id, 'Before');
    await a.put(`/blocks/${b.id}`);

    expect(await a.all('/conversations')).toEqual([]);
    expect(await a.refusal('GET', `/conversations/${id}/messages`)).toBe('404 notFound');
    expect(await b.all('/conversations')).toMatchObject([
      { readOnly: true, memberHidden: true, member: { displayName: 'Ana', age: null } },
    ]);
    expect(await b.socket.say(id, 'Hey')).toMatchObject({ message: "You can't reply." });
    expect(await b.socket.outcome('typing', { conversationId: id })).toBe('403 readOnly');
    expect(await b.socket.outcome('message:read', { conversationId: id, messageId })).toBe('ok');
    await caughtUp(a);
    expect(a.socket.all('message:read')).toEqual([]);

    await a.delete(`/blocks/${b.id}`);
    expect(await a.all('/conversations')).toMatchObject([{ id, readOnly: true }]);
  });

  test('a message that races a block is stored before it or refused', async () => {
    for (let round = 0; round < 5; round++) {
      const { a, b, id } = await chattingPair(server);
      const [reply] = await Promise.all([b.socket.say(id, 'Hey'), a.put(`/blocks/${b.id}`)]);
      expect(await history(b, id)).toHaveLength(reply.code === 'readOnly' ? 0 : 1);
      expect(await a.all('/notifications')).toEqual([]);
    }
  });

  test('removing a connection freezes the chat, and connecting again reopens it', async () => {
    const { a, b, id, connectionId } = await chattingPair(server);
    await a.socket.say(id, 'First');
    await b.delete(`/connections/${connectionId}`);
    expect((await a.socket.say(id, 'Lost')).code).toBe('readOnly');
    expect((await connect(b, a)).conversationId).toBe(id);
    await a.socket.say(id, 'Second');
    expect(textsOf(await history(b, id))).toEqual(['Second', 'First']);
  });

  test('a partner’s chat opens cleanly after a deletion and after the purge', async () => {
    const { a, b, id } = await chattingPair(server);
    await a.socket.say(id, 'Mine');
    await b.socket.say(id, 'Theirs');
    const opensCleanly = async () => {
      expect(await a.all('/conversations')).toMatchObject([
        { id, readOnly: true, unreadCount: 0, member: { displayName: null } },
      ]);
      expect(textsOf(await history(a, id))).toEqual(['Mine']);
      expect((await a.socket.say(id, 'Anyone?')).code).toBe('readOnly');
    };
    await setStatus(server, b, 'deleted');
    await opensCleanly();
    await server.db.deleteFrom('users').where('id', '=', b.id).execute();
    await opensCleanly();
  });
});
