import { columnTypes } from '../dialect.js';
import { memberKey, required } from '../schemaParts.js';

export async function up(db) {
  const { id, time, flag } = columnTypes(db);
  const table = (name) => db.schema.createTable(name);
  const index = (name, on, columns) => db.schema.createIndex(name).on(on).columns(columns);

  const steps = [
    // `targetId` has no foreign key: a notification outlives what it points at.
    table('notifications')
      .addColumn('id', id, (column) => column.primaryKey())
      .addColumn('userId', id, memberKey)
      .addColumn('kind', 'text', required)
      .addColumn('targetType', 'text', required)
      .addColumn('targetId', id, required)
      .addColumn('postId', id)
      .addColumn('seen', flag, required)
      .addColumn('createdAt', time, required),
    index('notificationsByTarget', 'notifications', ['userId', 'kind', 'targetId']).unique(),
    index('notificationsByUser', 'notifications', ['userId', 'createdAt', 'id']),

    // A withdrawn act stays, so that doing it again is known to be no news.
    table('notificationActs')
      .addColumn('notificationId', id, (column) =>
        column.notNull().references('notifications.id').onDelete('cascade'),
      )
      .addColumn('actorId', id, memberKey)
      .addColumn('detail', 'text', required)
      .addColumn('withdrawn', flag, required)
      .addColumn('createdAt', time, required)
      .addPrimaryKeyConstraint('notificationActsKey', ['notificationId', 'actorId', 'detail']),
    index('notificationActsByTime', 'notificationActs', ['notificationId', 'createdAt']),
    index('notificationActsByActor', 'notificationActs', ['actorId']),

    table('devices')
      .addColumn('pushToken', id, (column) => column.primaryKey())
      .addColumn('userId', id, memberKey)
      .addColumn('platform', 'text', required)
      .addColumn('createdAt', time, required),
    index('devicesByUser', 'devices', ['userId']),
  ];
  for (const step of steps) await step.execute();
}
