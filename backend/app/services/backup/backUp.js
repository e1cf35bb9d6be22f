import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from '../../errors.js';
import {
  copyFile,
  photosIn,
  saveRows,
  tableFile,
  tablesIn,
  writeManifest,
} from '../../models/backup/folder.js';
import { findMigrationsDone, inSnapshot, readRows, tablesOf } from '../../models/backup/tables.js';
import { cannotOpen, connectDatabase, getMigrations } from '../../models/database.js';
import { findStoredMediaKeys } from '../../models/media.js';
import { photoFileNames } from '../../models/photoFiles.js';

/** Brings the folder's photos in line with `db`, and returns how many of their files are missing. */
async function matchPhotos(db, { photoDir, dir, photos }) {
  const wanted = new Set((await findStoredMediaKeys(db)).flatMap(photoFileNames));
  for (const name of photos.keys()) {
    if (wanted.has(name)) continue;
    await rm(path.join(photosIn(dir), name));
    photos.delete(name);
  }
  for (const name of wanted) {
    if (photos.has(name)) continue;
    try {
      photos.set(name, await copyFile(path.join(photoDir, name), path.join(photosIn(dir), name)));
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
    }
  }
  return wanted.size - photos.size;
}

async function fill(db, { photoDir }, dir) {
  await mkdir(photosIn(dir), { mode: 0o700 });
  const photos = new Map();
  // Copied ahead of the snapshot, so that clean-up cannot delete a photo of it before its turn.
  await matchPhotos(db, { photoDir, dir, photos });

  return inSnapshot(db, async (snapshot) => {
    const missingFiles = await matchPhotos(snapshot, { photoDir, dir, photos });
    if (missingFiles > 0 && photos.size === 0) {
      throw new SetupError(`The photos are not in ${photoDir}. Set DATA_DIR as for the server.`);
    }
    const migrations = await findMigrationsDone(snapshot);
    const tables = {};
    for (const table of await tablesOf(migrations)) {
      tables[table.name] = await saveRows(tableFile(dir, table.name), readRows(snapshot, table));
    }
    await writeManifest(dir, { migrations, tables, photos: Object.fromEntries(photos) });
    return { missingFiles };
  });
}

async function checkRelease(db, config) {
  const known = await getMigrations();
  const done = await findMigrationsDone(db).catch((error) => {
    throw cannotOpen(config, error);
  });
  if (!done.every((name) => name in known)) {
    throw new SetupError('The database was written by a newer release. Back it up with that.');
  }
}

/** Copies the database, as it was at one moment and without upgrading it, and its photos. */
export async function backUp(config, dir) {
  const db = connectDatabase(config);
  try {
    await checkRelease(db, config);
    await mkdir(dir, { recursive: true, mode: 0o700 });
    if ((await readdir(dir)).length > 0) {
      throw new SetupError(`${dir} is not empty. Name a new folder.`);
    }
    // Fails for the second of two backups that found the folder empty together.
    await mkdir(tablesIn(dir), { mode: 0o700 });
    return await fill(db, config, dir).catch(async (error) => {
      for (const name of await readdir(dir)) await rm(path.join(dir, name), { recursive: true });
      throw error;
    });
  } finally {
    await db.destroy();
  }
}
