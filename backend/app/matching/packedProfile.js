import { PATTERNS } from '#core/patterns.js';
import { scoreAnswers } from './scoring.js';

/*
 * A profile as stored in a member's row, a byte an entry:
 * the score of each pattern, then the patterns by rank, then the code of each answer.
 */
const RANKING_AT = PATTERNS.length;
const CODES_AT = 2 * PATTERNS.length;

export const packProfile = ({ scores, ranking, codes }) =>
  Buffer.from([...scores, ...ranking, ...codes]);

export const unpackProfile = ({ packedProfile, answerCount }) => ({
  scores: packedProfile.subarray(0, RANKING_AT),
  ranking: packedProfile.subarray(RANKING_AT, CODES_AT),
  codes: packedProfile.subarray(CODES_AT),
  answerCount,
});

/** The columns of a member's row that follow from their answers. */
export function storedProfileOf(bank, codes) {
  const profile = scoreAnswers(bank, codes);
  return { packedProfile: packProfile(profile), answerCount: profile.answerCount };
}
