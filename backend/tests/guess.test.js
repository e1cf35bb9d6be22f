import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '#core/time.js';
import { bank } from '../app/bank/index.js';
import { answerAt, connect } from './support/client.js';
import {
  connectedPair,
  guessesFor,
  lockIn,
  playRound,
  startRound,
  valueAt,
} from './support/games.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();
const questionOf = (id) => bank.questions[bank.slotOf.get(id)];
const start = (partner) => ['POST', '/games', { mode: 'guess', partnerId: partner.id }];
const guess = (game, guesses = guessesFor(game, 3)) => [
  'POST',
  `/games/${game.id}/guesses`,
  { guesses },
];
const statuses = (replies) => replies.map(({ status }) => status).sort();
const idsAt = async (member, turn) => (await member.all(`/games?turn=${turn}`)).map(({ id }) => id);

describe('a round', () => {
  test('gives both the total, the partner the marks, and the guesser the marks once revealed', async () => {
    const { guesser, partner } = await connectedPair(server);
    const played = await playRound(guesser, partner, 3);
    expect(played).toMatchObject({ state: 'completed', correctCount: 3, marks: null });

    const ofPartner = await partner.get(`/games/${played.id}`);
    expect(ofPartner.correctCount).toBe(3);
    expect(ofPartner.marks).toEqual(
      played.questionIds.map((questionId, at) => ({
        questionId,
        guess: valueAt(questionId, at < 3 ? 0 : 1),
        answer: valueAt(questionId, 0),
        correct: at < 3,
      })),
    );

    await partner.post(`/games/${played.id}/reveal`);
    expect((await guesser.get(`/games/${played.id}`)).marks).toEqual(ofPartner.marks);
  });

  test('passes the turn from guessing to revealing to turning the cards', async () => {
    const { guesser, partner } = await connectedPair(server);
    const game = await startRound(guesser, partner);
    const expectTurns = async (ofGuesser, ofPartner) => {
      expect(await idsAt(guesser, ofGuesser)).toEqual([game.id]);
      expect(await idsAt(partner, ofPartner)).toEqual([game.id]);
    };
    await guesser.post(`/games/${game.id}/seen`);
    await expectTurns('yours', 'theirs');
    await lockIn(guesser, game, 2);
    await expectTurns('theirs', 'yours');
    await partner.post(`/games/${game.id}/seen`);
    await expectTurns('theirs', 'finished');
    await partner.post(`/games/${game.id}/reveal`);
    await expectTurns('yours', 'finished');
    await guesser.post(`/games/${game.id}/seen`);
    await partner.post(`/games/${game.id}/reveal`);
    await expectTurns('finished', 'finished');
  });

  test('reveals itself for a partner who always reveals, unless an answer has left games', async () => {
    const { guesser, partner } = await connectedPair(server);
    await partner.patch('/preferences', { alwaysReveal: true });
    expect((await playRound(guesser, partner, 4)).marks).toHaveLength(5);

    const game = await startRound(guesser, partner);
    await partner.put(`/answers/${game.questionIds[0]}`, { inGames: false });
    expect(await lockIn(guesser, game, 4)).toMatchObject({ correctCount: 4, marks: null });
  });

  test('is marked against the answers as they were when it started', async () => {
    const { guesser, partner } = await connectedPair(server);
    const game = await startRound(guesser, partner);
    const [changed] = game.questionIds;
    await partner.put(`/answers/${changed}`, answerAt(questionOf(changed), 2));
    expect((await lockIn(guesser, game, 5)).correctCount).toBe(5);
  });

  test('stays open after missing, foreign or impossible guesses', async () => {
    const { guesser, partner } = await connectedPair(server);
    const game = await startRound(guesser, partner);
    const all = guessesFor(game, 5);
    const [first] = game.questionIds;
    const { [first]: _left, ...four } = all;
    const foreign = bank.questions.at(-1).id;
    const refusal = (guesses) => guesser.refusal(...guess(game, guesses));

    expect(await refusal(four)).toBe('400 missingGuesses');
    expect(await refusal({})).toBe('400 missingGuesses');
    expect(await refusal({ ...four, [foreign]: valueAt(foreign, 0) })).toBe('400 foreignQuestion');
    for (const value of ['no-such-option', 0, 6, 2.5]) {
      expect(await refusal({ ...all, [first]: value })).toBe('400 invalidAnswer');
    }
    expect((await lockIn(guesser, game, 5)).correctCount).toBe(5);
  });

  test('takes each move only from its player, and does not exist for others', async () => {
    const { guesser, partner } = await connectedPair(server);
    const stranger = await server.join();
    const game = await startRound(guesser, partner);
    const reveal = ['POST', `/games/${game.id}/reveal`];
    expect(await partner.refusal(...guess(game))).toBe('403 notYourMove');
    expect(await partner.refusal(...reveal)).toBe('409 notPlayed');
    await lockIn(guesser, game, 1);
    expect(await guesser.refusal(...reveal)).toBe('403 notYourMove');
    for (const request of [['GET', `/games/${game.id}`], guess(game), reveal]) {
      expect(await stranger.refusal(...request)).toBe('404 notFound');
    }
    expect(await stranger.refusal(...start(partner))).toBe('403 notConnected');
    expect(await stranger.refusal(...start(stranger))).toBe('400 self');
  });
});

