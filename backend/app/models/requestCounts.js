import { HOUR } from '#core/time.js';

/** Counts one more request in the hour that began with the key's first, and returns the count. */
export async function countRequest(db, key, now) {
  const inSameHour = (eb, then, otherwise) =>
    eb
      .case()
      .when('requestCounts.startedAt', '>', now - HOUR)
      .then(then)
      .else(eb.ref(otherwise))
      .end();
  const { count } = await db
    .insertInto('requestCounts')
    .values({ key, count: 1, startedAt: now })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({
        count: inSameHour(eb, eb('requestCounts.count', '+', 1), 'excluded.count'),
        startedAt: inSameHour(eb, eb.ref('requestCounts.startedAt'), 'excluded.startedAt'),
      })),
    )
    .returning('count')
    .executeTakeFirst();
  return count;
}
