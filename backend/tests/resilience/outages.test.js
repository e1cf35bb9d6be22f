import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { photoForm, plainPhoto } from '../support/client.js';
import { onPostgres } from '../support/database.js';
import { newCommunity, startProcess } from '../support/processes.js';
import { openSocket } from '../support/socket.js';
import { startLoad } from './load.js';
import { startRelay } from './relay.js';

const kinds = (failures) => [...new Set(failures)];

async function expectRecovery(load) {
  await load.progress(3);
  await load.stop();
  expect(await load.countStored()).toEqual(load.counts());
}

// prlimit is part of util-linux.
test.runIf(process.platform === 'linux')(
  'on a full disk writes are refused by name, reads go on, and writes resume by themselves',
  async () => {
    const server = await startProcess(await newCommunity());
    const member = await server.join();
    const load = await startLoad(server, onTestFinished);
    const limitFiles = (size) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);
    await load.progress(3);

    limitFiles(100);
    await expect.poll(() => load.failures.length).toBeGreaterThan(20);
    const photo = photoForm(await plainPhoto().jpeg().toBuffer());
    expect(await member.refusal('POST', '/media', photo)).toBe('503 storageFull');
    expect(await member.refusal('PUT', '/location', { lat: 1, lng: 2 })).toBe('503 storageFull');
    expect((await member.get('/discover')).items).not.toEqual([]);

    limitFiles('unlimited');
    await expectRecovery(load);
    expect(kinds(load.failures)).toEqual(['storageFull']);
    expect(server.printed.stdout).toContain('The disk is full');
  },
);

test.runIf(onPostgres)('losing the database is refused by name, and service resumes', async () => {
  const community = await newCommunity('PostgreSQL');
  const relay = await startRelay(community.DATABASE_URL);
  const server = await startProcess({ ...community, DATABASE_URL: relay.url });
  const load = await startLoad(server, onTestFinished);

  for (let outages = 0; outages < 5; outages++) {
    await load.progress(2);
    // What PostgreSQL does to every session when it stops.
    const admin = new pg.Client(community.DATABASE_URL);
    await admin.connect();
    await admin.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
    await admin.end();
    await load.progress();

    const failedBefore = load.failures.length;
    relay.cut();
    await expect.poll(() => load.failures.length).toBeGreaterThan(failedBefore + 5);
    expect(await server.as().refusal('GET', '/health')).toBe('503 databaseUnavailable');
    relay.mend();
  }
  await expectRecovery(load);
  expect(kinds(load.failures)).toEqual(['databaseUnavailable']);
  expect(await server.as().get('/health')).toEqual({ status: 'ok' });
  expect((await server.stop('SIGTERM')).status).toBe(0);
});

test('SIGTERM closes sockets, lets a request finish, and ends cleanly', async () => {
  const server = await startProcess(await newCommunity());
  const member = await server.join();
  const socket = await openSocket(server.address, member);
  const slow = request(`${server.address}/posts`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const ended = server.stop('SIGTERM');
  expect(await socket.closed).toBe(1001);
  slow.end(JSON.stringify({ text: 'Just in time', audience: 'public' }));
  const [response] = await once(slow, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await ended).toMatchObject({ status: 0, stderr: '' });

  await server.start();
  expect(await server.as(member).all('/feed')).toMatchObject([{ text: 'Just in time' }]);
});
