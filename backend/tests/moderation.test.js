import { beforeAll, describe, expect, test } from 'vitest';
import { setRole } from '../app/services/safety/moderation.js';
import { caughtUp, chattingPair, joinLive, sendMessage } from './support/chat.js';
import { connect, PROFILE } from './support/client.js';
import { changeStanding, comment, react, share } from './support/posts.js';
import { caseOn, decide, joinModerator, report } from './support/safety.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();
const members = (count) => Promise.all(Array.from({ length: count }, () => server.join()));
const statusOf = async (member, path) => (await member.send('GET', path)).status;

let moderator;
beforeAll(async () => {
  moderator = await joinModerator(server);
});

describe('auto-hide', () => {
  test('three reporters at once hide a post; one reporter three times does not', async () => {
    const [author, reader, ...reporters] = await members(5);
    const post = await share(author);
    for (const reason of ['spam', 'spam', 'fake', 'other'])
      await report(reporters[0], 'post', post, reason);
    expect(await statusOf(reader, `/posts/${post.id}`)).toBe(200);

    await Promise.all(reporters.slice(1).map((reporter) => report(reporter, 'post', post)));
    expect(await statusOf(reader, `/posts/${post.id}`)).toBe(404);
    expect(await caseOn(moderator, post)).toMatchObject({
      targetType: 'post',
      autoHidden: true,
      reportCount: 5,
    });
  });

  test('dismissal brings a comment back, and the same reporters cannot hide it again', async () => {
    const [author, ...reporters] = await members(4);
    const post = await share(author);
    const remark = await comment(author, post);
    const reportAll = () =>
      Promise.all(reporters.map((reporter) => report(reporter, 'comment', remark)));
    const shown = async () => (await author.get(`/posts/${post.id}`)).commentCount;

    await reportAll();
    expect(await shown()).toBe(0);
    await decide(moderator, 'comment', remark, 'dismiss');
    expect(await shown()).toBe(1);
    await reportAll();
    expect(await shown()).toBe(1);
    expect(await caseOn(moderator, remark)).toMatchObject({ autoHidden: false });
  });
});

describe('reports', () => {
  test('evidence outlasts the deletion of a post, for moderators only and until the decision', async () => {
    const [author, reporter] = await members(2);
    const post = await share(author, 'Rude words', { mediaKeys: [(await author.upload()).key] });
    await report(reporter, 'post', post, 'nudity', 'Please look');
    await author.delete(`/posts/${post.id}`);

    const [{ note, evidence }] = (await caseOn(moderator, post)).reports;
    expect([note, evidence.text]).toEqual(['Please look', 'Rude words']);
    expect(await statusOf(server.guest, evidence.photoUrls[0])).toBe(200);
    expect(await reporter.refusal('GET', '/moderation/reports')).toBe('403 notModerator');
    await decide(moderator, 'post', post, 'hide');
    expect(await statusOf(server.guest, evidence.photoUrls[0])).toBe(404);
  });

  test('either side of a block can report the other and their messages', async () => {
    const { a, b, id } = await chattingPair(server);
    const [fromA, fromB] = [await sendMessage(a, id, 'One'), await sendMessage(b, id, 'Two')];
    await a.put(`/blocks/${b.id}`);
    await Promise.all([
      report(a, 'message', fromB),
      report(b, 'message', fromA),
      report(a, 'user', b),
      report(b, 'user', a),
    ]);

    await decide(moderator, 'message', fromA, 'hide');
    expect(await b.all(`/conversations/${id}/messages`)).toMatchObject([{ text: 'Two' }]);
  });

  test('what a member cannot see, or wrote themselves, cannot be reported', async () => {
    const [author, stranger] = await members(2);
    const post = await share(author, 'For friends', { audience: 'connections' });
    const body = { targetType: 'post', targetId: post.id, reason: 'spam' };
    expect(await stranger.refusal('POST', '/reports', body)).toBe('404 notFound');
    expect(await author.refusal('POST', '/reports', body)).toBe('400 self');
    expect(await stranger.refusal('POST', '/reports', { ...body, note: 'a'.repeat(501) })).toBe(
      '400 textTooLong',
    );
  });

  test('a member sends 20 a day, and the queue pages by 20', async () => {
    const [reporter, ...others] = await members(22);
    const send = ({ id }) =>
      reporter.send('POST', '/reports', { targetType: 'user', targetId: id, reason: 'fake' });
    const replies = await Promise.all(others.map(send));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
    const [first, second] = await moderator.pages('/moderation/reports');
    expect([first.items.length, second.items.length > 0]).toEqual([20, true]);
  });

  test("a held stranger's reaction or comment rings nobody, while a held connection's does", async () => {
    const [author, stranger, friend] = [await joinLive(server), ...(await members(2))];
    await connect(friend, author);
    const post = await share(author);
    for (const member of [stranger, friend]) await changeStanding(server, member, { held: true });
    await react(stranger, post);
    await comment(stranger, post);
    await comment(friend, post);
    await caughtUp(author);
    expect(author.socket.all('notification:new').map(({ kind }) => kind)).toEqual([
      'connectionRequest',
      'comment',
    ]);
  });

  test('an underage report holds a member from strangers, and comes first, until a decision', async () => {
    const [young, friend, stranger, reporter] = await members(4);
    await connect(young, friend);
    const post = await share(young);
    await report(reporter, 'post', post, 'underage');

    expect(await statusOf(stranger, `/users/${young.id}`)).toBe(404);
    expect((await stranger.all('/discover')).map(({ id }) => id)).not.toContain(young.id);
    expect(await young.refusal('POST', '/connections', { userId: stranger.id })).toBe(
      '403 underReview',
    );
    expect(await statusOf(friend, `/users/${young.id}`)).toBe(200);
    expect((await moderator.get('/moderation/reports')).items[0]).toMatchObject({
      targetId: post.id,
      underage: true,
    });

    await decide(moderator, 'post', post, 'dismiss');
    expect((await stranger.all('/discover')).map(({ id }) => id)).toContain(young.id);
    await report(reporter, 'post', post, 'underage');
    expect(await statusOf(stranger, `/users/${young.id}`)).toBe(200);
  });
});

