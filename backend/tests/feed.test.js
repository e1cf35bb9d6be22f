import { afterEach, beforeEach, expect, test } from 'vitest';
import { FEED_MIN_COMPATIBILITY } from '#core/limits.js';
import { seededRandom } from '../app/matching/seededRandom.js';
import { insertPost } from '../app/models/posts.js';
import { newId } from '../app/secrets.js';
import { connect } from './support/client.js';
import { share } from './support/posts.js';
import { startServer } from './support/server.js';

let server;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

const idsOf = (posts) => posts.map(({ id }) => id);
const feedTexts = async (member) => (await member.all('/feed')).map(({ text }) => text);

/** Stores posts directly, since a member may share only 30 a day. */
const storePosts = (posts) =>
  server.transact(async ({ db, now }) => {
    for (const post of posts) await insertPost(db, { ...post, mediaKeys: [], createdAt: now });
  });

const postBy = (author, audience) => ({ id: newId(), authorId: author.id, audience, text: 'Hi' });

test('the feed holds own posts, connections’ posts and public posts of compatible members', async () => {
  const [viewer, twin, opposite, unscored, friend] = await Promise.all(
    [{ answers: 20 }, { answers: 20 }, { answers: 20, choice: 3 }, { answers: 19 }, {}].map(
      server.join,
    ),
  );
  await connect(viewer, friend);
  expect((await viewer.get(`/users/${opposite.id}`)).compatibility).toBeLessThan(60);
  for (const [name, author] of Object.entries({ viewer, twin, opposite, unscored, friend })) {
    await share(author, `${name} public`);
    await share(author, `${name} close`, { audience: 'connections' });
  }
  const close = ['friend close', 'friend public'];
  const own = ['viewer close', 'viewer public'];
  expect(await feedTexts(viewer)).toEqual([...close, 'twin public', ...own]);
  expect(await feedTexts(unscored)).toEqual(['unscored close', 'unscored public']);

  await unscored.answer(20);
  expect(await feedTexts(viewer)).toEqual([...close, 'unscored public', 'twin public', ...own]);
});

test('hiding a post takes it from that member’s feed only, and can be undone', async () => {
  const [author, reader] = await Promise.all([server.join(), server.join()]);
  await connect(author, reader);
  const { id } = await share(author, 'Hello');
  await reader.put(`/posts/${id}/hide`);
  expect([await feedTexts(reader), await feedTexts(author)]).toEqual([[], ['Hello']]);
  await reader.delete(`/posts/${id}/hide`);
  expect(await feedTexts(reader)).toEqual(['Hello']);
});

test.each([0, 20])(
  'with %i answers, posts arriving during paging cause no repeat or gap',
  async (answers) => {
    const viewer = await server.join({ answers });
    const posts = Array.from({ length: 60 }, () => postBy(viewer, 'public'));
    await storePosts(posts);
    const pages = [await viewer.get('/feed')];
    while (pages.at(-1).nextCursor) {
      await share(viewer, 'Meanwhile');
      await viewer.delete(`/posts/${pages.at(-1).items.at(-1).id}`);
      pages.push(await viewer.get(`/feed?cursor=${pages.at(-1).nextCursor}`));
    }
    expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 20]);
    expect(idsOf(pages.flatMap(({ items }) => items))).toEqual(idsOf(posts).reverse());
  },
);

test('every feed equals a plain filter of all posts, however rare its posts are', async () => {
  const random = seededRandom(6);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const members = [];
  for (let n = 0; n < 16; n++) {
    const member = await server.join({ answers: n < 13 ? 20 : 0, choice: n % 2 ? 0 : n % 4 });
    members.push({ ...member, publicPosts: n !== 3, friends: [], blocked: [] });
  }
  await members[3].patch('/preferences', { publicPosts: false });
  for (const [a, b] of [
    [0, 3],
    [1, 2],
    [13, 3],
    [13, 6],
  ].map((pair) => pair.map((n) => members[n]))) {
    await connect(a, b);
    a.friends.push(b.id);
    b.friends.push(a.id);
  }
  await members[0].put(`/blocks/${members[1].id}`);
  members[0].blocked.push(members[1].id);
  members[1].blocked.push(members[0].id);

  const mixed = (count) =>
    Array.from({ length: count }, () => postBy(pick(members), pick(['public', 'connections'])));
  const drought = Array.from({ length: 600 }, () => postBy(members[15], 'connections'));
  const posts = [...mixed(200), ...drought, ...mixed(30)];
  await storePosts(posts);

  for (const viewer of members.slice(0, 15)) {
    const audiences = new Map();
    for (const { id, publicPosts } of members.filter(({ id }) => !viewer.blocked.includes(id))) {
      const { compatibility } = await viewer.get(`/users/${id}`);
      if ([viewer.id, ...viewer.friends].includes(id)) audiences.set(id, ['public', 'connections']);
      else if (publicPosts && compatibility >= FEED_MIN_COMPATIBILITY)
        audiences.set(id, ['public']);
    }
    const due = posts.filter((post) => audiences.get(post.authorId)?.includes(post.audience));
    const [muted] = due.splice(Math.floor(random() * due.length), 1);
    await viewer.put(`/posts/${muted.id}/hide`);

    const pages = await viewer.pages('/feed');
    expect(idsOf(pages.flatMap(({ items }) => items))).toEqual(idsOf(due).reverse());
    expect(pages).toHaveLength(Math.ceil(due.length / 20));
  }
});
