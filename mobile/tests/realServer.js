import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

const CLI = require.resolve('../../backend/cli.js');

const addressPrintedBy = (child) =>
  new Promise((resolve, reject) => {
    child.once('exit', () => reject(new Error('The server stopped before it was listening.')));
    child.stdout.on('data', (printed) => {
      const [address] = `${printed}`.match(/http:\/\/[\d.]+:\d+/) ?? [];
      if (address) resolve(address);
    });
  });

const exchange = (url, { method, headers, data }) =>
  new Promise((resolve, reject) => {
    const sending = request(url, { method, headers }, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('end', () => resolve({ status: response.statusCode, data: text, headers: {} }));
    });
    sending.on('error', reject).end(data);
  });

/**
 * The real server in a process of its own, since Jest cannot load it. `send` takes an axios
 * request, `join` gives an onboarded member, and `rows` reads the database.
 */
export async function startRealServer() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'personality-dating-'));
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env: { PORT: '0', AUTH_STAND_IN: '1', LOG_LEVEL: 'error', DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const address = await addressPrintedBy(child);
  const database = new Sqlite(path.join(dataDir, 'database.sqlite'), { readonly: true });

  function send({ method, url, params = {}, headers, data }) {
    const query = Object.entries(params).flatMap(([name, value]) =>
      value ? `${name}=${value}` : [],
    );
    return exchange(`${address}${url}?${query.join('&')}`, {
      method: method.toUpperCase(),
      headers: {
        ...(headers.Authorization && { authorization: headers.Authorization }),
        ...(data && { 'content-type': 'application/json' }),
      },
      data,
    });
  }

  async function join(email, profile) {
    const call = async (headers, method, url, body) =>
      JSON.parse((await send({ method, url, headers, data: body && JSON.stringify(body) })).data);
    const session = await call({}, 'POST', '/auth/email/verify', { email, code: '000000' });
    const as = (...args) => call({ Authorization: `Bearer ${session.token}` }, ...args);
    await as('PUT', '/users/me', profile);
    return { id: session.userId, session, call: as };
  }

  async function stop() {
    database.close();
    child.kill();
    await once(child, 'exit');
    rmSync(dataDir, { recursive: true });
  }

  return { send, join, stop, rows: (query) => database.prepare(query).all() };
}
