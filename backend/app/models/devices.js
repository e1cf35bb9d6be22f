/** A token belongs to whoever registered it last. A member keeps their newest `max` devices. */
export async function saveDevice(db, device, max) {
  await db
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(device))
    .execute();
  const newest = db
    .selectFrom('devices')
    .select('pushToken')
    .where('userId', '=', device.userId)
    .orderBy('createdAt', 'desc')
    .limit(max);
  await db
    .deleteFrom('devices')
    .where('userId', '=', device.userId)
    .where('pushToken', 'not in', newest)
    .execute();
}

export const findDevices = (db, userId) =>
  db.selectFrom('devices').select(['pushToken', 'platform']).where('userId', '=', userId).execute();
