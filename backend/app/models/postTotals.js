import { sql } from 'kysely';
import { idList, lockingRows } from './dialect.js';
import { isShown } from './visibility/posts.js';

/*
 * A post's stored totals count the members in good standing: active, and not held. A viewer's
 * counts are those totals, less the few such members hidden from them, plus the few held members
 * whom they still see. So reading costs the same however popular the post is.
 */

const TOTALS = ['flower', 'heart', 'comments'];

export const inGoodStanding = sql`(users.status = 'active' and users.held = 0)`;

/**
 * For a query on `reactions` or `comments`, in place of the table: the rows of a few members.
 * SQLite keeps the order of a cross join. Left to choose, it reads every row of the post.
 */
export const rowsBy = (memberIds, table, column) => sql`(
  select ${sql.table(table)}.* from ${memberIds} as members cross join ${sql.table(table)}
  where ${sql.ref(column)} = members.value
)`;

/** What some members add to each post, as rows of `postId` and `TOTALS`. Both take subqueries. */
function sharesOf(memberIds, postIds) {
  const onPosts = postIds ? sql`"postId" in ${postIds}` : sql`true`;
  return sql`
    select "postId",
      count(*) filter (where kind = 'flower') as flower,
      count(*) filter (where kind = 'heart') as heart,
      0 as comments
    from ${rowsBy(memberIds, 'reactions', 'userId')} as reactions
    where ${onPosts} group by "postId"
    union all
    select "postId", 0, 0, count(*)
    from ${rowsBy(memberIds, 'comments', 'authorId')} as comments
    where ${onPosts} and ${isShown('comments')} group by "postId"`;
}

const eachTotal = (write) => sql.join(TOTALS.map((name) => write(sql.ref(name))));

const summed = (rows) => sql`
  select "postId", ${eachTotal((total) => sql`cast(sum(${total}) as integer) as ${total}`)}
  from (${rows}) as parts group by "postId"`;

function addShare(db, { memberId, postId }, sign) {
  const member = sql`(select id as value from users where id = ${memberId} and ${inGoodStanding})`;
  return sql`
    update "postTotals"
    set ${eachTotal((total) => sql`${total} = "postTotals".${total} + ${sql.lit(sign)} * share.${total}`)}
    from (${summed(sharesOf(member, postId && sql`(${postId})`))}) as share
    where "postTotals"."postId" = share."postId"`.execute(db);
}

/**
 * Every change to a member's reactions, comments or standing goes through here. Without `postId`
 * it covers all posts. A purge needs none, since a deleted member no longer counts.
 */
export async function keepingTotals(db, scope, change) {
  const member = db.selectFrom('users').select('id').where('id', '=', scope.memberId);
  await lockingRows(db, member).execute();
  await addShare(db, scope, -1);
  const result = await change();
  await addShare(db, scope, 1);
  return result;
}

/** The totals by post id, without the members `less` and with the members `plus`. */
export async function readTotals(db, postIds, { less, plus }) {
  const posts = idList(db, postIds);
  const signed = (sign, rows) =>
    sql`select "postId", ${eachTotal((total) => sql`${sql.lit(sign)} * ${total} as ${total}`)} from (${rows}) as part`;
  const parts = [
    signed(1, sql`select * from "postTotals" where "postId" in ${posts}`),
    less.length > 0 && signed(-1, sharesOf(idList(db, less), posts)),
    plus.length > 0 && signed(1, sharesOf(idList(db, plus), posts)),
  ];
  const { rows } = await summed(sql.join(parts.filter(Boolean), sql` union all `)).execute(db);
  return new Map(rows.map(({ postId, ...totals }) => [postId, totals]));
}
