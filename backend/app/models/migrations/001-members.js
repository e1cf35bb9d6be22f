import { columnTypes } from '../dialect.js';
import { memberKey, outlastingMemberKey, required } from '../schemaParts.js';

export async function up(db) {
  const { id, bytes, time, flag, serialKey } = columnTypes(db);
  const table = (name) => db.schema.createTable(name);
  const index = (name, on, columns) => db.schema.createIndex(name).on(on).columns(columns);

  const steps = [
    table('settings')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('value', 'text', required),

    table('changes')
      .addColumn('id', ...serialKey)
      .addColumn('type', 'text', required)
      .addColumn('data', 'text', required)
      .addColumn('createdAt', time, required),

    // All that matching needs is in this one row, so the ranking index loads in a single pass.
    table('users')
      .addColumn('id', id, (column) => column.primaryKey())
      .addColumn('email', 'text', (column) => column.unique())
      .addColumn('role', 'text', required)
      .addColumn('status', 'text', required)
      .addColumn('suspensionReason', 'text')
      .addColumn('held', flag, required)
      .addColumn('sample', flag, required)
      .addColumn('onboarded', flag, required)
      .addColumn('displayName', 'text')
      .addColumn('birthDate', 'text')
      .addColumn('intent', 'text')
      .addColumn('gender', 'text')
      .addColumn('interestedIn', 'text', required)
      .addColumn('bio', 'text', required)
      .addColumn('photoKeys', 'text', required)
      .addColumn('ageMin', 'integer', required)
      .addColumn('ageMax', 'integer', required)
      .addColumn('distanceKm', 'integer', required)
      .addColumn('showDistance', flag, required)
      .addColumn('showAge', flag, required)
      .addColumn('showFullPatterns', flag, required)
      .addColumn('publicPosts', flag, required)
      .addColumn('alwaysReveal', flag, required)
      .addColumn('language', 'text', required)
      .addColumn('theme', 'text', required)
      .addColumn('appearance', 'text', required)
      .addColumn('notify', 'text', required)
      .addColumn('lat', 'double precision')
      .addColumn('lng', 'double precision')
      .addColumn('locatedAt', time)
      .addColumn('packedProfile', bytes, required)
      .addColumn('answerCount', 'integer', required)
      .addColumn('createdAt', time, required)
      .addColumn('deletedAt', time),

    table('signInCodes')
      .addColumn('id', ...serialKey)
      .addColumn('emailHash', id, required)
      .addColumn('codeHash', 'text', required)
      .addColumn('triesLeft', 'integer', required)
      .addColumn('createdAt', time, required),
    index('signInCodesByEmail', 'signInCodes', ['emailHash', 'id']),

    table('sessions')
      .addColumn('id', id, (column) => column.primaryKey())
      .addColumn('userId', id, memberKey)
      .addColumn('tokenHash', id, required)
      .addColumn('refreshHash', 'text', required)
      .addColumn('previousRefreshHash', 'text')
      .addColumn('renewedAt', time, required),
    index('sessionsByToken', 'sessions', ['tokenHash']),
    index('sessionsByUser', 'sessions', ['userId']),

    table('replies')
      .addColumn('userId', id, memberKey)
      .addColumn('key', id, required)
      .addColumn('requestHash', 'text', required)
      .addColumn('reply', 'text', required)
      .addColumn('createdAt', time, required)
      .addPrimaryKeyConstraint('repliesKey', ['userId', 'key']),

    table('limitedActions')
      .addColumn('userId', id, memberKey)
      .addColumn('kind', 'text', required)
      .addColumn('createdAt', time, required),
    index('limitedActionsByUser', 'limitedActions', ['userId', 'kind', 'createdAt']),

    // A photo has no owner while it is being stored, and as evidence after its owner's purge.
    table('media')
      .addColumn('key', id, (column) => column.primaryKey())
      .addColumn('ownerId', id, outlastingMemberKey)
      .addColumn('createdAt', time, required),
    index('mediaByOwner', 'media', ['ownerId']),

    table('mediaUses')
      .addColumn('key', id, (column) =>
        column.notNull().references('media.key').onDelete('cascade'),
      )
      .addColumn('kind', 'text', required)
      .addColumn('targetId', id, required)
      .addPrimaryKeyConstraint('mediaUsesKey', ['key', 'kind', 'targetId']),
    index('mediaUsesByTarget', 'mediaUses', ['targetId']),

    table('answers')
      .addColumn('userId', id, memberKey)
      .addColumn('questionId', id, required)
      .addColumn('optionId', 'text')
      .addColumn('scale', 'integer')
      .addColumn('visibility', 'text', required)
      .addColumn('inGames', flag, required)
      .addColumn('lockedUntil', time)
      .addColumn('createdAt', time, required)
      .addPrimaryKeyConstraint('answersKey', ['userId', 'questionId']),

    table('skips')
      .addColumn('userId', id, memberKey)
      .addColumn('questionId', id, required)
      .addColumn('createdAt', time, required)
      .addPrimaryKeyConstraint('skipsKey', ['userId', 'questionId']),

    // `passedId` has no foreign key, whose index would scatter a member's passes over the disk.
    // The purge clears it.
    table('passes')
      .addColumn('userId', id, memberKey)
      .addColumn('passedId', id, required)
      .addColumn('createdAt', time, required)
      .addPrimaryKeyConstraint('passesKey', ['userId', 'passedId']),

    table('blocks')
      .addColumn('blockerId', id, memberKey)
      .addColumn('blockedId', id, memberKey)
      .addColumn('createdAt', time, required)
      .addPrimaryKeyConstraint('blocksKey', ['blockerId', 'blockedId']),
    index('blocksByBlocked', 'blocks', ['blockedId', 'blockerId']),

    // One row a request. `declinedAt` outlasts a cancellation, which keeps a decline silent.
    table('connections')
      .addColumn('id', id, (column) => column.primaryKey())
      .addColumn('requesterId', id, memberKey)
      .addColumn('addresseeId', id, memberKey)
      .addColumn('state', 'text', required)
      .addColumn('declinedAt', time)
      .addColumn('createdAt', time, required),
    index('connectionsByRequester', 'connections', ['requesterId', 'addresseeId', 'state']),
    index('connectionsByAddressee', 'connections', ['addresseeId', 'requesterId', 'state']),
  ];
  for (const step of steps) await step.execute();
}
