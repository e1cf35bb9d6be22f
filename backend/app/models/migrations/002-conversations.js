import { columnTypes } from '../dialect.js';
import { memberKey, required } from '../schemaParts.js';

export async function up(db) {
  const { id, time } = columnTypes(db);

  // A conversation is two rows, one for each member's side of it.
  await db.schema
    .createTable('conversationSides')
    .addColumn('userId', id, memberKey)
    .addColumn('otherId', id, memberKey)
    .addColumn('conversationId', id, required)
    .addColumn('activeAt', time, required)
    .addPrimaryKeyConstraint('conversationSidesKey', ['userId', 'otherId'])
    .execute();
}
