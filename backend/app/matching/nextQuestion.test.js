import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PATTERN_IDS } from '#core/patterns.js';
import { bank } from '../bank/index.js';
import { relations } from '../bank/relations.js';
import { createBank } from './createBank.js';
import { nextQuestions } from './nextQuestion.js';

const SIZE = bank.questions.length;
const SLOTS = [...bank.questions.keys()];
const unanswered = () => new Uint8Array(SIZE);

const anyCodes = fc.uint8Array({ minLength: SIZE, maxLength: SIZE, max: 5 });
const anySkips = fc.shuffledSubarray(SLOTS, { maxLength: 30 });

/** The first 20, answered for `patternId` wherever they touch it. */
function openingAnswersFor(patternId) {
  const codes = unanswered();
  for (const slot of SLOTS.slice(0, 20)) {
    const weights = bank.effects[slot].map(
      (effect) => new Map(effect).get(PATTERN_IDS.indexOf(patternId)) ?? 0,
    );
    const best = Math.max(...weights);
    codes[slot] = best > 0 ? weights.indexOf(best) + 1 : 3;
  }
  return codes;
}

test('the first 20 come in order, whatever the answers so far', () => {
  fc.assert(
    fc.property(anyCodes, fc.nat(19), (codes, answered) => {
      const soFar = codes.map((code, slot) => (slot < answered ? code || 1 : 0));
      expect(nextQuestions(bank, soFar, { count: 20 - answered })).toEqual(
        SLOTS.slice(answered, 20),
      );
    }),
  );
});

test('every unanswered question comes once, the skipped last in the order skipped', () => {
  fc.assert(
    fc.property(anyCodes, anySkips, (codes, skippedSlots) => {
      const slots = nextQuestions(bank, codes, { skippedSlots, count: SIZE });
      const stillSkipped = skippedSlots.filter((slot) => !codes[slot]);
      expect(slots.toSorted((a, b) => a - b)).toEqual(
        SLOTS.filter((slot) => !codes[slot] && bank.questions[slot].active),
      );
      expect(slots.slice(slots.length - stillSkipped.length)).toEqual(stillSkipped);
    }),
  );
});

test('a short list is the head of a longer one', () => {
  fc.assert(
    fc.property(anyCodes, anySkips, fc.nat(40), (codes, skippedSlots, count) => {
      expect(nextQuestions(bank, codes, { skippedSlots, count })).toEqual(
        nextQuestions(bank, codes, { skippedSlots, count: SIZE }).slice(0, count),
      );
    }),
  );
});

test('a retired question is never asked, even after a skip', () => {
  const retired = [3, 40, 41];
  const questions = bank.questions.map((question, slot) => ({
    ...question,
    active: !retired.includes(slot),
  }));
  const slots = nextQuestions(createBank({ relations, questions }), unanswered(), {
    skippedSlots: [41],
    count: SIZE,
  });
  expect(slots.toSorted((a, b) => a - b)).toEqual(SLOTS.filter((slot) => !retired.includes(slot)));
});

test('nothing is left once all are answered', () => {
  expect(nextQuestions(bank, unanswered().fill(1), { skippedSlots: [2], count: 5 })).toEqual([]);
});

test('after the first 20, a leading pattern is asked about again within five questions', () => {
  const neglected = PATTERN_IDS.filter((patternId) =>
    nextQuestions(bank, openingAnswersFor(patternId), { count: 5 }).every(
      (slot) => !(patternId in bank.questions[slot].options[0].weights),
    ),
  );
  expect(neglected).toEqual([]);
});
