import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { connectDatabase, getMigrations } from '../database.js';
import { isPostgres } from '../dialect.js';

const ROWS_PER_READ = 1000;
/** Under either database's limit for one statement. */
const VALUES_PER_INSERT = 20_000;

async function runMigrations(db, names) {
  const migrations = await getMigrations();
  for (const name of names) await migrations[name].up(db);
}

async function parentsFirst(db, tables) {
  const ordered = new Set();
  async function add(table) {
    if (ordered.has(table)) return;
    const keys = await sql`select "table" from pragma_foreign_key_list(${table.name})`.execute(db);
    const isParent = (other) =>
      other !== table && keys.rows.some((key) => key.table === other.name);
    for (const parent of tables.filter(isParent)) await add(parent);
    ordered.add(table);
  }
  for (const table of tables) await add(table);
  return [...ordered];
}

/**
 * The tables that these migrations make, each after those that it refers to. They are read from a
 * scratch database, so no list needs keeping, and nobody else's table is ever among them.
 */
export async function tablesOf(migrationNames) {
  const scratch = connectDatabase({ sqliteFile: ':memory:' });
  await runMigrations(scratch, migrationNames);
  const tables = (await scratch.introspection.getTables()).filter(({ isView }) => !isView);
  const ordered = await parentsFirst(scratch, tables);
  await scratch.destroy();
  return ordered.map(({ name, columns }) => ({
    name,
    columns: columns.map((column) => column.name),
    serialKey: columns.find((column) => column.isAutoIncrementing)?.name,
  }));
}

export async function findMigrationsDone(db) {
  const query = db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name');
  return (await query.execute()).map(({ name }) => name).sort();
}

/** Lets the transaction wait on files for as long as they take. */
export async function allowPauses(db) {
  if (isPostgres(db)) await sql`set local idle_in_transaction_session_timeout = 0`.execute(db);
}

/** Runs `work` on the database as it is at one moment, without holding up its writers. */
export const inSnapshot = (db, work) =>
  db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      await allowPauses(snapshot);
      return work(snapshot);
    });

/** Needs a transaction. */
export async function* readRows(db, { name, columns }) {
  const query = db.selectFrom(name).select(columns);
  if (!isPostgres(db)) return yield* query.stream();
  await sql`declare reading no scroll cursor for ${query}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_PER_READ)} from reading`.execute(db);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close reading`.execute(db);
}

/** Replaces our tables with the empty ones of these migrations, and returns those. */
export async function resetTables(db, migrationNames) {
  const present = await tablesOf(await findMigrationsDone(db));
  for (const { name } of present.reverse()) await db.schema.dropTable(name).execute();
  await runMigrations(db, migrationNames);
  await db.deleteFrom(DEFAULT_MIGRATION_TABLE).where('name', 'not in', migrationNames).execute();

  const tables = await tablesOf(migrationNames);
  // A migration may have added rows, which the backup has too.
  for (const { name } of tables.toReversed()) await db.deleteFrom(name).execute();
  return tables;
}

export async function insertRows(db, { name, columns, serialKey }, rows) {
  let batch = [];
  async function flush() {
    if (batch.length > 0) await db.insertInto(name).values(batch).execute();
    batch = [];
  }
  for await (const row of rows) {
    if (batch.push(row) * columns.length > VALUES_PER_INSERT) await flush();
  }
  await flush();

  // SQLite carries its keys on by itself.
  if (!isPostgres(db)) return;
  await sql`analyze ${sql.table(name)}`.execute(db);
  if (!serialKey) return;
  const sequence = sql`pg_get_serial_sequence(quote_ident(${name}), ${serialKey})`;
  await sql`select setval(${sequence}, max(${sql.ref(serialKey)})) from ${sql.table(name)}`.execute(
    db,
  );
}
