import { sql } from 'kysely';
import { connectedTo, visibleTo } from './members.js';

/* Who may see which posts and comments. Moderation's `hidden` hides one from its author too. */

export const isShown = (table) =>
  sql`${sql.ref(`${table}.hidden`)} = 0 and ${sql.ref(`${table}.deleted`)} = 0`;

const authorOf = (viewerId, table, condition = sql`true`) => sql`exists (
  select 1 from users author
  where author.id = ${sql.ref(`${table}.authorId`)} and ${visibleTo(viewerId, 'author')} and ${condition}
)`;

/** Whether the viewer is in the audience of the row in `table`, whose author is `author`. */
export const inAudience = (viewerId, table) => sql`(
  (${sql.ref(`${table}.audience`)} = 'public' and author."publicPosts" = 1)
  or author.id = ${viewerId}
  or ${connectedTo(viewerId, sql.ref('author.id'))}
)`;

/** A condition on a query's `posts` table. */
export const postVisibleTo = (viewerId) =>
  sql`(${isShown('posts')} and ${authorOf(viewerId, 'posts', inAudience(viewerId, 'posts'))})`;

/** A condition on a query's `comments` table. Whether their post is visible is a separate check. */
export const commentVisibleTo = (viewerId) =>
  sql`(${isShown('comments')} and ${authorOf(viewerId, 'comments')})`;

/** Leaves out of a list the `posts` that the viewer chose to hide. */
export const notMutedBy = (viewerId) => sql`not exists (
  select 1 from "mutedPosts" muted where muted."userId" = ${viewerId} and muted."postId" = posts.id
)`;