describe('the draw', () => {
  test('spreads over the areas and never repeats a question, even after reconnecting', async () => {
    const { guesser, partner, connectionId } = await connectedPair(server, 20);
    const asked = [];
    for (let round = 0; round < 4; round++) {
      const { questionIds } = await playRound(guesser, partner, 0);
      expect(new Set(questionIds.map((id) => questionOf(id).area)).size).toBe(5);
      asked.push(...questionIds);
      if (round !== 1) continue;
      await guesser.delete(`/connections/${connectionId}`);
      await connect(guesser, partner);
    }
    expect(new Set(asked).size).toBe(20);
    expect(await guesser.refusal(...start(partner))).toBe('409 notEnoughAnswers');
  });

  test('leaves out what is kept out of games, and takes shared answers last', async () => {
    const { guesser, partner } = await connectedPair(server, 14);
    await partner.answer(9, 0, { visibility: 'connections' });
    await partner.answer(4, 0, { inGames: false });
    const idsOf = (from, to) => bank.questions.slice(from, to).map(({ id }) => id);
    const drawn = async () => (await playRound(guesser, partner, 0)).questionIds.sort();
    expect(await drawn()).toEqual(idsOf(9, 14).sort());
    expect(await drawn()).toEqual(idsOf(4, 9).sort());
  });

  test('cannot be chosen by the guesser', async () => {
    const { guesser, partner } = await connectedPair(server);
    const body = { mode: 'guess', partnerId: partner.id, questionIds: [bank.questions[0].id] };
    expect(await guesser.refusal('POST', '/games', body)).toBe('400 guessIsDrawn');
  });
});

describe('expiry', () => {
  test('a round expires after 7 days without guesses and uses up nothing', async () => {
    const { guesser, partner } = await connectedPair(server, 5);
    const game = await startRound(guesser, partner);
    server.advance(7 * DAY - MINUTE);
    expect(await guesser.refusal(...start(partner))).toBe('409 roundOpen');
    server.advance(MINUTE);
    expect((await partner.get(`/games/${game.id}`)).state).toBe('expired');
    expect(await idsAt(guesser, 'yours')).toEqual([]);
    expect(await idsAt(guesser, 'finished')).toEqual([game.id]);
    expect(await guesser.refusal(...guess(game))).toBe('409 gameExpired');
    expect((await playRound(guesser, partner, 5)).correctCount).toBe(5);
  });

  test('a replaced round stays expired on a server whose clock is behind', async () => {
    const { guesser, partner } = await connectedPair(server, 5);
    const game = await startRound(guesser, partner);
    server.advance(7 * DAY);
    await startRound(guesser, partner);
    server.advance(-MINUTE);
    expect(await guesser.refusal(...guess(game))).toBe('409 gameExpired');
  });

  test('a played round never expires, and can be revealed late', async () => {
    const { guesser, partner } = await connectedPair(server);
    const game = await playRound(guesser, partner, 2);
    server.advance(8 * DAY);
    expect(await guesser.all('/games')).toMatchObject([{ state: 'completed', turn: 'finished' }]);
    await partner.post(`/games/${game.id}/reveal`);
    expect(await idsAt(guesser, 'yours')).toEqual([game.id]);
  });
});

