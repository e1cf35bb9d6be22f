import { columnTypes } from '../dialect.js';
import { memberKey, required } from '../schemaParts.js';

const postKey = (column) => column.notNull().references('posts.id').onDelete('cascade');
const unique = (column) => column.notNull().unique();
const counter = (column) => column.notNull().defaultTo(0);

export async function up(db) {
  const { id, time, flag, serialKey } = columnTypes(db);
  const table = (name) => db.schema.createTable(name);
  const index = (name, on, columns) => db.schema.createIndex(name).on(on).columns(columns);

  const steps = [
    // A deleted post or comment leaves an empty row, so that deleting it again still succeeds.
    table('posts')
      .addColumn('position', ...serialKey)
      .addColumn('id', id, unique)
      .addColumn('authorId', id, memberKey)
      .addColumn('audience', 'text', required)
      .addColumn('hidden', flag, required)
      .addColumn('deleted', flag, required)
      .addColumn('createdAt', time, required)
      .addColumn('editedAt', time)
      .addColumn('mediaKeys', 'text', required)
      .addColumn('text', 'text', required),
    index('postsByAuthor', 'posts', ['authorId', 'position']),
    index('postsByStream', 'posts', ['authorId', 'audience', 'hidden', 'deleted', 'position']),

    table('postTotals')
      .addColumn('postId', id, (column) => postKey(column).primaryKey())
      .addColumn('flower', 'integer', counter)
      .addColumn('heart', 'integer', counter)
      .addColumn('comments', 'integer', counter),

    table('reactions')
      .addColumn('postId', id, postKey)
      .addColumn('userId', id, memberKey)
      .addColumn('kind', 'text', required)
      .addColumn('receiverId', id, required)
      .addColumn('createdAt', time, required)
      .addPrimaryKeyConstraint('reactionsKey', ['userId', 'postId', 'kind']),
    index('reactionsByPost', 'reactions', ['postId', 'kind', 'createdAt', 'userId']),
    index('reactionsByReceiver', 'reactions', ['receiverId', 'createdAt']),

    table('comments')
      .addColumn('position', ...serialKey)
      .addColumn('id', id, unique)
      .addColumn('postId', id, postKey)
      .addColumn('authorId', id, memberKey)
      .addColumn('hidden', flag, required)
      .addColumn('deleted', flag, required)
      .addColumn('createdAt', time, required)
      .addColumn('text', 'text', required),
    index('commentsByPost', 'comments', ['postId', 'position']),
    index('commentsByAuthor', 'comments', ['authorId', 'postId']),

    table('mutedPosts')
      .addColumn('userId', id, memberKey)
      .addColumn('postId', id, postKey)
      .addPrimaryKeyConstraint('mutedPostsKey', ['userId', 'postId']),
    index('mutedPostsByPost', 'mutedPosts', ['postId']),
  ];
  for (const step of steps) await step.execute();
}
