import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import * as z from 'zod';
import { SetupError } from '../../errors.js';

/*
 * A backup is a folder: tables/NAME.jsonl with a row a line, photos/, and manifest.json, which is
 * written last and lists the migrations and every file's SHA-256.
 */

const FORMAT = 1;
const MANIFEST = 'manifest.json';
const CHUNK_LENGTH = 64 * 1024;

const checksums = z.record(z.string().regex(/^[\w-][\w.-]*$/), z.string());
const manifestContent = z.object({
  migrations: z.array(z.string()).min(1),
  tables: checksums,
  photos: checksums,
});

export const tablesIn = (dir) => path.join(dir, 'tables');
export const photosIn = (dir) => path.join(dir, 'photos');
export const tableFile = (dir, name) => path.join(tablesIn(dir), `${name}.jsonl`);

/** Writes a file through to the disk, and returns its checksum. */
async function save(file, source) {
  const hash = createHash('sha256');
  async function* hashed(chunks) {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(source, hashed, createWriteStream(file, { mode: 0o600, flush: true }));
  return hash.digest('hex');
}

export const copyFile = async (from, to) => save(to, [await readFile(from)]);

/** Makes the names of a folder's files last through a power cut. */
export async function syncFolder(dir) {
  const folder = await open(dir);
  await folder.sync().finally(() => folder.close());
}

function mapValues(row, convert) {
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, convert(value)]));
}

const encode = (value) => (Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value);
const decode = (value) =>
  value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64');

/** JSON leaves these two bare, and some readers of lines break at them. */
const escapeBreaks = (json) => json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

async function* toLines(rows) {
  let chunk = '';
  for await (const row of rows) {
    chunk += `${escapeBreaks(JSON.stringify(mapValues(row, encode)))}\n`;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

export const saveRows = (file, rows) => save(file, toLines(rows));

export async function* loadRows(file) {
  for await (const line of createInterface({ input: createReadStream(file) })) {
    yield mapValues(JSON.parse(line), decode);
  }
}

export async function writeManifest(dir, content) {
  await Promise.all([tablesIn(dir), photosIn(dir)].map(syncFolder));
  const text = JSON.stringify({ format: FORMAT, createdAt: new Date(), ...content }, null, 2);
  await writeFile(path.join(dir, MANIFEST), `${text}\n`, { mode: 0o600, flush: true });
  await syncFolder(dir);
}

export const fromNewerRelease = () =>
  new SetupError('The backup was made by a newer release. Install that to restore it.');

async function checkFile(file, checksum) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  if (hash.digest('hex') !== checksum) throw new Error('Changed');
}

/** The manifest, once every file that it lists has been found unchanged. */
export async function checkBackup(dir) {
  const refuse = (file) => () => {
    throw new SetupError(`${dir} is not a whole backup: ${file} is missing or damaged.`);
  };
  const given = await readFile(path.join(dir, MANIFEST)).then(JSON.parse).catch(refuse(MANIFEST));
  if (given?.format > FORMAT) throw fromNewerRelease();
  const manifest = await manifestContent.parseAsync(given).catch(refuse(MANIFEST));

  const files = [
    ...Object.entries(manifest.tables).map(([name, sum]) => [tableFile(dir, name), sum]),
    ...Object.entries(manifest.photos).map(([name, sum]) => [path.join(photosIn(dir), name), sum]),
  ];
  for (const [file, sum] of files)
    await checkFile(file, sum).catch(refuse(path.relative(dir, file)));
  return manifest;
}
