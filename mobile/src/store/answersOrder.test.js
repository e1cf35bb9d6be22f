import fc from 'fast-check';
import { upcomingQuestions } from './answersOrder.js';

const IDS = [...'abcdefgh'];
const questionsOf = (ids, retired = []) => ids.map((id) => ({ id, active: !retired.includes(id) }));

const orderOf = ({ next = [], answered = [], skipped = [], retired }) =>
  upcomingQuestions({
    catalogue: questionsOf(IDS, retired),
    next: questionsOf(next, retired),
    answers: Object.fromEntries(answered.map((id) => [id, {}])),
    skippedIds: skipped,
  }).map(({ id }) => id);

test("the server's order leads, then the rest of the catalogue, then waiting skips", () => {
  const order = orderOf({ next: ['f', 'c', 'e'], answered: ['a'], skipped: ['c', 'b'] });
  expect(order.join('')).toBe('fedghcb');
});

test('every open question comes exactly once, and no answered or retired one does', () => {
  const some = fc.shuffledSubarray(IDS);
  const skipped = fc.array(fc.constantFrom(...IDS));
  fc.assert(
    fc.property(fc.record({ next: some, answered: some, retired: some, skipped }), (state) => {
      const open = IDS.filter((id) => !state.answered.includes(id) && !state.retired.includes(id));
      expect(orderOf(state).sort()).toEqual(open);
    }),
    { seed: 20 },
  );
});
