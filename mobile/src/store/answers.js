import { useMemo } from 'react';
import { ANSWER_CHANGE_WAIT, ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { answerList, patternProfile, questionList, savedAnswer } from '#core/schemas/answers.js';
import { upcomingQuestions } from './answersOrder.js';
import { defineQuery } from './api.js';
import { useWrite, useWrites } from './outbox/hooks.js';
import { defineWrite } from './outbox/writeKinds.js';
import { selectShown, useQuery } from './queries.js';
import { saveValue, useSavedValue } from './savedValues.js';
import { selectUserId } from './sessionSlice.js';

const catalogueQuery = defineQuery('questions', { url: () => '/questions', schema: questionList });
const nextQuery = defineQuery('nextQuestions', {
  url: () => '/questions/next',
  schema: questionList,
});
const answersQuery = defineQuery('answers', { url: () => '/answers', schema: answerList });
const patternProfileQuery = defineQuery('patternProfile', {
  url: () => '/pattern-profile',
  schema: patternProfile,
});
const reasonsQuery = defineQuery('reasons', {
  url: (patternId) => `/pattern-profile/reasons/${patternId}`,
  schema: answerList,
});

const KNOWN_ARCHETYPE = 'knownArchetype';

// One line for all answers and skips: each reply holds the whole profile, so the last must land last.
const target = () => 'answers';

function putAnswer({ items }, answer) {
  const place = items.findIndex(({ questionId }) => questionId === answer.questionId);
  items[place < 0 ? items.length : place] = answer;
}

const answerWrite = defineWrite('answer', {
  target,
  request: ({ answer: { questionId, optionId, scale, visibility, inGames }, isNewValue }) => ({
    method: 'PUT',
    url: `/answers/${questionId}`,
    data: { ...(isNewValue && (optionId ? { optionId } : { scale })), visibility, inGames },
  }),
  schema: savedAnswer,
  changes: {
    answers: (list, { answer }, { reply }) =>
      putAnswer(list, reply?.answer ?? { ...answer, isWaiting: true }),
    nextQuestions: (list, _payload, { reply }) => {
      if (reply) list.items = reply.next;
    },
    patternProfile: (profile, { answerCount }, { reply }) =>
      Object.assign(
        profile,
        reply?.profile ?? { answerCount: Math.max(profile.answerCount, answerCount) },
      ),
    profile: (profile, { userId, answerCount }) => {
      if (profile.id !== userId || profile.formingCount === null) return;
      const count = Math.max(profile.formingCount, answerCount);
      profile.formingCount = Math.min(count, ANSWERS_FOR_ARCHETYPE);
    },
  },
  refreshes: ['profile', 'discover', 'reasons', 'sharedAnswers'],
});

const skipWrite = defineWrite('skip', {
  target,
  request: ({ questionId }) => ({ method: 'PUT', url: `/skips/${questionId}` }),
  changes: {
    nextQuestions: (list, { questionId }) => {
      list.items = list.items.filter(({ id }) => id !== questionId);
    },
  },
  refreshes: ['nextQuestions'],
});

/** Queues an answer as the server will store it, so that the 30-day rule holds offline too. */
const saveAnswer =
  (questionId, { value, visibility, inGames }) =>
  (dispatch, getState) => {
    const { items } = selectShown(getState(), answersQuery);
    const earlier = items.find((answer) => answer.questionId === questionId);
    const optionId = typeof value === 'string' ? value : null;
    const scale = optionId ? null : value;
    const isNewValue = optionId !== earlier?.optionId || scale !== earlier?.scale;
    const locks = earlier && isNewValue && items.length >= ANSWERS_FOR_ARCHETYPE;
    const answer = {
      questionId,
      optionId,
      scale,
      visibility,
      inGames,
      lockedUntil: locks
        ? new Date(Date.now() + ANSWER_CHANGE_WAIT).toISOString()
        : (earlier?.lockedUntil ?? null),
      createdAt: earlier?.createdAt ?? new Date().toISOString(),
    };
    const answerCount = items.length + (earlier ? 0 : 1);
    if (items.length < ANSWERS_FOR_ARCHETYPE) dispatch(saveValue(KNOWN_ARCHETYPE, null));
    return dispatch(
      answerWrite({ answer, isNewValue, answerCount, userId: selectUserId(getState()) }),
    );
  };

/** `save(questionId, { value, visibility, inGames })`; `value` is an option's id or a scale's number. */
export const useSaveAnswer = () => useWrite(saveAnswer);

export const useSkipQuestion = () => useWrite(skipWrite);

export const useHasWaitingAnswers = () => useWrites(answerWrite).length > 0;

/** The whole catalogue. It changes only with the server's version, so a screen does not refetch it. */
export const useQuestionsQuery = () =>
  useQuery(catalogueQuery, undefined, { refetchOnMountOrArgChange: false });

/** One's own scores. `answerCount` includes the answers that are waiting to be sent. */
export const usePatternProfile = () => useQuery(patternProfileQuery);

/** `[id, save]`: the archetype last told to the member; null while forming, undefined on a new device. */
export const useKnownArchetype = () => useSavedValue(KNOWN_ARCHETYPE);

export const useReasonsQuery = (patternId) => useQuery(reasonsQuery, patternId);

/** Keeps on the device, and fresh, all that answering needs when the connection goes. */
export function useQuestionnaireUpkeep() {
  useQuery(catalogueQuery);
  useQuery(nextQuery);
  useQuery(answersQuery);
}

/** As one query: `{ questions, answers (by question id), answerCount, upcoming }`. */
export function useQuestionnaire() {
  const queries = [useQuestionsQuery(), useQuery(nextQuery), useQuery(answersQuery)];
  const [catalogue, next, answered] = queries.map((query) => query.data?.items);
  const skips = useWrites(skipWrite);

  const data = useMemo(() => {
    if (!catalogue || !next || !answered) return undefined;
    const answers = Object.fromEntries(answered.map((answer) => [answer.questionId, answer]));
    const skippedIds = skips.map(({ payload }) => payload.questionId);
    return {
      questions: catalogue,
      answers,
      answerCount: answered.length,
      upcoming: upcomingQuestions({ catalogue, next, answers, skippedIds }),
    };
  }, [catalogue, next, answered, skips]);

  return {
    data,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
