import { roundPosition } from '#core/place.js';
import { distanceKm } from '../backend/app/matching/geo.js';
import { seededRandom } from '../backend/app/matching/seededRandom.js';
import { readSetting, writeSetting } from '../backend/app/models/settings.js';
import { changeUser } from '../backend/app/services/accounts.js';
import { transact } from '../backend/app/services/context.js';
import { between } from './chance.js';

const KM_PER_RADIAN = 6371;
const RADIANS = Math.PI / 180;
const FARTHEST_KM = 80;
const FOLLOW_BEYOND_KM = 15;

/** The end of a great-circle walk, which stays right across the date line and the poles. */
function walk({ lat, lng }, km, bearing) {
  const { sin, cos, asin, atan2 } = Math;
  const [from, angle] = [lat * RADIANS, km / KM_PER_RADIAN];
  const to = asin(sin(from) * cos(angle) + cos(from) * sin(angle) * cos(bearing));
  const turn = atan2(
    sin(bearing) * sin(angle),
    cos(from) * cos(angle) - sin(from) * sin(angle) * cos(bearing),
  );
  return roundPosition({ lat: to / RADIANS, lng: ((lng + turn / RADIANS + 540) % 360) - 180 });
}

const findFirstPosition = (db) =>
  db
    .selectFrom('users')
    .select(['lat', 'lng'])
    .where('sample', '=', 0)
    .where('lat', 'is not', null)
    .orderBy('createdAt')
    .executeTakeFirst();

/** Settles the samples around the first real member who has a position, and follows them. */
export async function gatherSamples(ctx, sampleIds) {
  const centre = await findFirstPosition(ctx.db);
  const earlier = JSON.parse((await readSetting(ctx.db, 'samplesCentre')) ?? 'null');
  if (!centre || (earlier && distanceKm(earlier, centre) < FOLLOW_BEYOND_KM)) return;

  const random = seededRandom(1);
  await transact(ctx, async (tx) => {
    for (const id of sampleIds) {
      const place = walk(
        centre,
        0.5 + FARTHEST_KM * random() ** 3,
        between(random, 0, 2 * Math.PI),
      );
      await changeUser(tx, { id }, { ...place, locatedAt: tx.now });
    }
    await writeSetting(tx.db, 'samplesCentre', JSON.stringify(centre));
  });
}
