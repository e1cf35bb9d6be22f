import { sql } from 'kysely';
import { idList } from './dialect.js';
import { readPage } from './paging.js';
import { keepingTotals, rowsBy } from './postTotals.js';
import { visibleTo } from './visibility/members.js';
import { isShown } from './visibility/posts.js';

/** All reactions, or with `userIds` those of a few members. */
const reactions = (db, userIds) =>
  db
    .selectFrom(
      userIds ? rowsBy(idList(db, userIds), 'reactions', 'userId').as('reactions') : 'reactions',
    )
    .select(['postId', 'userId', 'kind', 'createdAt']);

const fromVisibleMember = (viewerId) =>
  sql`exists (select 1 from users where users.id = reactions."userId" and ${visibleTo(viewerId, 'users')})`;

const scopeOf = ({ userId, postId }) => ({ memberId: userId, postId });

/** Whether the reaction is new. */
export const insertReaction = (db, reaction) =>
  keepingTotals(db, scopeOf(reaction), async () => {
    const query = db
      .insertInto('reactions')
      .values(reaction)
      .onConflict((conflict) => conflict.doNothing());
    return (await query.executeTakeFirst()).numInsertedOrUpdatedRows > 0;
  });

/** Whether there was such a reaction. */
export const deleteReaction = (db, reaction) =>
  keepingTotals(db, scopeOf(reaction), async () => {
    const query = db.deleteFrom('reactions').where((eb) => eb.and(reaction));
    return (await query.executeTakeFirst()).numDeletedRows > 0;
  });

/** What these members sent to these posts, newest first. */
export const findReactions = (db, userIds, postIds) =>
  reactions(db, userIds)
    .where('postId', 'in', idList(db, postIds))
    .orderBy('createdAt', 'desc')
    .orderBy('userId')
    .execute();

const sentByOthers = (db, viewerId, amongIds) =>
  reactions(db, amongIds).where('userId', '!=', viewerId).where(fromVisibleMember(viewerId));

/** The others who sent one kind to a post, newest first; with `amongIds`, only those members. */
export const pageReactors = (db, viewerId, { postId, kind, amongIds, cursor }) =>
  readPage(
    sentByOthers(db, viewerId, amongIds).where((eb) => eb.and({ postId, kind })),
    { cursor, by: ['createdAt', 'userId'] },
  );

/** The latest reactions of others to the viewer's posts. */
export const findReceivedReactions = (db, viewerId, limit) =>
  sentByOthers(db, viewerId)
    .where('receiverId', '=', viewerId)
    .where(sql`exists (select 1 from posts where posts.id = "postId" and ${isShown('posts')})`)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();

export const allReactionsBy = (db, userId) =>
  reactions(db).where('userId', '=', userId).orderBy('createdAt').execute();
