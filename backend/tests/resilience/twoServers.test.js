import { expect, test } from 'vitest';
import { connect } from '../support/client.js';
import { onPostgres } from '../support/database.js';
import { lockIn, startRound } from '../support/games.js';
import { newCommunity, startProcess } from '../support/processes.js';
import { openSocket } from '../support/socket.js';
import { startRelay } from './relay.js';

const idsIn = async (member) => (await member.all('/discover')).map(({ id }) => id);

/** Two new members meet, chat, play and block, each on a server of their own. */
async function expectAgreement(one, other) {
  const ana = await one.join({ answers: 20 });
  const ben = await other.join({ answers: 20 });
  expect((await ana.all('/discover')).find(({ id }) => id === ben.id).compatibility).toBe(100);
  await ben.answer(20, (slot) => (slot < 10 ? 0 : 4));
  expect((await ana.all('/discover')).find(({ id }) => id === ben.id).compatibility).toBeLessThan(
    100,
  );

  expect(await idsIn(ben)).toContain(ana.id);
  await one.as(ben).put(`/passes/${ana.id}`);
  expect(await idsIn(ben)).not.toContain(ana.id);
  expect(await one.as(ben).all('/discover')).toEqual(await ben.all('/discover'));

  const { conversationId } = await connect(ana, ben);
  const [anaSocket, benSocket] = [
    await openSocket(one.address, ana),
    await openSocket(other.address, ben),
  ];
  await Promise.all([anaSocket.settle(), benSocket.settle()]);
  const { key } = await ana.upload();
  const sent = await anaSocket.say(conversationId, 'Look', { mediaKey: key });
  const received = await benSocket.next('message:new');
  expect(received.id).toBe(sent.id);
  expect((await ben.get(received.photoUrl)).length).toBeGreaterThan(0);

  const game = await startRound(ana, ben);
  await benSocket.next('game:changed');
  const tries = await Promise.allSettled([lockIn(ana, game, 5), lockIn(other.as(ana), game, 0)]);
  const accepted = tries.filter(({ value }) => value).map(({ value }) => value.correctCount);
  expect(accepted).toEqual([(await ben.get(`/games/${game.id}`)).correctCount]);

  await ben.put(`/blocks/${ana.id}`);
  expect(await ana.refusal('GET', `/users/${ben.id}`)).toBe('404 notFound');
  expect((await anaSocket.say(conversationId, 'Hello?')).code).toBeDefined();
  await one.as(ben).post('/auth/sign-out');
  expect(await benSocket.closed).toBe(4401);
}

test.runIf(onPostgres)(
  'two servers agree on chat, games, blocks and ranking, also after a kill and an outage',
  async () => {
    const community = await newCommunity('PostgreSQL');
    const relay = await startRelay(community.DATABASE_URL);
    const [steady, troubled] = await Promise.all([
      startProcess(community),
      startProcess({ ...community, DATABASE_URL: relay.url }),
    ]);
    await expectAgreement(steady, troubled);

    const viewer = await steady.join({ answers: 20, choice: 1 });
    const expectSameOrder = async () =>
      expect(await troubled.as(viewer).all('/discover')).toEqual(await viewer.all('/discover'));

    await troubled.stop('SIGKILL');
    const friend = await steady.join({ answers: 20, choice: 2 });
    await troubled.start();
    await expectSameOrder();
    await expectAgreement(troubled, steady);

    const { conversationId } = await connect(viewer, friend);
    const socket = await openSocket(troubled.address, viewer);
    await socket.settle();
    await troubled.as(viewer).get('/discover');
    relay.cut();
    await viewer.put(`/passes/${(await idsIn(viewer))[0]}`);
    await viewer.put(`/blocks/${(await idsIn(viewer))[0]}`);
    const twin = await steady.join({ answers: 20, choice: 1 });
    await friend.post(`/conversations/${conversationId}/messages`, {
      clientId: 'a',
      text: 'There?',
    });
    expect(await troubled.as(viewer).refusal('GET', '/discover')).toBe('503 databaseUnavailable');
    relay.mend();

    expect((await socket.next('message:new')).text).toBe('There?');
    expect((await idsIn(troubled.as(viewer)))[0]).toBe(twin.id);
    await expectSameOrder();
    await expectAgreement(steady, troubled);
    expect(socket.all('message:new')).toHaveLength(1);
  },
);
