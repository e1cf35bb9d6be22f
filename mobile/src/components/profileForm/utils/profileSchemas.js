import * as z from 'zod';
import { plainCharacters } from '#core/schemas/common.js';
import { adultBirthDate, profileInput } from '#core/schemas/users.js';

/** `{ day, month, year }` as typed, to `YYYY-MM-DD`. A two-digit year stays invalid. */
export function joinDate({ day, month, year }) {
  const twoDigits = (text) => plainCharacters(text).padStart(2, '0');
  return [plainCharacters(year), twoDigits(month), twoDigits(day)].join('-');
}

export const checkBirthDate = (parts, now = Date.now()) =>
  adultBirthDate(now).safeParse(joinDate(parts));

/** What a member can change at any time. Photos are kept apart, since they upload on their own. */
export const editableProfile = profileInput.omit({ birthDate: true, photoKeys: true });

/** Onboarding's form, with the birth date in its three fields. */
export const newProfile = (now) =>
  editableProfile.extend({ birthDate: z.preprocess(joinDate, adultBirthDate(now)) });
