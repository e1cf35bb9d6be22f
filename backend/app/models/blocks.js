import { readPage } from './paging.js';

export const insertBlock = (db, block) =>
  db
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Whether there was such a block. */
export async function deleteBlock(db, block) {
  const query = db.deleteFrom('blocks').where((eb) => eb.and(block));
  return (await query.executeTakeFirst()).numDeletedRows > 0;
}

export const pageBlocks = (db, blockerId, cursor) =>
  readPage(
    db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blockedId')
      .select(['blockedId', 'blocks.createdAt', 'displayName'])
      .where('blockerId', '=', blockerId)
      .where('status', '!=', 'deleted'),
    { cursor, by: ['blocks.createdAt', 'blockedId'] },
  );

export const findBlock = (db, block) =>
  db
    .selectFrom('blocks')
    .select('createdAt')
    .where((eb) => eb.and(block))
    .executeTakeFirst();
