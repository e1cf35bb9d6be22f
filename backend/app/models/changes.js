import { lock } from './dialect.js';
import { announceChanges } from './otherServers.js';

export const CHANGES_PER_READ = 1000;

/**
 * Must be a transaction's last step. The lock is held from here to the commit, so that changes
 * become visible in id order and a follower can never step over one.
 */
export async function appendChanges(db, changes, { createdAt, origin }) {
  if (changes.length === 0) return;
  await announceChanges(db, origin);
  await lock(db, 'changes');
  for (let from = 0; from < changes.length; from += CHANGES_PER_READ) {
    const rows = changes
      .slice(from, from + CHANGES_PER_READ)
      .map(({ type, data }) => ({ type, data: JSON.stringify(data), createdAt }));
    await db.insertInto('changes').values(rows).execute();
  }
}

export async function lastChangeId(db) {
  const { id } = await db.selectFrom('changes').select(db.fn.max('id').as('id')).executeTakeFirst();
  return id ?? 0;
}

export async function changesAfter(db, id) {
  const rows = await db
    .selectFrom('changes')
    .select(['id', 'type', 'data'])
    .where('id', '>', id)
    .orderBy('id')
    .limit(CHANGES_PER_READ)
    .execute();
  return rows.map((row) => ({ ...row, data: JSON.parse(row.data) }));
}
