import { sql } from 'kysely';
import * as z from 'zod';
import { PAGE_SIZE } from '#core/limits.js';
import { id } from '#core/schemas/common.js';
import { idList } from './dialect.js';
import { decodeCursor } from './paging.js';
import { visibleTo } from './visibility/members.js';
import { inAudience, isShown, notMutedBy } from './visibility/posts.js';

/** One more than a page, which tells whether another follows. */
const WANTED = sql.lit(PAGE_SIZE + 1);

const postCursor = z.tuple([z.int(), id]);

/** The position that a page's posts lie before. */
export const positionOf = (cursor) =>
  cursor ? decodeCursor(cursor, postCursor)[0] : Number.MAX_SAFE_INTEGER;

/** Everyone's latest posts, as `{ position, authorId }`. */
export const latestPosts = (db, before, limit) =>
  db
    .selectFrom('posts')
    .select(['position', 'authorId'])
    .where('position', '<', before)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();

/** A stream is one author's posts for one audience. Its newest are one step into an index. */
const streamPositions = (viewerId, { authorId, audience }, before) => sql`
  select position from posts
  where posts."authorId" = ${authorId} and posts.audience = ${audience} and ${isShown('posts')}
    and position < ${before} and ${notMutedBy(viewerId)}
  order by position desc`;

/** The streams with the newest posts, of those that the viewer may read. */
async function freshestStreams(db, viewerId, { closeIds, compatibleIds }, before) {
  const stream = { authorId: sql.ref('stream.value'), audience: sql.ref('stream.audience') };
  const { rows } = await sql`
    with heads as materialized (
      select stream.value as "authorId", stream.audience,
        (${streamPositions(viewerId, stream, before)} limit 1) as newest
      from (
        select value, 'public' as audience from ${idList(db, [...new Set([...closeIds, ...compatibleIds])])} as ids
        union all select value, 'connections' from ${idList(db, closeIds)} as ids
      ) as stream
    )
    select "authorId", audience from heads
    where newest is not null and exists (
      select 1 from users author
      where author.id = heads."authorId" and ${visibleTo(viewerId, 'author')}
        and ${inAudience(viewerId, 'heads')}
    )
    order by newest desc limit ${WANTED}`.execute(db);
  return rows;
}

/** The positions of a page of these authors' posts. Its cost follows the authors, not the posts. */
export async function latestPositionsBy(db, viewerId, authors, before) {
  const streams = await freshestStreams(db, viewerId, authors, before);
  if (streams.length === 0) return [];
  const heads = streams.map(
    (stream) =>
      sql`select position from (${streamPositions(viewerId, stream, before)} limit ${WANTED}) as head`,
  );
  const merged = sql`${sql.join(heads, sql` union all `)} order by position desc limit ${WANTED}`;
  return (await merged.execute(db)).rows.map(({ position }) => position);
}
