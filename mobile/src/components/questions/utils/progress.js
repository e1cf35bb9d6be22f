import { AREAS } from '#core/patterns.js';

/** For each area, how many of its questions have an answer. */
export const progressByArea = (questions, answers) =>
  AREAS.map((area) => {
    const ofArea = questions.filter(
      (question) => question.area === area && (question.active || answers[question.id]),
    );
    return { area, count: ofArea.filter(({ id }) => answers[id]).length, total: ofArea.length };
  });
