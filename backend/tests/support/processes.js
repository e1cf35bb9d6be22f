import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createClient, join } from './client.js';
import { createDatabase, onPostgres } from './database.js';

const CLI = path.join(import.meta.dirname, '../../cli.js');

/** PostgreSQL is among them when TEST_DATABASE_URL is set. */
export const DATABASES = onPostgres ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export async function temporaryFolder(whenDone = onTestFinished) {
  const folder = await mkdtemp(path.join(tmpdir(), 'personality-dating-'));
  whenDone(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an empty community, which is removed when the test ends. */
export async function newCommunity(kind = 'SQLite', whenDone = onTestFinished) {
  const database = await createDatabase(kind === 'SQLite' ? null : undefined);
  whenDone(database.drop);
  const DATA_DIR = await temporaryFolder(whenDone);
  return { DATA_DIR, DATABASE_URL: database.url, AUTH_STAND_IN: '1', PORT: '0', LOG_LEVEL: 'warn' };
}

function launch(args, env, whenDone) {
  const child = spawn(process.execPath, [CLI, ...args], { env });
  const printed = { stdout: '', stderr: '' };
  for (const name of Object.keys(printed))
    child[name].on('data', (text) => (printed[name] += text));
  const ended = once(child, 'close').then(([status]) => ({ status, ...printed }));
  function stop(signal) {
    child.kill(signal);
    return ended;
  }
  whenDone(() => stop('SIGKILL'));
  return { child, printed, ended, stop };
}

/** Runs a command to its end, and resolves to `{ status, stdout, stderr }`. */
export const runCommand = (args, env) => launch(args, env, onTestFinished).ended;

/** `serve` in a process of its own. `start` runs it again, on another port, after `stop(signal)`. */
export async function startProcess(env, whenDone = onTestFinished) {
  const server = {
    join: (options) => join(server.address, options),
    /** A client for a member at the present address, or for a guest. */
    as: (member) => createClient(server.address, member?.token),
    async start() {
      const { child, printed, ended, stop } = launch(['serve'], env, whenDone);
      const address = await new Promise((resolve, reject) => {
        child.stdout.on('data', () => {
          const found = /running at (http:\/\/[\d.:]+)[/ ]/.exec(printed.stdout);
          if (found) resolve(found[1]);
        });
        ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
      });
      return Object.assign(server, { address, printed, stop, pid: child.pid });
    },
  };
  return server.start();
}
