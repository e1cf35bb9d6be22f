import { ANSWER_CHANGE_WAIT, ANSWERS_FOR_ARCHETYPE, PAGE_SIZE } from '#core/limits.js';
import { AREAS, PATTERN_IDS } from '#core/patterns.js';
import texts from '../src/locales/en/questions.json';

/** The first questions of the real texts, as the server lists them. */
export const QUESTIONS = Object.entries(texts)
  .slice(0, 30)
  .map(([id, { prompt, options }], slot) => ({
    id,
    area: AREAS[slot % AREAS.length],
    type: options ? 'choice' : 'scale',
    active: true,
    textKey: `questions:${id}.prompt`,
    options: Object.entries(options ?? {}).map(([optionId, label]) => ({
      id: optionId,
      textKey: `questions:${id}.options.${optionId}`,
      label,
    })),
    prompt,
  }));

const answerOf = (questionId, fields) => ({
  questionId,
  optionId: null,
  scale: null,
  visibility: 'private',
  inGames: true,
  lockedUntil: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

const firstPick = ({ options }) => (options[0] ? { optionId: options[0].id } : { scale: 1 });

/**
 * Routes for `fakeServer`, for a member who has answered the first `answered` questions with their
 * first option. It scores nothing: a test sets `leader`, and may reorder `order`.
 */
export function fakeQuestions({ answered = 0, order = QUESTIONS } = {}) {
  const answers = new Map(
    QUESTIONS.slice(0, answered).map((each) => [each.id, answerOf(each.id, firstPick(each))]),
  );
  const fake = { answers, leader: 'lighthouse', order };

  const isFormed = () => answers.size >= ANSWERS_FOR_ARCHETYPE;
  const next = () => fake.order.filter(({ id }) => !answers.has(id)).slice(0, PAGE_SIZE);

  function profile() {
    const ranking = [...new Set([fake.leader, ...PATTERN_IDS])];
    return {
      scores: Object.fromEntries(ranking.map((id, rank) => [id, 90 - 2 * rank])),
      archetypeId: isFormed() ? fake.leader : null,
      ranking,
      answerCount: answers.size,
    };
  }

  function saveAnswer({ params: { id }, body }) {
    const locks = answers.has(id) && isFormed() && (body.optionId || body.scale);
    const lockedUntil = new Date(Date.now() + ANSWER_CHANGE_WAIT).toISOString();
    answers.set(id, answerOf(id, { ...answers.get(id), ...body, ...(locks && { lockedUntil }) }));
    return { answer: answers.get(id), profile: profile(), next: next() };
  }

  function skip({ params }) {
    const skipped = fake.order.find(({ id }) => id === params.id);
    fake.order = [...fake.order.filter((each) => each !== skipped), skipped];
  }

  fake.routes = {
    'GET /questions': () => ({ items: fake.order }),
    'GET /questions/next': () => ({ items: next() }),
    'GET /answers': () => ({ items: [...answers.values()] }),
    'GET /pattern-profile': profile,
    'GET /pattern-profile/reasons/:id': () => ({ items: [...answers.values()].slice(0, 2) }),
    'PUT /answers/:id': saveAnswer,
    'PUT /skips/:id': skip,
  };
  return fake;
}
