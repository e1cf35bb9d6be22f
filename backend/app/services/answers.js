import { ANSWER_CHANGE_WAIT } from '#core/limits.js';
import { PATTERN_IDS } from '#core/patterns.js';
import { toIso } from '#core/time.js';
import { badInput, wrongState } from '../errors.js';
import { storedProfileOf, unpackProfile } from '../matching/packedProfile.js';
import { archetypeOf, codeOf, effectOf, isFormed, valueOf } from '../matching/scoring.js';
import { findAnswer, findAnswers, pageSharedAnswers, upsertAnswer } from '../models/answers.js';
import { changeUser } from './accounts.js';
import { activeQuestion, presentQuestion, questionById, upcomingQuestions } from './questions.js';
import { connectedUser } from './visibility/members.js';

const REASONS_SHOWN = 5;

const presentAnswer = ({ now }, answer) => ({
  ...answer,
  lockedUntil: answer.lockedUntil > now ? toIso(answer.lockedUntil) : null,
  createdAt: toIso(answer.createdAt),
});

export function presentPatternProfile(user) {
  const profile = unpackProfile(user);
  return {
    scores: Object.fromEntries(PATTERN_IDS.map((id, pattern) => [id, profile.scores[pattern]])),
    archetypeId: archetypeOf(profile),
    ranking: Array.from(profile.ranking, (pattern) => PATTERN_IDS[pattern]),
    answerCount: profile.answerCount,
  };
}

function checkedCode(question, value) {
  const code = codeOf(question, value);
  if (code !== 0) return code;
  throw badInput(
    'invalidAnswer',
    question.type === 'scale'
      ? 'This question takes a scale value from 1 to 5.'
      : 'This question takes the optionId of one of its options.',
  );
}

/** Trying one option after another while watching a score would expose another member's answer. */
function lockAfterChange({ viewer, now }, earlier) {
  if (!earlier || !isFormed(viewer)) return null;
  if (earlier.lockedUntil > now) {
    const until = toIso(earlier.lockedUntil);
    throw wrongState('answerLocked', `This answer can be changed again on ${until.slice(0, 10)}.`, {
      until,
    });
  }
  return now + ANSWER_CHANGE_WAIT;
}

function rescoreViewer(ctx, question, code) {
  const codes = Uint8Array.from(unpackProfile(ctx.viewer).codes);
  codes[ctx.bank.slotOf.get(question.id)] = code;
  return changeUser(ctx, ctx.viewer, storedProfileOf(ctx.bank, codes));
}

/** Without a value, only the privacy of an earlier answer changes. */
export async function saveAnswer(ctx, questionId, { optionId, scale, ...privacy }) {
  const { db, viewer, now } = ctx;
  const earlier = await findAnswer(db, viewer.id, questionId);
  const question = earlier ? questionById(ctx, questionId) : activeQuestion(ctx, questionId);
  const code = checkedCode(question, optionId || scale ? { optionId, scale } : (earlier ?? {}));
  const changed = !earlier || code !== codeOf(question, earlier);

  const answer = {
    userId: viewer.id,
    questionId,
    visibility: 'private',
    inGames: true,
    createdAt: now,
    ...earlier,
    ...privacy,
    ...valueOf(question, code),
    ...(changed && { lockedUntil: lockAfterChange(ctx, earlier) }),
  };
  await upsertAnswer(db, answer);
  const user = changed ? await rescoreViewer(ctx, question, code) : viewer;
  return {
    answer: presentAnswer(ctx, answer),
    profile: presentPatternProfile(user),
    next: await upcomingQuestions(ctx, user),
  };
}

export async function listOwnAnswers(ctx) {
  const answers = await findAnswers(ctx.db, ctx.viewer.id);
  return { items: answers.map((answer) => presentAnswer(ctx, answer)) };
}

/** The viewer's answers that raised a pattern most. */
export async function listReasons(ctx, patternId) {
  const weightOf = (answer) => {
    const question = questionById(ctx, answer.questionId);
    const effect = new Map(effectOf(question, codeOf(question, answer)));
    return effect.get(PATTERN_IDS.indexOf(patternId)) ?? 0;
  };
  const { items } = await listOwnAnswers(ctx);
  const raising = items.filter((answer) => weightOf(answer) > 0);
  return { items: raising.sort((a, b) => weightOf(b) - weightOf(a)).slice(0, REASONS_SHOWN) };
}

export async function listSharedAnswers(ctx, userId, cursor) {
  if (userId !== ctx.viewer.id) await connectedUser(ctx, userId);
  const page = await pageSharedAnswers(ctx.db, userId, cursor);
  const items = page.items.map(({ questionId, optionId, scale }) => ({
    question: presentQuestion(questionById(ctx, questionId)),
    optionId,
    scale,
  }));
  return { ...page, items };
}
