import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { DAY } from '#core/time.js';
import { findUser } from '../app/models/users.js';
import { sendMessage } from './support/chat.js';
import { connect, PROFILE } from './support/client.js';
import { playRound, startRound } from './support/games.js';
import { comment, react, share } from './support/posts.js';
import { caseOn, decide, joinModerator, report } from './support/safety.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();

/** The tables, and the photo folder, in which any of `marks` stands. */
async function placesHolding(marks) {
  const holds = (content) => marks.some((mark) => JSON.stringify(content).includes(mark));
  const places = holds(await readdir(server.config.photoDir)) ? ['photo folder'] : [];
  for (const { name } of await server.db.introspection.getTables()) {
    if (holds(await server.db.selectFrom(name).selectAll().execute())) places.push(name);
  }
  return places.sort();
}

async function after(duration) {
  server.advance(duration);
  await server.runJobs();
}

/** A member who has done everything, with `word` in all that they wrote. */
async function busyMember(word) {
  const member = await server.join({ answers: 20, location: { lat: 12.34, lng: 56.78 } });
  const [partner, other] = [await server.join({ answers: 20 }), await server.join()];
  const keys = (await Promise.all([1, 2, 3, 4].map(() => member.upload()))).map(({ key }) => key);
  await member.put('/users/me', { ...PROFILE, displayName: word, bio: word, photoKeys: [keys[0]] });
  await member.post('/devices', { pushToken: word, platform: 'ios' });

  const { conversationId } = await connect(member, partner);
  const round = await playRound(partner, member, 3);
  await startRound(member, partner);
  await member.post('/games', { mode: 'ask', partnerId: partner.id, customQuestion: word });
  await sendMessage(member, conversationId, word, { mediaKey: keys[1] });
  await sendMessage(partner, conversationId, 'Mine to keep', { gameId: round.id });

  const [own, theirs] = [await share(member, word, { mediaKeys: [keys[2]] }), await share(partner)];
  await Promise.all([
    react(member, theirs),
    react(partner, own),
    comment(partner, own),
    comment(member, theirs, word),
  ]);
  await partner.post(
    '/games',
    { mode: 'ask', partnerId: member.id, customQuestion: 'Why?' },
    { 'idempotency-key': 'k' },
  );
  await report(member, 'post', theirs, 'other', word);
  await Promise.all([other.put(`/passes/${member.id}`), member.put(`/passes/${other.id}`)]);
  await member.put(`/blocks/${other.id}`);
  return {
    member,
    partner,
    conversationId,
    own,
    theirs,
    marks: [member.id, member.email, word, ...keys],
  };
}

