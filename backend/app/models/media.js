import { inSlices } from './slices.js';

export const findMedia = (db, key) =>
  db.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst();

export const insertMedia = (db, media) => db.insertInto('media').values(media).execute();

export async function ownsAllMedia(db, ownerId, keys) {
  if (keys.length === 0) return true;
  const query = db.selectFrom('media').select('key').where('ownerId', '=', ownerId);
  return (await query.where('key', 'in', keys).execute()).length === new Set(keys).size;
}

export const findMediaUses = (db, key) =>
  db.selectFrom('mediaUses').selectAll().where('key', '=', key).execute();

/** Makes `keys` the photos of one place, such as `{ kind: 'profile', targetId: userId }`. */
export async function setMediaUses(db, { kind, targetId }, keys) {
  await db
    .deleteFrom('mediaUses')
    .where('kind', '=', kind)
    .where('targetId', '=', targetId)
    .execute();
  if (keys.length === 0) return;
  await db
    .insertInto('mediaUses')
    .values(keys.map((key) => ({ key, kind, targetId })))
    .execute();
}

export const setMediaOwner = (db, key, ownerId) =>
  db.updateTable('media').set({ ownerId }).where('key', '=', key).execute();

const isUnused = (eb) =>
  eb.not(
    eb.exists(
      eb.selectFrom('mediaUses').select('kind').whereRef('mediaUses.key', '=', 'media.key'),
    ),
  );

/** Takes unused photos from their owners, so that none can be attached while its files go. */
export function disownUnusedMedia(db, uploadedBefore) {
  const disowning = db.updateTable('media').set({ ownerId: null }).where(isUnused);
  return inSlices(db, 'media', 'key', disowning.where('createdAt', '<', uploadedBefore));
}

export async function findAbandonedMediaKeys(db, uploadedBefore) {
  const query = db.selectFrom('media').select('key').where('ownerId', 'is', null).where(isUnused);
  return (await query.where('createdAt', '<', uploadedBefore).execute()).map(({ key }) => key);
}

export const deleteMedia = (db, key) => db.deleteFrom('media').where('key', '=', key).execute();

/** The photos whose files are whole and still wanted. */
export async function findStoredMediaKeys(db) {
  const query = db
    .selectFrom('media')
    .select('key')
    .where((eb) => eb.or([eb('ownerId', 'is not', null), eb.not(isUnused(eb))]));
  return (await query.execute()).map(({ key }) => key);
}
