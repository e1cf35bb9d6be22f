import { sql } from 'kysely';
import { inGoodStanding } from '../postTotals.js';
import { visibleTo } from './members.js';

/**
 * The members whom the viewer sees differently from a stranger: their `connectionIds`, and how
 * their counts differ from the stored totals, as the members to take off (`less`) and add (`plus`).
 */
export async function readCircle(db, viewerId) {
  const { rows } = await sql`
    select users.id, related.connected,
      cast(${visibleTo(viewerId, 'users')} as integer) as visible,
      cast(${inGoodStanding} as integer) as counted
    from (
      select "addresseeId" as id, 1 as connected from connections
        where "requesterId" = ${viewerId} and state = 'accepted'
      union select "requesterId", 1 from connections
        where "addresseeId" = ${viewerId} and state = 'accepted'
      union select "blockedId", 0 from blocks where "blockerId" = ${viewerId}
      union select "blockerId", 0 from blocks where "blockedId" = ${viewerId}
      union select id, 0 from users where id = ${viewerId}
    ) as related
    cross join users where users.id = related.id`.execute(db);
  const idsOf = (matches) => rows.filter(matches).map(({ id }) => id);
  return {
    connectionIds: idsOf((row) => row.connected && row.visible),
    less: idsOf((row) => row.counted && !row.visible),
    plus: idsOf((row) => !row.counted && row.visible),
  };
}
