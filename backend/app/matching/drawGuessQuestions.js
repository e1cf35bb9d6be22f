import { GAME_QUESTIONS } from '#core/limits.js';

function shuffled(items, random) {
  const keyed = items.map((item) => ({ item, key: random() }));
  return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item);
}

/**
 * The question ids of one round, from at least five `{ questionId, area, readable }`. It takes
 * what the guesser cannot read first, and then the area that has come up least. It is never given
 * the answers, so the draw can say nothing about them.
 */
export function drawGuessQuestions(candidates, random) {
  const left = shuffled(candidates, random);
  const drawn = [];
  const cost = ({ area, readable }) =>
    (readable ? GAME_QUESTIONS : 0) + drawn.filter((other) => other.area === area).length;

  while (drawn.length < GAME_QUESTIONS) {
    const costs = left.map(cost);
    drawn.push(...left.splice(costs.indexOf(Math.min(...costs)), 1));
  }
  return drawn.map(({ questionId }) => questionId);
}
