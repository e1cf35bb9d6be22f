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
