import { sql } from 'kysely';
import pg from 'pg';
import { SECOND } from '#core/time.js';
import { isPostgres, postgresOptions } from './dialect.js';

/* How servers on one PostgreSQL know of each other. SQLite has just one. */

const RETRY_AFTER = SECOND;
const PRESENCE_LOCK = `hashtextextended('servers', 0)`;

/** Tells every listener that `origin` wrote to the change log, once the transaction commits. */
export async function announceChanges(db, origin) {
  if (isPostgres(db)) await sql`select pg_notify('changes', ${origin})`.execute(db);
}

/** Calls `hear(origin)` for each announcement, reconnecting as needed. Returns how to stop. */
export function listenForChanges({ databaseUrl }, hear) {
  if (!databaseUrl) return async () => {};
  let client;
  let retry;
  let isStopped = false;

  async function listen() {
    client = new pg.Client(postgresOptions(databaseUrl));
    const lost = new Promise((resolve) => client.on('error', resolve));
    client.on('notification', ({ payload }) => hear(payload));
    await client.connect();
    await client.query(`select pg_advisory_lock_shared(${PRESENCE_LOCK}); listen changes`);
    await lost;
  }

  // Polling goes on meanwhile, and reports an outage.
  function startOver() {
    if (isStopped) return;
    client.end();
    retry = setTimeout(start, RETRY_AFTER);
  }
  const start = () => listen().then(startOver, startOver);
  start();

  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export async function isServerListening(db) {
  if (!isPostgres(db)) return false;
  const query = sql`select pg_try_advisory_xact_lock(${sql.raw(PRESENCE_LOCK)}) as "isFree"`;
  return !(await query.execute(db)).rows[0].isFree;
}
