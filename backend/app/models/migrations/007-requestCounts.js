import { columnTypes } from '../dialect.js';
import { required } from '../schemaParts.js';

export async function up(db) {
  const { id, time } = columnTypes(db);
  // `key` is a keyed hash of the route and the caller, so that no network address is stored.
  await db.schema
    .createTable('requestCounts')
    .addColumn('key', id, (column) => column.primaryKey())
    .addColumn('count', 'integer', required)
    .addColumn('startedAt', time, required)
    .execute();
}
