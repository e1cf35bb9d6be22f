import { sql } from 'kysely';

/*
 * Who may see whom, as conditions for any query. `other` is an id, or `sql.ref` of a column that
 * holds one.
 */

const blockedEitherWay = (viewerId, other) => sql`(
  exists (select 1 from blocks b where b."blockerId" = ${viewerId} and b."blockedId" = ${other})
  or exists (select 1 from blocks b where b."blockedId" = ${viewerId} and b."blockerId" = ${other})
)`;

const accepted = (requester, addressee) => sql`exists (
  select 1 from connections c
  where c."requesterId" = ${requester} and c."addresseeId" = ${addressee} and c.state = 'accepted'
)`;

export const connectedTo = (viewerId, other) =>
  sql`(${accepted(viewerId, other)} or ${accepted(other, viewerId)})`;

/**
 * Whether the viewer may see the member in `usersAlias`, a `users` table of the query. An
 * underage report holds a member back from everyone but their connections.
 */
export function visibleTo(viewerId, usersAlias) {
  const column = (name) => sql.ref(`${usersAlias}.${name}`);
  return sql`(${column('id')} = ${viewerId} or (
    ${column('status')} = 'active'
    and ${column('onboarded')} = 1
    and not ${blockedEitherWay(viewerId, column('id'))}
    and (${column('held')} = 0 or ${connectedTo(viewerId, column('id'))})
  ))`;
}

export async function areConnected(db, a, b) {
  const row = await db
    .selectNoFrom(sql`1`.as('found'))
    .where(connectedTo(a, b))
    .executeTakeFirst();
  return Boolean(row);
}
