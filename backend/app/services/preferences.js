import { MOVES_PER_DAY } from '#core/limits.js';
import { roundPosition } from '#core/place.js';
import { changePreferences, preferences } from '#core/schemas/preferences.js';
import { badInput } from '../errors.js';
import { changeUser } from './accounts.js';
import { spendDailyAllowance } from './dailyLimit.js';

export async function savePreferences(ctx, change) {
  const wanted = preferences.parse(changePreferences(ctx.viewer, change));
  if (wanted.ageMin > wanted.ageMax) {
    throw badInput('ageRange', 'The lowest age must not be above the highest.', {
      field: 'ageMin',
    });
  }
  await changeUser(ctx, ctx.viewer, wanted);
  return wanted;
}

/** Moves are limited because moving about while watching bands would find a member's map cell. */
export async function saveLocation(ctx, position) {
  const { lat, lng } = roundPosition(position);
  if (lat !== ctx.viewer.lat || lng !== ctx.viewer.lng) {
    await spendDailyAllowance(ctx, {
      kind: 'move',
      max: MOVES_PER_DAY,
      code: 'tooManyMoves',
      message: `Your location can change ${MOVES_PER_DAY} times a day.`,
    });
  }
  await changeUser(ctx, ctx.viewer, { lat, lng, locatedAt: ctx.now });
  return { lat, lng };
}

export async function forgetLocation(ctx) {
  await changeUser(ctx, ctx.viewer, { lat: null, lng: null, locatedAt: null });
}
