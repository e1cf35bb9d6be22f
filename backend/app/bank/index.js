import { createBank } from '../matching/createBank.js';
import { openingQuestions } from './openingQuestions.js';
import { relations } from './relations.js';

export const bank = createBank({ relations, questions: openingQuestions });
