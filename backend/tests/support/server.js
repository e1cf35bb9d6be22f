import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { readConfig } from '../../app/config.js';
import { createApp } from '../../app/createApp.js';
import { runJobs } from '../../app/runJobs.js';
import { contextOf, transact } from '../../app/services/context.js';
import { createClient, join, signIn } from './client.js';
import { createDatabase } from './database.js';

/**
 * The real server on a free loopback port with the sign-in stand-in. Its database is in memory,
 * or on the PostgreSQL of TEST_DATABASE_URL. `env` adds settings; `onDisk` allows `restart`;
 * `fill(config)` can put data in place first; `beforeListen(app)` can add to the server, as `addSamples` does.
 */
export async function startServer({
  env,
  onDisk = false,
  bank,
  fill,
  beforeListen,
  logStream,
} = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'personality-dating-'));
  const database = await createDatabase();
  const config = readConfig({
    AUTH_STAND_IN: '1',
    LOG_LEVEL: 'error',
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    ...env,
  });
  if (!onDisk) config.sqliteFile = ':memory:';
  await fill?.(config);
  let skipped = 0;
  const clock = () => Date.now() + skipped;

  async function listen(port, overrides) {
    server.app = await createApp(config, { clock, logStream, ...overrides });
    await beforeListen?.(server.app);
    server.address = await server.app.listen({ host: '127.0.0.1', port });
    server.db = server.app.parts.db;
    server.guest = createClient(server.address);
  }

  const server = {
    config,
    now: clock,
    /** Moves the server's clock ahead. */
    advance: (duration) => (skipped += duration),
    signIn: (email) => signIn(server.address, email),
    join: (options) => join(server.address, options),
    runJobs: () => runJobs(server.app.parts),
    /** Calls services directly, for what no route does. */
    transact: (work) => transact(contextOf(server.app.parts), work),
    async restart(overrides) {
      await server.app.close();
      await listen(Number(new URL(server.address).port), overrides);
    },
    async stop() {
      await server.app.close();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  await listen(0, bank && { bank });
  return server;
}

/** One server for all the tests of a file or `describe`. Its fields are there once they run. */
export function sharedServer(options) {
  const shared = {};
  beforeAll(async () => {
    Object.setPrototypeOf(shared, await startServer(options));
  });
  afterAll(() => shared.stop());
  return shared;
}
