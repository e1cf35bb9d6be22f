import { expect, test } from 'vitest';
import { seededRandom } from '../app/matching/seededRandom.js';
import { connect } from './support/client.js';
import { changeStanding, comment, react, share, unreact } from './support/posts.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();
const members = (count, options) =>
  Promise.all(Array.from({ length: count }, () => server.join(options)));
const read = (viewer, post) => viewer.get(`/posts/${post.id}`);
const reactors = (viewer, post, kind) => viewer.all(`/posts/${post.id}/reactions?kind=${kind}`);

test('flower and heart are independent, and sending a state again changes nothing', async () => {
  const author = await server.join();
  const post = await share(author);
  await Promise.all([react(author, post), react(author, post), react(author, post, 'flower')]);
  expect(await read(author, post)).toMatchObject({
    reactions: { flower: 1, heart: 1 },
    myReactions: ['flower', 'heart'],
  });
  await Promise.all([unreact(author, post), unreact(author, post)]);
  expect(await read(author, post)).toMatchObject({
    reactions: { flower: 1, heart: 0 },
    myReactions: ['flower'],
  });
  expect(await author.refusal('PUT', `/posts/${post.id}/reactions/star`)).toMatch(/^400/);
});

test('200 members reacting at once give exactly 200', async () => {
  const [author, ...crowd] = await members(201);
  const post = await share(author);
  await Promise.all(crowd.map((member) => react(member, post)));
  expect((await read(author, post)).reactions).toEqual({ flower: 0, heart: 200 });
  expect(new Set((await reactors(author, post, 'heart')).map(({ id }) => id)).size).toBe(200);
  expect(await author.all('/notifications')).toMatchObject([{ othersCount: 199 }]);
  await Promise.all(crowd.map((member) => unreact(member, post)));
  expect((await read(author, post)).reactions.heart).toBe(0);
}, 180_000);

test('the author sees everyone who reacted; others see only their connections', async () => {
  const [author, viewer, friend, stranger] = await members(4);
  await connect(viewer, friend);
  await author.post('/connections', { userId: stranger.id });
  const post = await share(author);
  for (const member of [author, friend, stranger]) await react(member, post, 'flower');
  await react(friend, post, 'heart');

  const listed = async (member, kind) =>
    Object.fromEntries(
      (await reactors(member, post, kind)).map(({ id, relation }) => [id, relation.state]),
    );
  expect(await listed(author, 'flower')).toEqual({
    [friend.id]: 'none',
    [stranger.id]: 'requested',
  });
  expect(await listed(author, 'heart')).toEqual({ [friend.id]: 'none' });
  expect(await listed(viewer, 'flower')).toEqual({ [friend.id]: 'connected' });
  expect(await listed(stranger, 'flower')).toEqual({});
  expect(await read(viewer, post)).toMatchObject({
    reactions: { flower: 3, heart: 1 },
    reactedConnections: { count: 1, members: [{ id: friend.id }] },
  });
});

test('reactions make one notification, which toggling and one’s own never raise again', async () => {
  const [author, a, b] = await members(3);
  const post = await share(author);
  await react(author, post);
  expect(await author.all('/notifications')).toEqual([]);
  await react(a, post, 'flower');
  await react(b, post, 'flower');
  const grouped = await author.all('/notifications');
  expect(grouped).toMatchObject([{ othersCount: 1, target: { type: 'post', id: post.id } }]);
  await unreact(a, post, 'flower');
  await react(a, post, 'flower');
  expect(await author.all('/notifications')).toEqual(grouped);

  await author.patch('/preferences', { notify: { reaction: false } });
  await react(a, await share(author));
  expect(await author.all('/notifications')).toEqual(grouped);
});

test('the garden holds what others sent, and the patterns that send most', async () => {
  const [author, unformed, blocked] = await members(3);
  const [twinA, twinB] = await members(2, { answers: 20 });
  const other = await server.join({ answers: 20, choice: 3 });
  const [post, deleted] = [await share(author), await share(author)];
  for (const member of [author, unformed, blocked, twinA, other])
    await react(member, post, 'flower');
  await react(twinB, post);
  await react(other, deleted);
  await author.delete(`/posts/${deleted.id}`);
  await author.put(`/blocks/${blocked.id}`);

  const archetypeOf = async (member) => (await member.get('/pattern-profile')).archetypeId;
  const garden = await author.get('/garden');
  expect(garden.reactions).toEqual({ flower: 3, heart: 1 });
  expect(garden.latest).toHaveLength(4);
  expect(garden.patterns).toEqual([
    { id: await archetypeOf(twinA), flower: 1, heart: 1 },
    { id: await archetypeOf(other), flower: 1, heart: 0 },
  ]);
  expect((await other.get('/garden')).latest).toEqual([]);
});

test('counts equal the rows of visible members through blocks, holds, suspensions and purges', async () => {
  const random = seededRandom(6);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const [author, ...crowd] = await members(9);
  const posts = [await share(author), await share(author)];
  for (const member of crowd.slice(1, 5)) await connect(crowd[0], member);
  const reaction = () => `/posts/${pick(posts).id}/reactions/${pick(['flower', 'heart'])}`;
  const steps = [
    (member) => member.send('PUT', reaction()),
    (member) => member.send('PUT', reaction()),
    (member) => member.send('DELETE', reaction()),
    (member) => member.send('POST', `/posts/${pick(posts).id}/comments`, { text: 'Hi' }),
    (member) => member.send(pick(['PUT', 'DELETE']), `/blocks/${pick(crowd.slice(3)).id}`),
    (member) => changeStanding(server, member, { held: random() < 0.4 }),
    (member) => changeStanding(server, member, { status: pick(['active', 'active', 'suspended']) }),
  ];

  async function expectCountsOf(viewer) {
    if ((await viewer.get('/users/me')).status !== 'active') return;
    const visibleIds = [];
    for (const { id } of crowd) {
      if ((await viewer.send('GET', `/users/${id}`)).status === 200) visibleIds.push(id);
    }
    for (const post of posts) {
      const rowsOf = async (table, column) =>
        (
          await server.db.selectFrom(table).selectAll().where('postId', '=', post.id).execute()
        ).filter((row) => visibleIds.includes(row[column]));
      const rows = await rowsOf('reactions', 'userId');
      const countOf = (kind) => rows.filter((row) => row.kind === kind).length;
      expect(await read(viewer, post)).toMatchObject({
        reactions: { flower: countOf('flower'), heart: countOf('heart') },
        commentCount: (await rowsOf('comments', 'authorId')).length,
      });
    }
  }

  for (let round = 0; round < 25; round++) {
    await Promise.all(Array.from({ length: 6 }, () => pick(steps)(pick(crowd))));
    await Promise.all([author, crowd[0], pick(crowd)].map(expectCountsOf));
  }

  const leaver = crowd.at(-1);
  await changeStanding(server, leaver, { status: 'active', held: false });
  await Promise.all([react(leaver, posts[0]), comment(leaver, posts[0])]);
  await changeStanding(server, leaver, { status: 'deleted' });
  await expectCountsOf(author);
  await server.db.deleteFrom('users').where('id', '=', leaver.id).execute();
  await expectCountsOf(author);
});
