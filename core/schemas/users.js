import * as z from 'zod';
import { ageAt } from '../age.js';
import {
  BIO_MAX_LENGTH,
  MIN_AGE,
  NAME_MAX_LENGTH,
  NAME_MIN_LENGTH,
  PROFILE_PHOTOS_MAX,
} from '../limits.js';
import { AREAS, PATTERN_IDS } from '../patterns.js';
import { DISTANCE_BANDS } from '../place.js';
import { failsAs, id, plainCharacters, time, typedText, uniqueList } from './common.js';

export const INTENTS = ['relationship', 'friendship', 'both'];
export const GENDERS = ['woman', 'man', 'nonbinary'];

const calendarDate = z.iso.date();

const birthDate = z
  .string()
  .overwrite(plainCharacters)
  .refine((text) => calendarDate.safeParse(text).success && text >= '1900', {
    ...failsAs('invalidDate', 'Enter a real date of birth.'),
    abort: true,
  })
  .meta({ format: 'date' });

/** A birth date, judged at `now`. */
export const adultBirthDate = (now) =>
  birthDate
    .refine((date) => ageAt(date, now) >= 0, {
      ...failsAs('invalidDate', 'Enter a real date of birth.'),
      abort: true,
    })
    .refine(
      (date) => ageAt(date, now) >= MIN_AGE,
      failsAs('underage', `You must be ${MIN_AGE} or older.`),
    );

export const profileInput = z.object({
  displayName: typedText({ min: NAME_MIN_LENGTH, max: NAME_MAX_LENGTH, oneLine: true }),
  birthDate,
  intent: z.enum(INTENTS),
  gender: z.enum(GENDERS),
  interestedIn: uniqueList(z.enum(GENDERS), 10).refine(
    (genders) => genders.length > 0,
    failsAs('chooseOne', 'Choose at least one.'),
  ),
  bio: typedText({ max: BIO_MAX_LENGTH }).default(''),
  photoKeys: uniqueList(id, PROFILE_PHOTOS_MAX).default([]),
});

export const photo = z.object({ key: id, url: z.string() });

/** One's own account. The profile's fields are null or empty until `onboarded`. */
export const ownAccount = z.object({
  id,
  email: z.string().nullable(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'suspended']),
  suspensionReason: z.string().nullable(),
  onboarded: z.boolean(),
  displayName: z.string().nullable(),
  birthDate: z.string().nullable(),
  intent: z.enum(INTENTS).nullable(),
  gender: z.enum(GENDERS).nullable(),
  interestedIn: z.array(z.enum(GENDERS)),
  bio: z.string(),
  photoKeys: z.array(id),
  photoUrls: z.array(z.string()),
  location: z.object({ lat: z.number(), lng: z.number(), updatedAt: time }).nullable(),
});

export const patternId = z.enum(PATTERN_IDS);
export const score = z.int().min(0).max(100);

/** A person, wherever one appears. Null stands for hidden or unknown. */
export const member = z.object({
  id,
  displayName: z.string().nullable(),
  age: z.int().nullable(),
  distanceBand: z.enum(DISTANCE_BANDS).nullable(),
  archetypeId: patternId.nullable(),
  compatibility: score.nullable(),
  photoUrl: z.string().nullable(),
  /** Set on the sample members of `local`. */
  sample: z.boolean(),
});

export const discoverCard = member.extend({
  intent: z.enum(INTENTS),
  bio: z.string(),
  /** The top 5, highest first; empty under 20 answers. */
  topPatternIds: z.array(patternId),
});

/** How the viewer stands with a member: `requested` by the viewer, or `incoming` from the member. */
export const relation = z.object({
  state: z.enum(['none', 'requested', 'incoming', 'connected']),
  connectionId: id.nullable(),
  conversationId: id.nullable(),
});

export const memberProfile = member.extend({
  intent: z.enum(INTENTS),
  gender: z.enum(GENDERS),
  bio: z.string(),
  photoUrls: z.array(z.string()),
  /** Answers so far while the pattern is forming; null from 20 on. */
  formingCount: z.int().nullable(),
  patterns: z.array(z.object({ id: patternId, score })),
  breakdown: z.object(Object.fromEntries(AREAS.map((area) => [area, score]))).nullable(),
  /** How many answers back the score, by the smaller count of the two, in bands. */
  firmness: z.enum(['first', 'growing', 'settled']).nullable(),
  relation,
});

export const position = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