describe('moves at the same moment', () => {
  test('of several different submits exactly one counts', async () => {
    const { guesser, partner } = await connectedPair(server);
    const game = await startRound(guesser, partner);
    const replies = await Promise.all(
      [0, 1, 2, 3].map((right) => guesser.send(...guess(game, guessesFor(game, right)))),
    );
    expect(statuses(replies)).toEqual([200, 409, 409, 409]);
    const winner = replies.findIndex(({ status }) => status === 200);
    expect((await partner.get(`/games/${game.id}`)).correctCount).toBe(winner);
  });

  test('both players starting twice get one round in each direction', async () => {
    const { guesser: a, partner: b } = await connectedPair(server);
    const replies = await Promise.all([
      a.send(...start(b)),
      b.send(...start(a)),
      a.send(...start(b)),
      b.send(...start(a)),
    ]);
    expect(statuses(replies)).toEqual([200, 200, 409, 409]);
    const starters = (await a.all('/games')).map((game) => game.starterId);
    expect(starters.sort()).toEqual([a.id, b.id].sort());
  });

  test('a removal racing a start or a submit leaves nothing open', async () => {
    const { guesser, partner, ...first } = await connectedPair(server, 40);
    let { connectionId } = first;
    for (let round = 0; round < 6; round++) {
      const game = await startRound(guesser, partner);
      const [submit] = await Promise.all([
        guesser.send(...guess(game)),
        partner.send(...start(guesser)),
        (round % 2 ? guesser : partner).delete(`/connections/${connectionId}`),
      ]);
      const { state } = await guesser.get(`/games/${game.id}`);
      expect([submit.status, state]).toBeOneOf([
        [200, 'completed'],
        [403, 'expired'],
      ]);
      const games = await partner.all('/games');
      expect(games.filter((each) => each.state === 'open' || each.turn !== 'finished')).toEqual([]);
      ({ connectionId } = await connect(guesser, partner));
    }
  });
});

describe('when the two part', () => {
  test('a removal ends the open round for good and keeps the history', async () => {
    const { guesser, partner, connectionId } = await connectedPair(server);
    const played = await playRound(guesser, partner, 3);
    const open = await startRound(guesser, partner);
    await partner.delete(`/connections/${connectionId}`);
    expect(await guesser.refusal(...guess(open))).toBe('403 notConnected');
    expect(await partner.refusal('POST', `/games/${played.id}/reveal`)).toBe('403 notConnected');
    expect((await guesser.get(`/games/${played.id}`)).correctCount).toBe(3);
    await connect(guesser, partner);
    expect(await guesser.refusal(...guess(open))).toBe('409 gameExpired');
  });

  test('a block hides the round from both and ends it', async () => {
    const { guesser, partner } = await connectedPair(server);
    const game = await startRound(guesser, partner);
    await partner.put(`/blocks/${guesser.id}`);
    expect(await guesser.refusal(...guess(game))).toBe('404 notFound');
    for (const player of [guesser, partner]) expect(await player.all('/games')).toEqual([]);
    await partner.delete(`/blocks/${guesser.id}`);
    expect((await guesser.get(`/games/${game.id}`)).state).toBe('expired');
  });

  test('a purged member takes their games along', async () => {
    const { guesser, partner } = await connectedPair(server);
    const games = [await playRound(guesser, partner, 3), await startRound(partner, guesser)];
    await server.db.deleteFrom('users').where('id', '=', partner.id).execute();
    expect(await guesser.all('/games')).toEqual([]);
    const ids = games.map(({ id }) => id);
    expect(
      await server.db.selectFrom('games').select('id').where('id', 'in', ids).execute(),
    ).toEqual([]);
  });
});

describe('the record of a pair', () => {
  test('counts both directions, and areas from revealed rounds', async () => {
    const { guesser, partner } = await connectedPair(server, 20);
    const best = await playRound(guesser, partner, 5);
    await partner.post(`/games/${best.id}/reveal`);
    await playRound(guesser, partner, 2);
    const open = await startRound(partner, guesser);

    const { yours, theirs } = await guesser.get(`/users/${partner.id}/guess-record`);
    expect(yours).toMatchObject({
      rounds: 2,
      overall: { correct: 7, total: 10 },
      best: { gameId: best.id, correctCount: 5 },
      roundsLeft: 2,
      openGameId: null,
    });
    expect(Object.values(yours.byArea)).toEqual(Array(5).fill({ correct: 1, total: 1 }));
    expect(theirs).toMatchObject({ rounds: 0, best: null, roundsLeft: 4, openGameId: open.id });
    expect((await partner.get(`/users/${guesser.id}/guess-record`)).theirs).toEqual(yours);
  });

  test('a nudge needs the questions to have run out, and works once a day', async () => {
    const { guesser, partner } = await connectedPair(server, 9);
    const nudge = ['POST', `/users/${partner.id}/nudge`];
    expect(await guesser.refusal(...nudge)).toBe('409 roundsLeft');
    await playRound(guesser, partner, 0);
    expect(statuses(await Promise.all([guesser.send(...nudge), guesser.send(...nudge)]))).toEqual([
      200, 429,
    ]);
    expect((await guesser.get(`/users/${partner.id}/guess-record`)).nudged).toBe(true);
    server.advance(DAY);
    expect((await guesser.send(...nudge)).status).toBe(200);
  });
});
