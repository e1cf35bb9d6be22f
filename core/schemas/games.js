import * as z from 'zod';
import { ASK_REPLY_MAX_LENGTH, CUSTOM_QUESTION_MAX_LENGTH, GAME_QUESTIONS } from '../limits.js';
import { AREAS } from '../patterns.js';
import { failsAs, id, pageQuery, time, typedText, uniqueList } from './common.js';
import { member } from './users.js';

export const TURNS = ['yours', 'theirs', 'finished'];

/** An option's id, or a number on the scale. */
const value = z.union([z.string().max(64), z.number()]);
const valuesByQuestion = z.record(id, value);

export const customQuestion = typedText({ min: 1, max: CUSTOM_QUESTION_MAX_LENGTH });
export const customAnswer = typedText({ max: ASK_REPLY_MAX_LENGTH });

export const gameInput = z
  .object({
    mode: z.enum(['guess', 'ask']),
    partnerId: id,
    questionIds: uniqueList(id, GAME_QUESTIONS).default([]),
    customQuestion: customQuestion.nullish(),
  })
  .refine(
    (game) => game.mode !== 'ask' || game.questionIds.length > 0 !== Boolean(game.customQuestion),
    failsAs('askOneKind', `Choose up to ${GAME_QUESTIONS} questions, or write one of your own.`),
  )
  .refine(
    (game) => game.mode !== 'guess' || (game.questionIds.length === 0 && !game.customQuestion),
    failsAs('guessIsDrawn', 'In Guess the questions are drawn for you.'),
  );

export const guessesInput = z.object({ guesses: valuesByQuestion });

/** Whatever is left out is skipped. */
export const askAnswersInput = z.object({
  answers: valuesByQuestion.default({}),
  customAnswer: customAnswer.nullish(),
});

export const gamesQuery = pageQuery.extend({
  turn: z.enum(TURNS).optional(),
  userId: id.optional(),
});

export const game = z.object({
  id,
  mode: z.enum(['guess', 'ask']),
  state: z.enum(['open', 'answered', 'completed', 'expired']),
  starterId: id,
  partnerId: id,
  /** The other player. */
  member,
  turn: z.enum(TURNS),
  questionIds: z.array(id),
  guesses: valuesByQuestion.nullable(),
  correctCount: z.int().nullable(),
  revealed: z.boolean(),
  /** Null while withheld from the guesser. */
  marks: z
    .array(z.object({ questionId: id, guess: value, answer: value, correct: z.boolean() }))
    .nullable(),
  customQuestion: z.string().nullable(),
  /** The replies to an Ask. */
  answers: valuesByQuestion.nullable(),
  customAnswer: z.string().nullable(),
  createdAt: time,
  expiresAt: time,
});

const tally = z.object({ correct: z.int(), total: z.int() });

/** How well one member has guessed the other. */
const guessRecord = z.object({
  rounds: z.int(),
  overall: tally,
  /** From revealed rounds only. */
  byArea: z.object(Object.fromEntries(AREAS.map((area) => [area, tally]))),
  best: z.object({ gameId: id, correctCount: z.int() }).nullable(),
  roundsLeft: z.int(),
  openGameId: id.nullable(),
});

/** `yours` is the viewer guessing the member, `theirs` the member guessing the viewer. */
export const pairRecord = z.object({
  member,
  conversationId: id,
  yours: guessRecord,
  theirs: guessRecord,
  /** Set for a day after the viewer's nudge. */
  nudged: z.boolean(),
});
