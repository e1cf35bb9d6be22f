export const deleteRowsBefore = (db, table, column, time) =>
  db.deleteFrom(table).where(column, '<', time).execute();
