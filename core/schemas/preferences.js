import * as z from 'zod';
import { DISTANCE_MAX_KM, DISTANCE_MIN_KM, MAX_AGE, MIN_AGE } from '../limits.js';
import { LANGUAGES } from './auth.js';

export const THEMES = ['violet', 'rose', 'ocean', 'forest'];
export const APPEARANCES = ['system', 'light', 'dark'];
export const NOTIFICATION_TOPICS = ['message', 'connection', 'game', 'comment', 'reaction'];

const age = z.int().min(MIN_AGE).max(MAX_AGE);

export const preferences = z.object({
  ageMin: age,
  ageMax: age,
  distanceKm: z.int().min(DISTANCE_MIN_KM).max(DISTANCE_MAX_KM),
  showDistance: z.boolean(),
  showAge: z.boolean(),
  showFullPatterns: z.boolean(),
  publicPosts: z.boolean(),
  alwaysReveal: z.boolean(),
  /** `system` follows the device. */
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(THEMES),
  appearance: z.enum(APPEARANCES),
  notify: z.partialRecord(z.enum(NOTIFICATION_TOPICS), z.boolean()),
});

/** Unknown fields are refused, so that a misspelt privacy switch cannot pass for saved. */
export const preferencesChange = preferences.partial().strict();

export const DEFAULT_PREFERENCES = {
  ageMin: MIN_AGE,
  ageMax: MAX_AGE,
  distanceKm: 50,
  showDistance: true,
  showAge: true,
  showFullPatterns: false,
  publicPosts: true,
  alwaysReveal: false,
  language: 'system',
  theme: 'violet',
  appearance: 'system',
  notify: Object.fromEntries(NOTIFICATION_TOPICS.map((topic) => [topic, true])),
};

export const changePreferences = (current, change) => ({
  ...current,
  ...change,
  notify: { ...current.notify, ...change.notify },
});
