import { archetypeSharesOf } from '../matching/bankQuality.js';
import { unpackProfile } from '../matching/packedProfile.js';
import { codeOf, valueOf } from '../matching/scoring.js';
import { countAnswersByValue, countSkips, findFormedProfiles } from '../models/bankUsage.js';

/** Fewer say little about a question, and too much about the members who met it. */
export const MIN_MEMBERS = 30;
export const LOPSIDED = { below: 0.05, above: 0.45 };
export const OFTEN_SKIPPED = 0.1;

const EVEN_SHARE = 0.2;

/** For one question, how many chose each of its values, and how many skipped it or met it at all. */
function usageOf({ bank, answerRows, skipRows }, question) {
  const counts = bank.effects[bank.slotOf.get(question.id)].map(() => 0);
  for (const row of answerRows.filter(({ questionId }) => questionId === question.id)) {
    counts[codeOf(question, row) - 1] = row.members;
  }
  const answered = counts.reduce((sum, count) => sum + count);
  const skips = skipRows.find(({ questionId }) => questionId === question.id);
  const { members: skipped, answeredLater } = skips ?? { members: 0, answeredLater: 0 };
  return { question, counts, answered, skipped, met: answered + skipped - answeredLater };
}

const lopsidedOptions = (usages) =>
  usages
    .filter(({ answered }) => answered >= MIN_MEMBERS)
    .flatMap(({ question, counts, answered }) =>
      counts.map((count, place) => {
        const { optionId, scale } = valueOf(question, place + 1);
        const share = count / answered;
        return { questionId: question.id, value: optionId ?? scale, share, members: answered };
      }),
    )
    .filter(({ share }) => share < LOPSIDED.below || share > LOPSIDED.above)
    .sort((a, b) => Math.abs(b.share - EVEN_SHARE) - Math.abs(a.share - EVEN_SHARE));

const skippedQuestions = (usages) =>
  usages
    .filter(({ met, skipped }) => met >= MIN_MEMBERS && skipped / met > OFTEN_SKIPPED)
    .map(({ question, met, skipped }) => ({
      questionId: question.id,
      share: skipped / met,
      members: met,
    }))
    .sort((a, b) => b.share - a.share);

/** How real members fare with the questions being asked, the worst cases first. */
export async function bankUsage({ db, bank }) {
  const profiles = (await findFormedProfiles(db)).map(unpackProfile);
  const rows = { bank, answerRows: await countAnswersByValue(db), skipRows: await countSkips(db) };
  const usages = bank.questions
    .filter(({ active }) => active)
    .map((question) => usageOf(rows, question));
  return {
    formedMembers: profiles.length,
    archetypeShares: archetypeSharesOf(profiles),
    lopsidedOptions: lopsidedOptions(usages),
    skippedQuestions: skippedQuestions(usages),
  };
}
