import { encodeCursor, readPage } from './paging.js';
import { keepingTotals } from './postTotals.js';
import { commentVisibleTo } from './visibility/posts.js';

const comments = (db) => db.selectFrom('comments').selectAll();

const thread = (db, viewerId, postId) =>
  comments(db).where('postId', '=', postId).where(commentVisibleTo(viewerId));

export const findComment = (db, id) => comments(db).where('id', '=', id).executeTakeFirst();

export const findCommentFor = (db, viewerId, id) =>
  comments(db).where('id', '=', id).where(commentVisibleTo(viewerId)).executeTakeFirst();

export const pageComments = (db, viewerId, postId, cursor) =>
  readPage(thread(db, viewerId, postId), { cursor, by: ['position', 'id'], order: 'asc' });

/** The cursor of a page that has `lead` comments before this one; none near the thread's start. */
export async function cursorBefore(db, viewerId, { postId, position }, lead) {
  const earlier = await thread(db, viewerId, postId)
    .where('position', '<', position)
    .orderBy('position', 'desc')
    .limit(1)
    .offset(lead)
    .executeTakeFirst();
  return earlier && encodeCursor([earlier.position, earlier.id]);
}

export const allCommentsBy = (db, authorId) =>
  comments(db)
    .where('authorId', '=', authorId)
    .where('deleted', '=', 0)
    .orderBy('position')
    .execute();

const scopeOf = ({ authorId, postId }) => ({ memberId: authorId, postId });

export const insertComment = (db, comment) =>
  keepingTotals(db, scopeOf(comment), () =>
    db
      .insertInto('comments')
      .values({ ...comment, hidden: 0, deleted: 0 })
      .execute(),
  );

export const updateComment = (db, comment, change) =>
  keepingTotals(db, scopeOf(comment), () =>
    db.updateTable('comments').set(change).where('id', '=', comment.id).execute(),
  );
