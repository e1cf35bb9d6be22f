import { lockingRows } from './dialect.js';
import { readPage } from './paging.js';
import { isShown, notMutedBy, postVisibleTo } from './visibility/posts.js';

const fromRow = (row) => row && { ...row, mediaKeys: JSON.parse(row.mediaKeys) };
const toRow = ({ mediaKeys, ...post }) => ({
  ...post,
  mediaKeys: mediaKeys && JSON.stringify(mediaKeys),
});

const posts = (db) => db.selectFrom('posts').selectAll();

export const findPost = async (db, id) =>
  fromRow(await posts(db).where('id', '=', id).executeTakeFirst());

/** Reads a post and keeps others from changing it until the transaction ends. */
export const lockPost = async (db, id) =>
  fromRow(await lockingRows(db, posts(db).where('id', '=', id)).executeTakeFirst());

export const findPostFor = async (db, viewerId, id) =>
  fromRow(await posts(db).where('id', '=', id).where(postVisibleTo(viewerId)).executeTakeFirst());

async function pageListed(query, viewerId, cursor) {
  const listed = query.where(postVisibleTo(viewerId)).where(notMutedBy(viewerId));
  const page = await readPage(listed, { cursor, by: ['position', 'id'] });
  return { ...page, items: page.items.map(fromRow) };
}

export const pagePostsBy = (db, viewerId, authorId, cursor) =>
  pageListed(posts(db).where('authorId', '=', authorId), viewerId, cursor);

/** The first page of those posts at `positions` that the viewer's lists may hold. */
export const pagePostsAt = (db, viewerId, positions) =>
  pageListed(posts(db).where('position', 'in', positions.length > 0 ? positions : [0]), viewerId);

export async function shownPostIdsBy(db, authorId) {
  const query = db.selectFrom('posts').select('id').where('authorId', '=', authorId);
  return (await query.where(isShown('posts')).execute()).map(({ id }) => id);
}

export async function allPostsBy(db, authorId) {
  const query = posts(db).where('authorId', '=', authorId).where('deleted', '=', 0);
  return (await query.orderBy('position').execute()).map(fromRow);
}

export async function insertPost(db, post) {
  await db
    .insertInto('posts')
    .values(toRow({ ...post, hidden: 0, deleted: 0 }))
    .execute();
  await db.insertInto('postTotals').values({ postId: post.id }).execute();
}

export const updatePost = (db, id, change) =>
  db.updateTable('posts').set(toRow(change)).where('id', '=', id).execute();

/** Leaves only the empty row that says the post was deleted. */
export async function erasePost(db, id) {
  await updatePost(db, id, { deleted: 1, text: '', mediaKeys: [] });
  for (const table of ['postTotals', 'reactions', 'comments', 'mutedPosts']) {
    await db.deleteFrom(table).where('postId', '=', id).execute();
  }
}

export const insertMute = (db, mute) =>
  db
    .insertInto('mutedPosts')
    .values(mute)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteMute = (db, mute) =>
  db
    .deleteFrom('mutedPosts')
    .where((eb) => eb.and(mute))
    .execute();
