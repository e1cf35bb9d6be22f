import { setImmediate } from 'node:timers/promises';
import { isPostgres } from './dialect.js';

const ROWS_PER_SLICE = 2000;

/**
 * Runs an update or a delete over a whole table, a slice of its indexed `column` at a time.
 * SQLite works in the server's own thread, so requests get their turn between slices.
 * PostgreSQL holds nobody up, and is quicker with the whole table at once.
 */
export async function inSlices(db, table, column, query) {
  if (isPostgres(db)) {
    await query.execute();
    return;
  }
  let after;
  do {
    const rest = (rows) => (after === undefined ? rows : rows.where(column, '>', after));
    const last = await rest(db.selectFrom(table).select(`${column} as key`))
      .orderBy(column)
      .limit(1)
      .offset(ROWS_PER_SLICE - 1)
      .executeTakeFirst();
    const slice = last ? rest(query).where(column, '<=', last.key) : rest(query);
    await slice.execute();
    after = last?.key;
    await setImmediate();
  } while (after !== undefined);
}
