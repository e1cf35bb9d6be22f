import { accessSync, constants, mkdirSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { SECOND } from '#core/time.js';
import { SetupError } from '../errors.js';

/** An open transaction on an empty file. The system ends it with the process, however that ends. */
function lockBeside(sqliteFile) {
  const lock = new Sqlite(`${sqliteFile}.lock`, { timeout: SECOND });
  lock.pragma('journal_mode = memory');
  return lock.exec('begin exclusive');
}

/**
 * Makes sure that the data folder can be written and, on SQLite, that no server is using it.
 * Keep the returned `release`: the lock lasts only while something refers to it.
 */
export function claimDataDir({ dataDir, photoDir, databaseUrl, sqliteFile }) {
  try {
    mkdirSync(photoDir, { recursive: true, mode: 0o700 });
    accessSync(photoDir, constants.W_OK);
    const lock = databaseUrl ? null : lockBeside(sqliteFile);
    return () => lock?.close();
  } catch (error) {
    throw new SetupError(
      error.code === 'SQLITE_BUSY'
        ? `A server is already using ${sqliteFile}. Stop it first; only PostgreSQL can be shared by several.`
        : `Cannot write to ${dataDir} (${error.code}). Set DATA_DIR to a folder that you may write to.`,
    );
  }
}
