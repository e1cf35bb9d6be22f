import { inSlices } from './slices.js';

/** `key` is a column that the table's primary key or an index begins with. */
export const deleteRowsBefore = (db, { table, key, column }, time) =>
  inSlices(db, table, key, db.deleteFrom(table).where(column, '<', time));
