import { createBank } from '../matching/createBank.js';
import { desireQuestions } from './desireQuestions.js';
import { emotionQuestions } from './emotionQuestions.js';
import { loveQuestions } from './loveQuestions.js';
import { mindQuestions } from './mindQuestions.js';
import { openingQuestions } from './openingQuestions.js';
import { relations } from './relations.js';
import { riskQuestions } from './riskQuestions.js';

/** The first of each list, then the second of each, and so on. */
const interleave = (lists) =>
  lists
    .flatMap((list) => [...list.entries()])
    .sort(([placeA], [placeB]) => placeA - placeB)
    .map(([, question]) => question);

export const bank = createBank({
  relations,
  questions: [
    ...openingQuestions,
    ...interleave([mindQuestions, loveQuestions, desireQuestions, riskQuestions, emotionQuestions]),
  ],
});
