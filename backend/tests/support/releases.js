import { readdirSync, readFileSync } from 'node:fs';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { restore } from '../../app/services/backup/restore.js';
import { hash } from '../../app/secrets.js';
import { startServer } from './server.js';

/** A folder for each release, written by `scripts/saveRelease.js` and never changed afterwards. */
export const RELEASES_DIR = fileURLToPath(new URL('../releases/', import.meta.url));

export const savedReleases = () => readdirSync(RELEASES_DIR);

export const readRelease = (version, name) =>
  JSON.parse(readFileSync(path.join(RELEASES_DIR, version, `${name}.json`), 'utf8'));

export const FILLS = {
  async 'database file'(config, folder) {
    await writeFile(
      config.sqliteFile,
      gunzipSync(readFileSync(path.join(folder, 'database.sqlite.gz'))),
    );
    await cp(path.join(folder, 'backup', 'photos'), config.photoDir, { recursive: true });
  },
  backup: (config, folder) => restore(config, path.join(folder, 'backup')),
};

/** Today's server on a release's data, with its clock at the time of saving. */
export async function startOnRelease(version, source) {
  const server = await startServer({
    onDisk: true,
    env: source === 'database file' ? { DATABASE_URL: undefined } : {},
    fill: (config) => FILLS[source](config, path.join(RELEASES_DIR, version)),
  });
  server.advance(readRelease(version, 'replies').savedAt - Date.now());
  return server;
}

/** What a later bank may score differently. */
const DERIVED = ['compatibility', 'archetypeId'];

/** A reply with only what was stored, and the hash of each photo in place of its link. */
export async function readStored(client, url) {
  async function settle(value) {
    if (typeof value === 'string' && value.startsWith('/media/'))
      return hash(await client.get(value));
    if (value === null || typeof value !== 'object') return value;
    if (Array.isArray(value)) return Promise.all(value.map(settle));
    const fields = Object.entries(value).filter(([name]) => !DERIVED.includes(name));
    return Object.fromEntries(
      await Promise.all(fields.map(async ([name, field]) => [name, await settle(field)])),
    );
  }
  return settle(await client.get(url));
}
