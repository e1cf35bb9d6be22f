import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { tally } from './scoring.js';

/** How many answers' worth of belief that a pattern is average, before any answer says otherwise. */
const PRIOR_TOUCHES = 4;
/** The spread of the weight that one answer gives a pattern. */
const ANSWER_SPREAD = 1.2;

/** What one more answer about a pattern is worth: most when it may lead and is little measured. */
function worthOf(gapToLead, touches) {
  const doubt = ANSWER_SPREAD / Math.sqrt(touches + PRIOR_TOUCHES);
  return doubt * doubt * Math.exp(-gapToLead / doubt);
}

function placeOfWorthiest(bank, slots, worth) {
  let best = { place: 0, total: 0 };
  slots.forEach((slot, place) => {
    let total = 0;
    for (const touch of bank.effects[slot][0]) total += worth[touch[0]];
    if (total > best.total) best = { place, total };
  });
  return best.place;
}

/**
 * Each pick counts as measured before the next is made, so that a list answered offline does not
 * dwell on one pattern.
 */
function mostTelling(bank, codes, slots, count) {
  const { sums, touches } = tally(bank, codes);
  const estimates = sums.map((sum, pattern) => sum / (touches[pattern] + PRIOR_TOUCHES));
  const lead = Math.max(...estimates);
  const worthAt = (pattern) => worthOf(lead - estimates[pattern], touches[pattern]);
  const worth = estimates.map((_, pattern) => worthAt(pattern));

  const left = [...slots];
  const picked = [];
  while (picked.length < count && left.length > 0) {
    const [slot] = left.splice(placeOfWorthiest(bank, left, worth), 1);
    picked.push(slot);
    for (const [pattern] of bank.effects[slot][0]) {
      touches[pattern] += 1;
      worth[pattern] = worthAt(pattern);
    }
  }
  return picked;
}

/**
 * The slots of the next `count` questions to ask: the shared first 20 in order, then those that tell
 * most about this member, then the skipped ones in the order they were skipped.
 */
export function nextQuestions(bank, codes, { skippedSlots = [], count = 1 } = {}) {
  const isOpen = (slot) => bank.questions[slot].active && !codes[slot];
  const skipped = new Set(skippedSlots);
  const shared = [];
  const others = [];
  for (let slot = 0; slot < bank.questions.length; slot++) {
    if (!isOpen(slot) || skipped.has(slot)) continue;
    (slot < ANSWERS_FOR_ARCHETYPE ? shared : others).push(slot);
  }
  return [
    ...shared,
    ...mostTelling(bank, codes, others, count - shared.length),
    ...[...skipped].filter(isOpen),
  ].slice(0, count);
}
