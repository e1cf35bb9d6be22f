import { describe, expect, test } from 'vitest';
import { DAY } from '#core/time.js';
import { setCommentHidden } from '../app/services/comments.js';
import { setPostHidden } from '../app/services/posts.js';
import { connect } from './support/client.js';
import { changeStanding, comment, react, share } from './support/posts.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();
const members = (count) => Promise.all(Array.from({ length: count }, () => server.join()));
const textsOf = (items) => items.map(({ text }) => text);

describe('writing', () => {
  test('a post keeps its cleaned text and its photos in order', async () => {
    const author = await server.join();
    const keys = [(await author.upload()).key, (await author.upload()).key];
    const post = await share(author, '  <b>Hello</b>\r\nthere ', { mediaKeys: keys });
    expect(post).toMatchObject({
      text: '<b>Hello</b>\nthere',
      reactions: { flower: 0, heart: 0 },
      myReactions: [],
      commentCount: 0,
      editedAt: null,
    });
    expect(post.mediaUrls.map((url) => url.split(/[/?]/)[2])).toEqual(keys);
  });

  test('bad posts are refused with their cause', async () => {
    const [author, other] = await members(2);
    const refusal = (body) => author.refusal('POST', '/posts', body);
    expect(await refusal({ text: ' \n ' })).toBe('400 postEmpty');
    expect(await refusal({ text: '🌷'.repeat(1001) })).toBe('400 textTooLong');
    expect(await refusal({ mediaKeys: [(await other.upload()).key] })).toBe('400 unknownPhoto');
    expect(await refusal({ mediaKeys: ['a', 'b', 'c', 'd', 'e'] })).toMatch(/^400/);
    await share(author, '🌷'.repeat(1000));
    await author.patch('/preferences', { publicPosts: false });
    expect(await refusal({ text: 'Hi', audience: 'public' })).toBe('403 publicPostsOff');
  });

  test('30 a day holds for posts sent at once, and deleting gives none back', async () => {
    const author = await server.join();
    const send = () => author.send('POST', '/posts', { text: 'Again' });
    const replies = await Promise.all(Array.from({ length: 34 }, send));
    const accepted = replies.filter(({ status }) => status === 200);
    expect(accepted).toHaveLength(30);
    await author.delete(`/posts/${accepted[0].body.id}`);
    expect((await send()).body.error.code).toBe('tooManyPosts');
    server.advance(DAY);
    await share(await server.signIn(author.email));
  });

  test('only the author edits or deletes, and deleting twice succeeds', async () => {
    const [author, other] = await members(2);
    const path = `/posts/${(await share(author)).id}`;
    expect(await other.refusal('PATCH', path, { text: 'Mine' })).toBe('403 notYours');
    expect(await other.refusal('DELETE', path)).toBe('403 notYours');
    expect(await author.refusal('PATCH', path, { text: '' })).toBe('400 postEmpty');
    expect(await author.patch(path, { text: 'Better' })).toMatchObject({
      text: 'Better',
      audience: 'public',
      editedAt: expect.any(String),
    });
    await author.delete(path);
    await author.delete(path);
    expect(await author.refusal('GET', path)).toBe('404 notFound');
  });
});

