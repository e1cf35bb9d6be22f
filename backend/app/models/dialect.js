import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  PostgresAdapter,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  sql,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { SECOND } from '#core/time.js';

/*
 * All that differs between SQLite and PostgreSQL. To keep it small, both store a flag as the
 * integer 0 or 1, a time as milliseconds since 1970, and a list or map as JSON text.
 */

function openSqlite(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  const statements = new LRUCache({ max: 1000, memoMethod: (text) => database.prepare(text) });
  return {
    prepare: (text) => statements.memo(text),
    close: () => database.close(),
    // Kysely learns from this that SQLite rolled back by itself, as it does on a full disk.
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

/** Takes the write lock at once: a reader cannot become a writer after another process wrote. */
class WriterDriver extends SqliteDriver {
  async beginTransaction(connection, { accessMode }) {
    const begin = accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** Has each migration run in a transaction, so that a crash cannot leave half of one. */
class WholeMigrationsAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function sqliteDialect(file) {
  const options = { database: async () => openSqlite(file) };
  return Object.assign(new SqliteDialect(options), {
    createDriver: () => new WriterDriver(options),
    createAdapter: () => new WholeMigrationsAdapter(),
  });
}

export const postgresOptions = (connectionString) => ({
  connectionString,
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
  // A server that freezes or is cut off inside a transaction must not hold its locks on the others.
  idle_in_transaction_session_timeout: 20 * SECOND,
});

function postgresDialect(connectionString) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...postgresOptions(connectionString), types });
  // A lost connection also fails the query that next needs it, which is where it is reported.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

export const dialectFor = ({ databaseUrl, sqliteFile }) =>
  databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFile);

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Column types for migrations. Ids compare by byte in both databases. */
export function columnTypes(db) {
  const postgres = isPostgres(db);
  return {
    id: postgres ? sql`text collate "C"` : 'text',
    bytes: postgres ? 'bytea' : 'blob',
    time: 'bigint',
    flag: 'integer',
    /** Spread after a column's name: a rising primary key that never gives a number twice. */
    serialKey: postgres
      ? ['bigserial', (column) => column.primaryKey()]
      : ['integer', (column) => column.primaryKey().autoIncrement()],
  };
}

/** Holds `name` until the transaction ends. SQLite has one writer at a time, so needs no lock. */
export async function lock(db, name) {
  if (isPostgres(db))
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

/** Holds the rows that a query selects until the transaction ends. */
export const lockingRows = (db, query) => (isPostgres(db) ? query.forNoKeyUpdate() : query);

/** A list of ids of any length, as a subquery with the one column `value`. */
export const idList = (db, ids) =>
  isPostgres(db)
    ? sql`(select unnest(${ids}::text[]) as value)`
    : sql`(select value from json_each(${JSON.stringify(ids)}))`;

/** The column by which a whole table is read fastest in pieces, and a value that precedes all. */
export const scanKey = (db) =>
  isPostgres(db) ? { column: 'id', start: '' } : { column: 'rowid', start: 0 };

export const isDeadlock = (error) => error.code === '40P01';
