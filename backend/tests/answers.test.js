import { describe, expect, onTestFinished, test } from 'vitest';
import { DAY } from '#core/time.js';
import { bank } from '../app/bank/index.js';
import { createBank } from '../app/matching/createBank.js';
import { answerAt, connect } from './support/client.js';
import { sharedServer, startServer } from './support/server.js';

const server = sharedServer();
const choice = bank.questions.find(({ type }) => type === 'choice');
const scale = bank.questions.find(({ type }) => type === 'scale');
const nextIds = async (member) => (await member.get('/questions/next')).items.map(({ id }) => id);

describe('questions', () => {
  test('everyone starts with the same 20, sent without weights', async () => {
    const member = await server.join();
    expect(await nextIds(member)).toEqual(bank.questions.slice(0, 20).map(({ id }) => id));
    expect(JSON.stringify(await member.get('/questions'))).not.toContain('"weights"');
  });

  test('a skipped question counts for nothing and comes back last', async () => {
    const member = await server.join();
    const [first, ...rest] = bank.questions;
    await member.put(`/skips/${first.id}`);
    expect(await nextIds(member)).not.toContain(first.id);
    expect((await member.get('/pattern-profile')).answerCount).toBe(0);
    for (const question of rest) await member.put(`/answers/${question.id}`, answerAt(question, 1));
    expect(await nextIds(member)).toEqual([first.id]);
    await member.answer(1);
    expect(await nextIds(member)).toEqual([]);
  });
});

describe('answers', () => {
  test('the archetype and the score appear with the 20th answer', async () => {
    const [member, twin] = [await server.join({ answers: 19 }), await server.join({ answers: 20 })];
    expect(await member.get('/pattern-profile')).toMatchObject({
      archetypeId: null,
      answerCount: 19,
    });
    expect(await twin.get(`/users/${member.id}`)).toMatchObject({
      archetypeId: null,
      compatibility: null,
      breakdown: null,
      patterns: [],
      formingCount: 19,
    });

    await member.answer(20);
    const { scores, archetypeId } = await member.get('/pattern-profile');
    expect(scores[archetypeId]).toBe(Math.max(...Object.values(scores)));
    const seen = await twin.get(`/users/${member.id}`);
    expect(seen).toMatchObject({
      archetypeId,
      compatibility: 100,
      breakdown: { mind: 100, risk: 100 },
    });
    expect(seen.patterns).toHaveLength(5);
    await member.patch('/preferences', { showFullPatterns: true });
    expect((await twin.get(`/users/${member.id}`)).patterns).toHaveLength(31);
  });

  test('answers sent all at once give the same profile as one by one', async () => {
    const [steady, hasty] = [await server.join({ answers: 30, choice: 3 }), await server.join()];
    const questions = bank.questions.slice(0, 30).reverse();
    await Promise.all(
      questions.map((question) => hasty.put(`/answers/${question.id}`, answerAt(question, 3))),
    );
    expect(await hasty.get('/pattern-profile')).toEqual(await steady.get('/pattern-profile'));
  });

  test.each([
    [choice.id, { optionId: 'no-such-option' }, '400 invalidAnswer'],
    [choice.id, { scale: 3 }, '400 invalidAnswer'],
    [choice.id, {}, '400 invalidAnswer'],
    [scale.id, { optionId: scale.options[0].id }, '400 invalidAnswer'],
    [scale.id, { scale: 6 }, '400 invalidInput'],
    [scale.id, { scale: 2.5 }, '400 invalidInput'],
    [scale.id, { scale: 2, visibility: 'public' }, '400 invalidInput'],
    ['no-such-question', { scale: 3 }, '404 notFound'],
  ])('%s refuses %j', async (questionId, body, refusal) => {
    const member = await server.join();
    expect(await member.refusal('PUT', `/answers/${questionId}`, body)).toBe(refusal);
    expect((await member.get('/answers')).items).toEqual([]);
  });

  test('from 20 answers on, an answer changes once in 30 days', async () => {
    const member = await server.join({ answers: 19 });
    const change = (place, privacy) =>
      member.send('PUT', `/answers/${choice.id}`, { ...answerAt(choice, place), ...privacy });
    for (const place of [1, 2, 0]) expect((await change(place)).body.answer.lockedUntil).toBeNull();

    await member.answer(20);
    expect((await change(1)).body.answer.lockedUntil).not.toBeNull();
    expect((await change(1, { visibility: 'connections' })).status).toBe(200);
    server.advance(29 * DAY);
    expect((await change(2)).body.error.code).toBe('answerLocked');
    server.advance(DAY);
    expect((await change(2)).body.answer.visibility).toBe('connections');
  });

  test('only answers set to connections are listed, and only for connections', async () => {
    const [owner, viewer] = [await server.join({ answers: 20 }), await server.join()];
    await owner.put(`/answers/${choice.id}`, { visibility: 'connections' });
    expect(await viewer.refusal('GET', `/users/${owner.id}/answers`)).toBe('403 notConnected');
    await connect(viewer, owner);
    expect(await viewer.all(`/users/${owner.id}/answers`)).toMatchObject([
      { question: { id: choice.id }, ...answerAt(choice, 0) },
    ]);
  });

  test('the reasons for a pattern are answers that raised it', async () => {
    const member = await server.join();
    await member.put(`/answers/${choice.id}`, answerAt(choice, 0));
    for (const [patternId, weight] of Object.entries(choice.options[0].weights)) {
      const { items } = await member.get(`/pattern-profile/reasons/${patternId}`);
      expect(items.map(({ questionId }) => questionId)).toEqual(weight > 0 ? [choice.id] : []);
    }
  });
});

test('a changed bank recomputes stored profiles, and a retired question still scores', async () => {
  const own = await startServer({ onDisk: true });
  onTestFinished(own.stop);
  const veteran = await own.join({ answers: 25 });
  const before = await veteran.get('/pattern-profile');

  const negate = (weights) =>
    Object.fromEntries(Object.entries(weights).map(([id, weight]) => [id, -weight]));
  const questions = bank.questions.map((question) => ({
    ...question,
    active: question.id !== choice.id,
    options: question.options.map((option) => ({ ...option, weights: negate(option.weights) })),
  }));
  const relations = Object.fromEntries(bank.patterns.map((pattern) => [pattern.id, pattern]));
  await own.restart({ bank: createBank({ relations, questions: questions.reverse() }) });

  const after = await veteran.get('/pattern-profile');
  expect(after.answerCount).toBe(25);
  for (const [id, score] of Object.entries(before.scores)) {
    // Halves round up on both sides of 50.
    expect([100, 101]).toContain(score + after.scores[id]);
  }
  const newcomer = await own.join();
  expect(await newcomer.refusal('PUT', `/answers/${choice.id}`, answerAt(choice, 0))).toBe(
    '404 notFound',
  );
});
