import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { tally } from './scoring.js';

/** How many answers' worth of belief that a pattern is average, before any answer says otherwise. */
const PRIOR_TOUCHES = 4;
/** The spread of the weight that one answer gives a pattern. */
const ANSWER_SPREAD = 1.2;

const patternsOf = (bank, slot) => bank.effects[slot][0].map(([pattern]) => pattern);

/** For each pattern, how much one more answer about it is worth: most when it may lead and is little measured. */
function worthOfPatterns(sums, touches) {
  const estimates = sums.map((sum, pattern) => sum / (touches[pattern] + PRIOR_TOUCHES));
  const lead = Math.max(...estimates);
  return estimates.map((estimate, pattern) => {
    const doubt = ANSWER_SPREAD / Math.sqrt(touches[pattern] + PRIOR_TOUCHES);
    return doubt ** 2 * Math.exp((estimate - lead) / doubt);
  });
}

function mostTelling(bank, codes, slots) {
  const { sums, touches } = tally(bank, codes);
  const worth = worthOfPatterns(sums, touches);
  return slots
    .map((slot) => ({
      slot,
      value: patternsOf(bank, slot).reduce((total, pattern) => total + worth[pattern], 0),
    }))
    .sort((a, b) => b.value - a.value)
    .map(({ slot }) => slot);
}

/**
 * The slots of the next `count` questions to ask: the shared first 20 in order, then those that tell
 * most about this member, then the skipped ones in the order they were skipped.
 */
export function nextQuestions(bank, codes, { skippedSlots = [], count = 1 } = {}) {
  const isOpen = (slot) => bank.questions[slot].active && !codes[slot];
  const skipped = new Set(skippedSlots);
  const fresh = [...bank.questions.keys()].filter((slot) => isOpen(slot) && !skipped.has(slot));
  const shared = fresh.filter((slot) => slot < ANSWERS_FOR_ARCHETYPE);
  return [
    ...shared,
    ...mostTelling(bank, codes, fresh.slice(shared.length)),
    ...[...skipped].filter(isOpen),
  ].slice(0, count);
}
