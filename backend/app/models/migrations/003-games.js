import { columnTypes } from '../dialect.js';
import { memberKey, required } from '../schemaParts.js';

export async function up(db) {
  const { id, time, flag } = columnTypes(db);
  const table = (name) => db.schema.createTable(name);
  const index = (name, on, columns) => db.schema.createIndex(name).on(on).columns(columns);

  const steps = [
    table('games')
      .addColumn('id', id, (column) => column.primaryKey())
      .addColumn('mode', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('starterId', id, memberKey)
      .addColumn('partnerId', id, memberKey)
      .addColumn('questionIds', 'text', required)
      .addColumn('frozenAnswers', 'text')
      .addColumn('guesses', 'text')
      .addColumn('correctCount', 'integer')
      .addColumn('revealed', flag, required)
      .addColumn('customQuestion', 'text')
      .addColumn('answers', 'text')
      .addColumn('customAnswer', 'text')
      .addColumn('createdAt', time, required)
      .addColumn('expiresAt', time, required),
    index('gamesByPair', 'games', ['starterId', 'partnerId', 'state', 'mode']),
    index('gamesByPartner', 'games', ['partnerId']),

    // One row for each player, so that every list of a member's games reads one index in order.
    table('gameSides')
      .addColumn('gameId', id, (column) =>
        column.notNull().references('games.id').onDelete('cascade'),
      )
      .addColumn('userId', id, memberKey)
      .addColumn('otherId', id, required)
      .addColumn('turn', 'text', required)
      .addColumn('activeAt', time, required)
      .addPrimaryKeyConstraint('gameSidesKey', ['gameId', 'userId']),
    index('gameSidesByUser', 'gameSides', ['userId', 'activeAt', 'gameId']),
    index('gameSidesByTurn', 'gameSides', ['userId', 'turn', 'activeAt', 'gameId']),
    index('gameSidesByPair', 'gameSides', ['userId', 'otherId', 'activeAt', 'gameId']),
  ];
  for (const step of steps) await step.execute();
}
