import { PATTERN_IDS } from '#core/patterns.js';
import { compatibilityOf } from './compatibility.js';
import { scoreAnswers } from './scoring.js';
import { seededRandom } from './seededRandom.js';
import { simulateAdaptiveMember, simulateMember, simulateTwin } from './simulateMember.js';

const HIDDEN_TOP = 5;
const TWIN_LIKENESS = 0.8;
const PERCENTILES = [5, 25, 50, 75, 90, 95, 99];

const meanOf = (items, valueOf) =>
  items.reduce((sum, item, index) => sum + Number(valueOf(item, index)), 0) / items.length;

function correlation(xs, ys) {
  const [meanX, meanY] = [meanOf(xs, Number), meanOf(ys, Number)];
  const covariance = meanOf(xs, (x, index) => (x - meanX) * (ys[index] - meanY));
  return (
    covariance /
    Math.sqrt(meanOf(xs, (x) => (x - meanX) ** 2) * meanOf(ys, (y) => (y - meanY) ** 2))
  );
}

function percentilesOf(values) {
  const sorted = values.toSorted((a, b) => a - b);
  return Object.fromEntries(
    PERCENTILES.map((rank) => [rank, sorted[Math.floor((rank * sorted.length) / 100)]]),
  );
}

const isTiedAt100 = ({ profile }) => profile.scores[profile.ranking[1]] === 100;

const isRecognised = ({ traits, profile }) =>
  traits.filter((trait) => trait > traits[profile.ranking[0]]).length < HIDDEN_TOP;

/** Every pattern as `{ patternId, share }` of the formed `profiles` that it leads, largest first. */
export function archetypeSharesOf(profiles) {
  if (profiles.length === 0) return [];
  return PATTERN_IDS.map((patternId, pattern) => ({
    patternId,
    share: meanOf(profiles, ({ ranking }) => ranking[0] === pattern),
  })).sort((a, b) => b.share - a.share);
}

function simulateCrowd(bank, { seeds, members, answerCount, adaptive }) {
  const simulate = adaptive ? simulateAdaptiveMember : simulateMember;
  return seeds.flatMap((seed) => {
    const random = seededRandom(seed);
    return Array.from({ length: members }, () => {
      const member = simulate(bank, random, { answerCount });
      const person = simulateTwin(bank, random, member, TWIN_LIKENESS);
      const twin = simulate(bank, random, { answerCount, person });
      return {
        traits: member.traits,
        profile: scoreAnswers(bank, member.codes),
        twinProfile: scoreAnswers(bank, twin.codes),
      };
    });
  });
}

/**
 * The bank's quality figures over `members` simulated members for each of `seeds`, who give
 * `answerCount` answers in bank order or, with `adaptive`, in the server's. Shares run from 0 to 1.
 */
export function bankQuality(bank, options) {
  const crowd = simulateCrowd(bank, options);
  const strangerScores = crowd.map(({ profile }, index) =>
    compatibilityOf(profile, crowd.at(index - 1).profile),
  );
  return {
    traitCorrelation: meanOf(PATTERN_IDS, (_, pattern) =>
      correlation(
        crowd.map(({ traits }) => traits[pattern]),
        crowd.map(({ profile }) => profile.scores[pattern]),
      ),
    ),
    tiedAt100: meanOf(crowd, isTiedAt100),
    archetypeShares: archetypeSharesOf(crowd.map(({ profile }) => profile)),
    inHiddenTopFive: meanOf(crowd, isRecognised),
    strangerPercentiles: percentilesOf(strangerScores),
    twinBeatsStranger: meanOf(
      crowd,
      ({ profile, twinProfile }, index) =>
        compatibilityOf(profile, twinProfile) > strangerScores[index],
    ),
  };
}
