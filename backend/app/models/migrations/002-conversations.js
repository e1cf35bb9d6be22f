import { columnTypes } from '../dialect.js';
import { memberKey, required } from '../schemaParts.js';

export async function up(db) {
  const { id, time, flag } = columnTypes(db);
  const table = (name) => db.schema.createTable(name);
  const index = (name, on, columns) => db.schema.createIndex(name).on(on).columns(columns);
  const fromZero = (column) => column.notNull().defaultTo(0);

  const steps = [
    // A conversation is two rows, one for each member's side. A side outlasts the other member.
    table('conversationSides')
      .addColumn('conversationId', id, required)
      .addColumn('userId', id, memberKey)
      .addColumn('otherId', id, (column) => column.references('users.id').onDelete('set null'))
      .addColumn('lastSeq', 'integer', fromZero)
      .addColumn('deliveredSeq', 'integer', fromZero)
      .addColumn('readSeq', 'integer', fromZero)
      .addColumn('activeAt', time, required)
      .addPrimaryKeyConstraint('conversationSidesKey', ['conversationId', 'userId']),
    index('conversationSidesByPair', 'conversationSides', ['otherId', 'userId']).unique(),
    index('conversationSidesByUser', 'conversationSides', ['userId', 'activeAt', 'conversationId']),

    // `seq` counts a conversation's messages from 1, so their order never rests on a clock.
    table('messages')
      .addColumn('id', id, (column) => column.primaryKey())
      .addColumn('conversationId', id, required)
      .addColumn('seq', 'integer', required)
      .addColumn('senderId', id, memberKey)
      .addColumn('clientId', id, required)
      .addColumn('text', 'text', required)
      .addColumn('mediaKey', id)
      .addColumn('gameId', id)
      .addColumn('hidden', flag, fromZero)
      .addColumn('createdAt', time, required),
    index('messagesByConversation', 'messages', ['conversationId', 'seq']).unique(),
    index('messagesByClientId', 'messages', ['senderId', 'clientId']).unique(),
  ];
  for (const step of steps) await step.execute();
}