describe('who may see a post', () => {
  const takesAway = {
    'a narrower audience': ({ author, post }) =>
      author.patch(`/posts/${post.id}`, { audience: 'connections' }),
    'turning public posts off': ({ author }) =>
      author.patch('/preferences', { publicPosts: false }),
    'a block by the author': ({ author, reader }) => author.put(`/blocks/${reader.id}`),
    'a block by the reader': ({ author, reader }) => reader.put(`/blocks/${author.id}`),
    'a suspension': ({ author }) => changeStanding(server, author, { status: 'suspended' }),
    'an underage hold': ({ author }) => changeStanding(server, author, { held: true }),
    moderation: ({ post }) => server.transact((ctx) => setPostHidden(ctx, post.id, true)),
    deletion: ({ author, post }) => author.delete(`/posts/${post.id}`),
  };

  test.each(Object.keys(takesAway))('%s closes every way to it', async (cause) => {
    const twin = () => server.join({ answers: 20 });
    const [author, reader] = await Promise.all([twin(), twin()]);
    const shared = await share(author, 'Soon gone', { mediaKeys: [(await author.upload()).key] });
    const post = await reader.get(`/posts/${shared.id}`);
    const isListed = async (path) =>
      ((await reader.send('GET', path)).body.items ?? []).some(({ id }) => id === post.id);
    const listings = () => Promise.all(['/feed', `/users/${author.id}/posts`].map(isListed));
    const ways = [
      ['GET', `/posts/${post.id}`],
      ['GET', `/posts/${post.id}/comments`],
      ['POST', `/posts/${post.id}/comments`, { text: 'Hi' }],
      ['GET', `/posts/${post.id}/reactions?kind=heart`],
      ['PUT', `/posts/${post.id}/reactions/heart`],
      ['DELETE', `/posts/${post.id}/reactions/flower`],
      ['DELETE', `/posts/${post.id}/hide`],
      ['GET', post.mediaUrls[0]],
    ];
    const statuses = () => Promise.all(ways.map(async (way) => (await reader.send(...way)).status));

    expect(await statuses()).toEqual(ways.map(() => 200));
    expect(await listings()).toEqual([true, true]);
    await takesAway[cause]({ author, reader, post });
    expect(await statuses()).toEqual(ways.map(() => 404));
    expect(await listings()).toEqual([false, false]);
    expect(await reader.refusal('DELETE', `/posts/${post.id}`)).toBe('404 notFound');
  });

  test('a post for connections is theirs only while they are connected', async () => {
    const [author, reader] = await members(2);
    const post = await share(author, 'Just us', { audience: 'connections' });
    const { connectionId } = await connect(author, reader);
    await react(reader, post);
    await reader.delete(`/connections/${connectionId}`);
    expect(await reader.refusal('GET', `/posts/${post.id}`)).toBe('404 notFound');
  });
});

describe('comments', () => {
  test('they page oldest first, and a list can begin at any of them', async () => {
    const [author, reader] = await members(2);
    const post = await share(author);
    const written = [];
    for (let n = 0; n < 45; n++) written.push(await comment(reader, post, `Comment ${n}`));
    const path = `/posts/${post.id}/comments`;
    expect(textsOf(await author.all(path))).toEqual(textsOf(written));
    expect(textsOf(await author.all(`${path}?from=${written[22].id}`))).toEqual(
      textsOf(written.slice(19)),
    );
    expect(await author.all(`${path}?from=${written[1].id}`)).toHaveLength(45);
    expect(await author.get(`${path}?from=latest`)).toMatchObject({
      items: { length: 3 },
      hasEarlier: true,
    });
    await reader.delete(`/comments/${written[22].id}`);
    expect(await author.refusal('GET', `${path}?from=${written[22].id}`)).toBe('404 notFound');
  });

  test('the count follows the thread through deletion, moderation and blocks', async () => {
    const [author, a, b] = await members(3);
    const post = await share(author);
    const [first, second] = [await comment(a, post, '1'), await comment(a, post, '2')];
    await comment(b, post, '3');
    async function expectThread(viewer, texts) {
      expect(textsOf(await viewer.all(`/posts/${post.id}/comments`))).toEqual(texts);
      expect((await viewer.get(`/posts/${post.id}`)).commentCount).toBe(texts.length);
    }

    expect(await b.refusal('DELETE', `/comments/${first.id}`)).toBe('403 notYours');
    await author.delete(`/comments/${first.id}`);
    await a.delete(`/comments/${first.id}`);
    await server.transact((ctx) => setCommentHidden(ctx, second.id, true));
    await expectThread(b, ['3']);
    await server.transact((ctx) => setCommentHidden(ctx, second.id, false));
    await a.put(`/blocks/${b.id}`);
    await expectThread(a, ['2']);
    await expectThread(b, ['3']);
    await expectThread(author, ['2', '3']);
  });

  test("a comment is stored once and tells the post's author where it is", async () => {
    const [author, reader] = await members(2);
    const post = await share(author);
    const send = () =>
      reader.post(`/posts/${post.id}/comments`, { text: 'Hi' }, { 'idempotency-key': 'once' });
    const [{ id }] = await Promise.all([send(), send()]);
    await comment(author, post, 'Thanks');
    expect((await author.get(`/posts/${post.id}`)).commentCount).toBe(2);
    expect((await author.all('/notifications')).map(({ target }) => target)).toEqual([
      { type: 'comment', id, postId: post.id },
    ]);
  });
});
