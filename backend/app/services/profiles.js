import { firmnessOf } from '#core/firmness.js';
import { adultBirthDate } from '#core/schemas/users.js';
import { toIso } from '#core/time.js';
import { badInput, wrongState } from '../errors.js';
import { breakdownOf } from '../matching/compatibility.js';
import { unpackProfile } from '../matching/packedProfile.js';
import { isFormed } from '../matching/scoring.js';
import { changeUser } from './accounts.js';
import { relationTo } from './connections.js';
import { presentMember, shownPatterns } from './members.js';
import { photoUrl } from './photos/links.js';
import { attachPhotos } from './photos/uploads.js';
import { visibleUser } from './visibility/members.js';

export function presentOwnAccount(ctx, user = ctx.viewer) {
  const { lat, lng, locatedAt, photoKeys } = user;
  return {
    ...user,
    photoUrls: photoKeys.map((key) => photoUrl(ctx, key)),
    location: lat === null ? null : { lat, lng, updatedAt: toIso(locatedAt) },
  };
}

function checkBirthDate({ viewer, now }, birthDate) {
  const [issue] = adultBirthDate(now).safeParse(birthDate).error?.issues ?? [];
  if (issue) throw badInput(issue.params.code, issue.message, { field: 'birthDate' });
  if (viewer.onboarded && birthDate !== viewer.birthDate) {
    throw wrongState('birthDateFixed', 'The birth date cannot be changed.');
  }
}

export async function saveProfile(ctx, profile) {
  checkBirthDate(ctx, profile.birthDate);
  await attachPhotos(ctx, { kind: 'profile', targetId: ctx.viewer.id }, profile.photoKeys);
  return presentOwnAccount(ctx, await changeUser(ctx, ctx.viewer, { ...profile, onboarded: true }));
}

export async function viewProfile(ctx, userId) {
  const { viewer } = ctx;
  const user = await visibleUser(ctx, userId);
  const isOther = user.id !== viewer.id;
  return {
    ...presentMember(ctx, user),
    intent: user.intent,
    gender: user.gender,
    bio: user.bio,
    photoUrls: user.photoKeys.map((key) => photoUrl(ctx, key)),
    formingCount: isFormed(user) ? null : user.answerCount,
    patterns: shownPatterns(user),
    breakdown: isOther ? breakdownOf(unpackProfile(viewer), unpackProfile(user)) : null,
    firmness: firmnessOf(Math.min(viewer.answerCount, user.answerCount)),
    relation: await relationTo(ctx, user.id),
  };
}
