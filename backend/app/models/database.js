import { Kysely, Migrator, sql } from 'kysely';
import { SetupError } from '../errors.js';
import { importAll } from '../importAll.js';
import { dialectFor } from './dialect.js';

/** By name, in order. */
export const getMigrations = () => importAll(new URL('./migrations/', import.meta.url));

/** The configured database as it is. Nothing is opened before the first query. */
export const connectDatabase = (config) => new Kysely({ dialect: dialectFor(config) });

export const migratorOf = (db) => new Migrator({ db, provider: { getMigrations } });

export const cannotOpen = ({ databaseUrl, sqliteFile }, { message, code }) =>
  new SetupError(
    /previously executed migration .* is missing/.test(message)
      ? 'The database was written by a newer release. Install that, or restore a backup.'
      : `Cannot open ${databaseUrl ? 'the database of DATABASE_URL' : sqliteFile}: ${message || code}`,
  );

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(config) {
  const db = connectDatabase(config);
  const { error } = await migratorOf(db).migrateToLatest();
  if (error) {
    await db.destroy();
    throw cannotOpen(config, error);
  }
  return db;
}

export const pingDatabase = (db) => sql`select 1`.execute(db);
