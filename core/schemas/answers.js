import * as z from 'zod';
import { AREAS } from '../patterns.js';
import { failsAs, id, time } from './common.js';
import { patternId, score } from './users.js';

const VISIBILITIES = ['private', 'connections'];

const scaleValue = z.int().min(1).max(5);

/** A question without its weights. A scale question has no options to choose from. */
export const question = z.object({
  id,
  area: z.enum(AREAS),
  type: z.enum(['choice', 'scale']),
  active: z.boolean(),
  textKey: z.string(),
  options: z.array(z.object({ id, textKey: z.string() })),
});

export const questionList = z.object({ items: z.array(question) });

export const questionParams = z.object({ questionId: id });

export const answerInput = z
  .object({
    optionId: id.nullish(),
    scale: scaleValue.nullish(),
    visibility: z.enum(VISIBILITIES).optional(),
    inGames: z.boolean().optional(),
  })
  .refine(
    ({ optionId, scale }) => !(optionId && scale),
    failsAs('invalidAnswer', 'Send either optionId or scale, not both.'),
  );

/** One's own answer. */
export const answer = z.object({
  questionId: id,
  optionId: id.nullable(),
  scale: scaleValue.nullable(),
  visibility: z.enum(VISIBILITIES),
  inGames: z.boolean(),
  /** Set while the 30-day rule forbids another change. */
  lockedUntil: time.nullable(),
  createdAt: time,
});

export const patternProfile = z.object({
  scores: z.record(patternId, score),
  archetypeId: patternId.nullable(),
  /** Every pattern, highest first with ties settled, so the archetype leads. */
  ranking: z.array(patternId),
  answerCount: z.int(),
});

/** The reply to an answer, with all that the next screen needs. */
export const savedAnswer = z.object({ answer, profile: patternProfile, next: z.array(question) });

export const answerList = z.object({ items: z.array(answer) });

/** An answer that its owner shows to connections. */
export const sharedAnswer = answer.pick({ optionId: true, scale: true }).extend({ question });
