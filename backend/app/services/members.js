import { ageAt } from '#core/age.js';
import { TOP_PATTERNS } from '#core/limits.js';
import { PATTERN_IDS } from '#core/patterns.js';
import { bandOf } from '#core/place.js';
import { compatibilityOf } from '../matching/compatibility.js';
import { distanceKm } from '../matching/geo.js';
import { unpackProfile } from '../matching/packedProfile.js';
import { archetypeOf, isFormed } from '../matching/scoring.js';
import { findVisibleUsers } from '../models/users.js';
import { photoUrl } from './photos/links.js';

const bandBetween = (viewer, user) =>
  user.showDistance && user.lat !== null && viewer.lat !== null
    ? bandOf(distanceKm(viewer, user))
    : null;

/** A user as the viewer sees them. The caller has checked that the viewer may. */
export function presentMember(ctx, user) {
  const { viewer } = ctx;
  const isOther = user.id !== viewer.id;
  const profile = unpackProfile(user);
  return {
    id: user.id,
    displayName: user.displayName,
    age: user.showAge ? ageAt(user.birthDate, ctx.now) : null,
    distanceBand: isOther ? bandBetween(viewer, user) : null,
    archetypeId: archetypeOf(profile),
    compatibility: isOther ? compatibilityOf(unpackProfile(viewer), profile) : null,
    photoUrl: user.photoKeys.length > 0 ? photoUrl(ctx, user.photoKeys[0]) : null,
    sample: user.sample,
  };
}

/** Stands in for someone whom the viewer may not see, where a list must still hold their place. */
export const hiddenMember = (id, displayName = null) => ({
  id,
  displayName,
  age: null,
  distanceBand: null,
  archetypeId: null,
  compatibility: null,
  photoUrl: null,
  sample: false,
});

/** The members among `ids` whom the viewer may see, by id. */
export async function loadMembers(ctx, ids) {
  const users = await findVisibleUsers(ctx.db, ctx.viewer.id, [...new Set(ids)]);
  return new Map(users.map((user) => [user.id, presentMember(ctx, user)]));
}

/** The patterns that others may see, highest first. */
export function shownPatterns(user) {
  const profile = unpackProfile(user);
  if (!isFormed(profile)) return [];
  return [...profile.ranking]
    .slice(0, user.showFullPatterns ? undefined : TOP_PATTERNS)
    .map((pattern) => ({ id: PATTERN_IDS[pattern], score: profile.scores[pattern] }));
}
