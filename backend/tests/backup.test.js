import { existsSync } from 'node:fs';
import { appendFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../app/config.js';
import { createApp } from '../app/createApp.js';
import { findMigrationsDone, tablesOf } from '../app/models/backup/tables.js';
import { connectDatabase, getMigrations, migratorOf } from '../app/models/database.js';
import { readSetting, writeSetting } from '../app/models/settings.js';
import { backUp } from '../app/services/backup/backUp.js';
import { restore } from '../app/services/backup/restore.js';
import { sendMessage } from './support/chat.js';
import { createClient } from './support/client.js';
import { connectedPair, playRound } from './support/games.js';
import { comment, react, share } from './support/posts.js';
import { DATABASES, newCommunity, temporaryFolder } from './support/processes.js';
import { report } from './support/safety.js';
import { sharedServer } from './support/server.js';

const AWKWARD_TEXT = 'Two\nlines, "quotes", \\ {"base64":"AA=="} a\u2028b 🌸 ñ';

const server = sharedServer({ onDisk: true });
const emptyConfig = async (kind = DATABASES.at(-1)) => readConfig(await newCommunity(kind));
let author;

beforeAll(async () => {
  const { guesser, partner, conversationId } = await connectedPair(server);
  author = guesser;
  await author.put('/location', { lat: 40.42, lng: -3.7 });
  const post = await share(author, AWKWARD_TEXT, { mediaKeys: [(await author.upload()).key] });
  await Promise.all([comment(partner, post), react(partner, post), report(partner, 'post', post)]);
  await sendMessage(partner, conversationId, AWKWARD_TEXT);
  await playRound(author, partner, 3);
  // More rows than one read or one insert takes.
  await server.transact(({ emit }) => {
    for (let number = 0; number < 5500; number++) emit('counted', { number });
  });
});

async function backupOf(config) {
  const folder = await temporaryFolder();
  await backUp(config, folder);
  return folder;
}

function open(config) {
  const db = connectDatabase(config);
  onTestFinished(() => db.destroy());
  return db;
}

async function everyRow(db) {
  const tables = {};
  for (const { name, columns } of await tablesOf(await findMigrationsDone(db))) {
    const rows = await db.selectFrom(name).select(columns).execute();
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

test('every row and photo comes through each database and back, and numbering goes on', async () => {
  let config = server.config;
  for (const kind of ['SQLite', ...DATABASES.toReversed()]) {
    const folder = await backupOf(config);
    config = await emptyConfig(kind);
    await restore(config, folder);
    expect(await everyRow(open(config))).toEqual(await everyRow(server.db));
  }

  const last = await emptyConfig();
  await restore(last, await backupOf(config));
  const app = await createApp(last);
  onTestFinished(() => app.close());
  const member = createClient(await app.listen({ host: '127.0.0.1', port: 0 }), author.token);
  await share(member, 'After the move');
  const [newer, older] = await member.all('/feed');
  expect(newer.text).toBe('After the move');
  expect(await member.get(older.mediaUrls[0])).toEqual(await author.get(older.mediaUrls[0]));
});

test('a backup leaves an older database as it is, and restores through the migrations', async () => {
  const names = Object.keys(await getMigrations());
  const [older, target] = [await emptyConfig(), await emptyConfig()];
  const db = open(older);
  await migratorOf(db).migrateTo(names.at(-2));
  await writeSetting(db, 'secret', 'kept');

  await restore(target, await backupOf(older));
  expect(await findMigrationsDone(db)).toEqual(names.slice(0, -1));
  expect(await findMigrationsDone(open(target))).toEqual(names);
  expect(await readSetting(open(target), 'secret')).toBe('kept');
});

test('neither command overwrites anything', async () => {
  const folder = await backupOf(server.config);
  await expect(backUp(server.config, folder)).rejects.toThrow('is not empty');
  const before = await everyRow(server.db);
  await expect(restore(server.config, folder)).rejects.toThrow('has members');
  expect(await everyRow(server.db)).toEqual(before);
});

test('a backup that cannot find the photos leaves nothing', async () => {
  const folder = await temporaryFolder();
  const elsewhere = { ...server.config, photoDir: await temporaryFolder() };
  await expect(backUp(elsewhere, folder)).rejects.toThrow('The photos are not in');
  expect(await readdir(folder)).toEqual([]);
});

const editManifest = (edit) => async (folder) => {
  const file = path.join(folder, 'manifest.json');
  const manifest = JSON.parse(await readFile(file));
  await writeFile(file, JSON.stringify({ ...manifest, ...edit(manifest) }));
};

test.each([
  ['unfinished', (folder) => rm(path.join(folder, 'manifest.json')), 'manifest.json is missing'],
  ['changed', (folder) => appendFile(path.join(folder, 'tables/users.jsonl'), '{}'), 'users.jsonl'],
  ['without photos', (folder) => rm(path.join(folder, 'photos'), { recursive: true }), '.jpg is'],
  ['naming outside files', editManifest(() => ({ photos: { '../a': '' } })), 'manifest.json'],
  ['in a later format', editManifest(() => ({ format: 2 })), 'newer release'],
  ['of a later release', editManifest((m) => ({ migrations: [...m.migrations, '999'] })), 'newer'],
])('a backup that is %s is refused before anything is written', async (_name, spoil, words) => {
  const folder = await backupOf(server.config);
  await spoil(folder);
  const target = await emptyConfig('SQLite');
  await expect(restore(target, folder)).rejects.toThrow(words);
  expect(existsSync(target.sqliteFile)).toBe(false);
});

test('a restore that fails midway leaves no member, and can be run again', async () => {
  const [whole, broken] = [await backupOf(server.config), await backupOf(server.config)];
  await editManifest(({ tables }) => ({ tables: { ...tables, messages: undefined } }))(broken);
  await rm(path.join(broken, 'tables/messages.jsonl'));
  const target = await emptyConfig();
  await expect(restore(target, broken)).rejects.toThrow('messages.jsonl');
  await restore(target, whole);
  expect(await everyRow(open(target))).toEqual(await everyRow(server.db));
});
