import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startServer } from '../../tests/support/server.js';
import { inSlices } from './slices.js';

test('a query in slices meets every row once, and other work runs meanwhile', async () => {
  const { db, stop } = await startServer();
  await sql`
    create table tallies as
    with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < 6500)
    select n / 7 as owner, 0 as visits from numbers`.execute(db);
  let hadTurn = false;
  setImmediate(() => (hadTurn = true));

  await inSlices(
    db,
    'tallies',
    'owner',
    db.updateTable('tallies').set({ visits: sql`visits + 1` }),
  );

  expect(hadTurn).toBe(true);
  expect(await db.selectFrom('tallies').select('visits').distinct().execute()).toEqual([
    { visits: 1 },
  ]);
  await stop();
});
