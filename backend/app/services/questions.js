import { PAGE_SIZE } from '#core/limits.js';
import { notFound, orNotFound } from '../errors.js';
import { nextQuestions } from '../matching/nextQuestion.js';
import { unpackProfile } from '../matching/packedProfile.js';
import { findSkippedQuestionIds, upsertSkip } from '../models/answers.js';

export const questionById = ({ bank }, id) => orNotFound(bank.questions[bank.slotOf.get(id)]);

export function activeQuestion(ctx, id) {
  const question = questionById(ctx, id);
  if (!question.active) throw notFound();
  return question;
}

export const presentQuestion = ({ id, area, type, active, options }) => ({
  id,
  area,
  type,
  active,
  textKey: `questions:${id}.prompt`,
  options: (type === 'scale' ? [] : options).map((option) => ({
    id: option.id,
    textKey: `questions:${id}.options.${option.id}`,
  })),
});

export const listQuestions = ({ bank }) => ({ items: bank.questions.map(presentQuestion) });

export async function upcomingQuestions({ db, bank }, user) {
  const { codes } = unpackProfile(user);
  const skippedSlots = (await findSkippedQuestionIds(db, user.id))
    .map((id) => bank.slotOf.get(id))
    .filter((slot) => codes[slot] === 0);
  return nextQuestions(bank, codes, { skippedSlots, count: PAGE_SIZE }).map((slot) =>
    presentQuestion(bank.questions[slot]),
  );
}

export async function skipQuestion(ctx, questionId) {
  activeQuestion(ctx, questionId);
  await upsertSkip(ctx.db, { userId: ctx.viewer.id, questionId, createdAt: ctx.now });
}