describe('decisions', () => {
  test('a suspension hides the member, closes their socket, says why, and can be lifted', async () => {
    const [member, reporter] = [
      await joinLive(server, { displayName: 'Sam', bio: 'Hello' }),
      await server.join(),
    ];
    await report(reporter, 'user', member, 'harassment');
    await decide(moderator, 'user', member, 'suspend');

    expect(await member.socket.closed).toBe(4403);
    expect(await member.get('/users/me')).toMatchObject({
      status: 'suspended',
      suspensionReason: 'harassment',
    });
    expect(await member.refusal('GET', '/discover')).toBe('403 suspended');
    expect(await statusOf(reporter, `/users/${member.id}`)).toBe(404);
    expect(await moderator.all('/moderation/suspensions')).toMatchObject([{ id: member.id }]);

    await moderator.delete(`/moderation/suspensions/${member.id}`);
    expect((await reporter.get(`/users/${member.id}`)).bio).toBe('Hello');
    const record = (await moderator.all('/moderation/decisions')).filter(
      ({ subjectName }) => subjectName === 'Sam',
    );
    expect(record.map(({ action }) => action).sort()).toEqual(['suspend', 'unsuspend']);
  });

  test('hiding a profile takes down its bio and photos', async () => {
    const [member, reporter] = await members(2);
    await member.put('/users/me', {
      ...PROFILE,
      bio: 'Buy now',
      photoKeys: [(await member.upload()).key],
    });
    await report(reporter, 'user', member);
    await decide(moderator, 'user', member, 'hide');
    expect(await reporter.get(`/users/${member.id}`)).toMatchObject({ bio: '', photoUrls: [] });
  });

  test('a case is decided once, and never by its subject', async () => {
    const [subject, colleague] = [await joinModerator(server), await joinModerator(server)];
    await report(await server.join(), 'user', subject);
    const body = { targetType: 'user', targetId: subject.id, action: 'dismiss' };
    expect(await caseOn(subject, subject)).toBeUndefined();
    expect(await subject.refusal('POST', '/moderation/decisions', body)).toBe('404 notFound');

    const replies = await Promise.all(
      [moderator, colleague].map((one) => one.send('POST', '/moderation/decisions', body)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  test('a revoked moderator is a member again', async () => {
    const former = await joinModerator(server);
    await server.transact((ctx) => setRole(ctx, former.email, 'member'));
    expect(await statusOf(former, '/moderation/reports')).toBe(403);
  });
});
