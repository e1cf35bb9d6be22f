import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from '../../app/config.js';
import { openDatabase } from '../../app/models/database.js';
import {
  DATABASES,
  newCommunity,
  runCommand,
  startProcess,
  temporaryFolder,
} from '../support/processes.js';

async function expectOneLine(args, env, words) {
  const { status, stderr } = await runCommand(args, env);
  expect(status).toBe(1);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(words)]);
}

test('a second server on one SQLite file is refused, while commands work beside the first', async () => {
  const community = await newCommunity();
  const server = await startProcess(community);
  const member = await server.join();
  await expectOneLine(['serve'], community, /A server is already using .*database\.sqlite/);
  expect((await runCommand(['moderator', 'grant', member.email], community)).status).toBe(0);
  expect(await member.all('/moderation/reports')).toEqual([]);
});

test.for(DATABASES)('restore is refused beside a server on %s', async (kind) => {
  const community = await newCommunity(kind);
  await startProcess(community);
  const folder = await temporaryFolder();
  expect((await runCommand(['backup', folder], community)).status).toBe(0);
  await expectOneLine(['restore', folder], community, /Stop it first/);
});

test('local finds a busy port before it makes a database', async () => {
  const community = await newCommunity();
  const { port } = new URL((await startProcess(community)).address);
  await expectOneLine(['local'], { ...community, PORT: port }, `Port ${port} is in use`);
  expect(existsSync(readConfig(community, { local: true }).sqliteFile)).toBe(false);
});

test('a wrong setting, folder or database gets one line', async () => {
  const community = await newCommunity();
  const { sqliteFile } = readConfig(community);
  await writeFile(sqliteFile, 'Not a database. '.repeat(100));
  await expectOneLine(['serve'], { ...community, TRUST_PROXY: 'yes' }, /^TRUST_PROXY must/);
  await expectOneLine(
    ['serve'],
    { ...community, DATA_DIR: path.join(sqliteFile, 'a') },
    /Set DATA_DIR/,
  );
  await expectOneLine(['serve'], community, /^Cannot open .*database\.sqlite/);
});

test('serve refuses a database with sample members', async () => {
  const community = await newCommunity();
  const server = await startProcess(community);
  await server.join();
  await server.stop('SIGINT');
  const db = await openDatabase(readConfig(community));
  await db.updateTable('users').set({ sample: 1 }).execute();
  await db.destroy();
  await expectOneLine(['serve'], community, /holds sample members/);
});
