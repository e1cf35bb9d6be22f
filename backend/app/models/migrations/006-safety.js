import { columnTypes } from '../dialect.js';
import { memberKey, outlastingMemberKey, required } from '../schemaParts.js';

export async function up(db) {
  const { id, time, flag } = columnTypes(db);
  const table = (name) => db.schema.createTable(name);
  const index = (name, on, columns) => db.schema.createIndex(name).on(on).columns(columns);

  const steps = [
    // `counts` is 1 for a reporter's first report on a target, so each counts once.
    // `expiresAt` is set when the subject deletes their account.
    table('reports')
      .addColumn('id', id, (column) => column.primaryKey())
      .addColumn('reporterId', id, outlastingMemberKey)
      .addColumn('subjectId', id, outlastingMemberKey)
      .addColumn('targetType', 'text', required)
      .addColumn('targetId', id, required)
      .addColumn('reason', 'text', required)
      .addColumn('note', 'text', required)
      .addColumn('evidence', 'text', required)
      .addColumn('counts', flag, required)
      .addColumn('holds', flag, required)
      .addColumn('state', 'text', required)
      .addColumn('handledBy', id, outlastingMemberKey)
      .addColumn('createdAt', time, required)
      .addColumn('expiresAt', time),
    index('reportsByTarget', 'reports', ['targetId', 'state']),
    index('reportsByState', 'reports', ['state']),
    index('reportsBySubject', 'reports', ['subjectId', 'state']),
    index('reportsByExpiry', 'reports', ['expiresAt']).where('expiresAt', 'is not', null),
    index('reportsByReporter', 'reports', ['reporterId']),

    table('decisions')
      .addColumn('id', id, (column) => column.primaryKey())
      .addColumn('moderatorId', id, outlastingMemberKey)
      .addColumn('subjectId', id, outlastingMemberKey)
      .addColumn('targetType', 'text', required)
      .addColumn('targetId', id)
      .addColumn('action', 'text', required)
      .addColumn('note', 'text', required)
      .addColumn('createdAt', time, required),
    index('decisionsByTime', 'decisions', ['createdAt', 'id']),
    index('decisionsBySubject', 'decisions', ['subjectId']),

    index('usersByStatus', 'users', ['status', 'createdAt', 'id']),

    table('identities')
      .addColumn('provider', 'text', required)
      .addColumn('subject', 'text', required)
      .addColumn('userId', id, memberKey)
      .addPrimaryKeyConstraint('identitiesKey', ['provider', 'subject']),
    index('identitiesByUser', 'identities', ['userId']),

    table('nonces')
      .addColumn('hash', id, (column) => column.primaryKey())
      .addColumn('createdAt', time, required),

    table('bans').addColumn('identityHash', id, (column) => column.primaryKey()),
  ];
  for (const step of steps) await step.execute();
}
