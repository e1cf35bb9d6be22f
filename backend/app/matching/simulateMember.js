import { PATTERN_IDS, SCALE_VALUES } from '#core/patterns.js';
import { nextQuestions } from './nextQuestion.js';
import { normal } from './seededRandom.js';

/**
 * Set once, so that a score after 20 answers correlates about 0.55 with its hidden trait.
 * Changing it would move every quality figure without making the bank any better.
 */
const NOISE = 1.6;
/** How much of a related pattern's own part a trait shares. Opposed patterns share the negative. */
const KINSHIP = 0.25;
const AGREEABLE_SHARE = 0.1;
/** The points that a member who agrees with everything adds to each scale. */
const AGREEABLE_LEAN = 1.5;
const SCALE_SPREAD = 1.2;
const SCALE_MIDDLE = 3;

const INDEX_OF = Object.fromEntries(PATTERN_IDS.map((id, index) => [id, index]));

/** A person as `{ traits, agreeable }`, with a standard normal trait for each pattern. */
function simulatePerson(bank, random) {
  const own = PATTERN_IDS.map(() => normal(random));
  const sumOf = (ids) => ids.reduce((sum, id) => sum + own[INDEX_OF[id]], 0);
  const traits = bank.patterns.map(
    ({ related, opposed }, pattern) =>
      (own[pattern] + KINSHIP * (sumOf(related) - sumOf(opposed))) /
      Math.sqrt(1 + KINSHIP ** 2 * (related.length + opposed.length)),
  );
  return { traits, agreeable: random() < AGREEABLE_SHARE };
}

/** Someone much like `person`: each trait correlates with theirs by `likeness`. */
export function simulateTwin(bank, random, person, likeness) {
  const other = simulatePerson(bank, random);
  const traits = other.traits.map(
    (trait, pattern) => likeness * person.traits[pattern] + Math.sqrt(1 - likeness ** 2) * trait,
  );
  return { ...other, traits };
}

function appealOf(effect, traits, random) {
  let fit = 0;
  let size = 0;
  for (const [pattern, weight] of effect) {
    fit += weight * traits[pattern];
    size += weight * weight;
  }
  return (fit / Math.sqrt(size) + NOISE * normal(random)) / Math.hypot(1, NOISE);
}

function simulateAnswer(bank, random, { traits, agreeable }, slot) {
  const effects = bank.effects[slot];
  if (bank.questions[slot].type === 'scale') {
    const agreement = SCALE_SPREAD * appealOf(effects.at(-1), traits, random);
    const value = Math.round(SCALE_MIDDLE + agreement + (agreeable ? AGREEABLE_LEAN : 0));
    return Math.min(SCALE_VALUES.at(-1), Math.max(SCALE_VALUES[0], value));
  }
  const appeals = effects.map((effect) => appealOf(effect, traits, random));
  return appeals.indexOf(Math.max(...appeals)) + 1;
}

/**
 * One member as `{ traits, agreeable, codes }`, having answered the first `answerCount` active
 * questions in bank order. Pass `person` to choose who answers.
 */
export function simulateMember(
  bank,
  random,
  { answerCount, person = simulatePerson(bank, random) },
) {
  const codes = new Uint8Array(bank.questions.length);
  for (let slot = 0, left = answerCount; slot < codes.length && left > 0; slot++) {
    if (!bank.questions[slot].active) continue;
    codes[slot] = simulateAnswer(bank, random, person, slot);
    left -= 1;
  }
  return { ...person, codes };
}

/**
 * Like `simulateMember`, in the order that the server picks. The app shows the next question
 * before the last answer has reached the server, so each pick knows all answers but the last.
 */
export function simulateAdaptiveMember(
  bank,
  random,
  { answerCount, person = simulatePerson(bank, random) },
) {
  const codes = new Uint8Array(bank.questions.length);
  let [slot] = nextQuestions(bank, codes);
  for (let left = answerCount; slot !== undefined && left > 0; left--) {
    const upcoming = nextQuestions(bank, codes, { count: 2 });
    codes[slot] = simulateAnswer(bank, random, person, slot);
    slot = upcoming.find((candidate) => !codes[candidate]);
  }
  return { ...person, codes };
}
