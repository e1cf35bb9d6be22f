import { Kysely, Migrator, sql } from 'kysely';
import { SetupError } from '../errors.js';
import { importAll } from '../importAll.js';
import { dialectFor } from './dialect.js';

const provider = { getMigrations: () => importAll(new URL('./migrations/', import.meta.url)) };

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(config) {
  const db = new Kysely({ dialect: dialectFor(config) });
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw new SetupError(`The database could not be opened: ${error.message || error.code}`);
  }
  return db;
}

export const pingDatabase = (db) => sql`select 1`.execute(db);