describe('deleting an account', () => {
  test('hides the member and ends every sign-in at once; signing up again starts fresh', async () => {
    const { member, partner, theirs } = await busyMember('Quince');
    await member.delete('/account');

    expect(await member.refusal('GET', '/users/me')).toBe('401 notSignedIn');
    expect(
      (await server.guest.send('POST', '/auth/refresh', { refreshToken: member.refreshToken }))
        .status,
    ).toBe(401);
    expect(await partner.refusal('GET', `/users/${member.id}`)).toBe('404 notFound');
    expect(await partner.get(`/posts/${theirs.id}`)).toMatchObject({
      commentCount: 0,
      reactions: { heart: 0 },
    });
    const again = await server.signIn(member.email);
    expect([again.id === member.id, again.onboarded]).toEqual([false, false]);
  });

  test("the purge leaves nothing, and the partner's chats and games still open", async () => {
    const { member, partner, conversationId, own, theirs, marks } = await busyMember('Medlar');
    const moderator = await joinModerator(server);
    await report(partner, 'post', own);
    await decide(moderator, 'post', own, 'dismiss', 'Medlar did nothing wrong');
    expect((await placesHolding(marks)).length).toBeGreaterThan(20);

    await member.delete('/account');
    await after(DAY);
    expect(await placesHolding([...marks, own.id])).toEqual([]);

    expect(await partner.all('/conversations')).toMatchObject([
      { id: conversationId, readOnly: true },
    ]);
    expect(await partner.all(`/conversations/${conversationId}/messages`)).toMatchObject([
      { text: 'Mine to keep' },
    ]);
    for (const path of ['/games', '/notifications', '/connections'])
      expect(await partner.all(path)).toEqual([]);
    expect(await partner.get(`/posts/${theirs.id}`)).toMatchObject({
      commentCount: 0,
      reactions: { heart: 0 },
    });
  });

  test.each([
    ['the decision', 'Sorrel', (moderator, post) => decide(moderator, 'post', post, 'suspend')],
    ['day 30', 'Tansy', () => server.advance(29 * DAY)],
  ])("an open report's evidence lasts until %s", async (_name, word, end) => {
    const { member, partner, own, marks } = await busyMember(word);
    const moderator = await joinModerator(server);
    await report(partner, 'post', own);
    await member.delete('/account');
    await after(DAY);

    expect(await placesHolding(marks)).toEqual(['media', 'mediaUses', 'photo folder', 'reports']);
    const [{ evidence }] = (await caseOn(moderator, own)).reports;
    expect((await server.guest.send('GET', evidence.photoUrls[0])).status).toBe(200);
    await end(moderator, own);
    await server.runJobs();
    expect(await placesHolding([...marks, own.id])).toEqual([]);
  });

  test("a purged member's several reports on a post still count as one", async () => {
    const [author, leaver, other] = await Promise.all([1, 2, 3].map(() => server.join()));
    const post = await share(author);
    for (const reason of ['spam', 'fake']) await report(leaver, 'post', post, reason);
    await leaver.delete('/account');
    await after(DAY + 1);
    await report(other, 'post', post);
    expect((await other.send('GET', `/posts/${post.id}`)).status).toBe(200);
  });

  test.each(['suspended', 'let back in'])(
    'stands when the member is %s at that moment',
    async (move) => {
      const moderator = await joinModerator(server);
      for (let round = 0; round < 3; round++) {
        const member = await server.join();
        await report(moderator, 'user', member);
        const suspend = () => decide(moderator, 'user', member, 'suspend');
        const lift = () => moderator.send('DELETE', `/moderation/suspensions/${member.id}`);
        if (move !== 'suspended') await suspend();
        await Promise.all([move === 'suspended' ? suspend() : lift(), member.delete('/account')]);
        expect((await findUser(server.db, member.id)).status).toBe('deleted');
      }
    },
  );

  test('does not lift a suspension', async () => {
    const [member, moderator] = [await server.join(), await joinModerator(server)];
    await report(moderator, 'user', member);
    await decide(moderator, 'user', member, 'suspend');
    expect((await member.get('/account/export')).account.status).toBe('suspended');
    await member.delete('/account');
    await after(DAY);

    expect(await placesHolding([member.id, member.email])).toEqual([]);
    const signIn = { email: member.email.toUpperCase(), code: '1' };
    expect(await server.guest.refusal('POST', '/auth/email/verify', signIn)).toBe('403 banned');
  });
});

test("the download holds the member's own data, and nothing private of others", async () => {
  const { member, partner } = await busyMember('Yarrow');
  const data = await member.get('/account/export');
  expect(data).toMatchObject({
    account: { email: member.email, location: { lat: 12.34 } },
    posts: [{ text: 'Yarrow' }],
    comments: [{ text: 'Yarrow' }],
    messages: [{ text: 'Yarrow' }],
    reports: [{ note: 'Yarrow' }],
    connections: [{ member: { id: partner.id } }],
  });
  expect([data.answers.length, data.games.length, data.blocked.length]).toEqual([20, 4, 1]);
  expect(JSON.stringify(data)).not.toMatch(
    new RegExp(`${partner.email}|frozenAnswers|packedProfile`),
  );
});

test('an upload that is never used goes after a week, and a used one stays', async () => {
  const member = await server.join();
  const [unused, used] = [await member.upload(), await member.upload()];
  await member.put('/users/me', { ...PROFILE, photoKeys: [used.key] });
  await after(6 * DAY);
  expect(await placesHolding([unused.key])).toEqual(['media', 'photo folder']);
  await after(DAY + 1);
  expect(await placesHolding([unused.key])).toEqual([]);
  expect(await placesHolding([used.key])).toContain('photo folder');
});
