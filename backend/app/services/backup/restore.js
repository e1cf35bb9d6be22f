import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from '../../errors.js';
import {
  checkBackup,
  copyFile,
  fromNewerRelease,
  loadRows,
  photosIn,
  syncFolder,
  tableFile,
} from '../../models/backup/folder.js';
import { allowPauses, insertRows, resetTables } from '../../models/backup/tables.js';
import { getMigrations, openDatabase } from '../../models/database.js';
import { claimDataDir } from '../../models/dataDir.js';
import { isServerListening } from '../../models/otherServers.js';
import { hasUser } from '../../models/users.js';

async function checkUnused(db) {
  if (await hasUser(db)) {
    throw new SetupError('This database has members. Restore into a new DATA_DIR or DATABASE_URL.');
  }
  if (await isServerListening(db)) {
    throw new SetupError('A server is using this database. Stop it first.');
  }
}

/** Photos that are there already stay untouched: a move to PostgreSQL can keep its DATA_DIR. */
async function copyPhotos(dir, photoDir, allNames) {
  const names = allNames.filter((name) => !existsSync(path.join(photoDir, name)));
  const partial = 'restoring';
  try {
    for (const name of names) {
      await copyFile(path.join(photosIn(dir), name), path.join(photoDir, partial));
      await rename(path.join(photoDir, partial), path.join(photoDir, name));
    }
    await syncFolder(photoDir);
  } catch (error) {
    for (const name of [partial, ...names]) await rm(path.join(photoDir, name), { force: true });
    throw error;
  }
}

/** Fills a database without members, in one transaction, and then brings it up to this release. */
export async function restore(config, dir) {
  const { migrations, photos } = await checkBackup(dir);
  const known = Object.keys(await getMigrations());
  if (!migrations.every((name, at) => name === known[at])) throw fromNewerRelease();

  const release = claimDataDir(config);
  try {
    const db = await openDatabase(config);
    const fill = async (tx) => {
      await allowPauses(tx);
      await checkUnused(tx);
      for (const table of await resetTables(tx, migrations)) {
        await insertRows(tx, table, loadRows(tableFile(dir, table.name)));
      }
      await copyPhotos(dir, config.photoDir, Object.keys(photos));
    };
    await db
      .transaction()
      .execute(fill)
      .finally(() => db.destroy());
    await (await openDatabase(config)).destroy();
  } finally {
    release();
  }
}
