import { sql } from 'kysely';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { DAY, HOUR } from '#core/time.js';
import { createApp } from '../app/createApp.js';
import { runJobs } from '../app/runJobs.js';
import { createClient } from './support/client.js';
import { onPostgres } from './support/database.js';
import { startServer } from './support/server.js';
import { openSocket } from './support/socket.js';

/** The second server never polls, so it hears of changes only by being told or by asking. */
async function twoServers(env) {
  const first = await startServer({ onDisk: true, env });
  onTestFinished(first.stop);
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const app = await createApp(first.config, { clock: first.now });
  vi.useRealTimers();
  onTestFinished(() => app.close());
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  return { first, second: { app, address, guest: createClient(address) } };
}

afterEach(() => vi.useRealTimers());

const askForCode = ({ guest }, from) =>
  guest.refusal('POST', '/auth/email/request', { email: 'x' }, { 'x-forwarded-for': from });

test('the sign-in limit of a network address holds across servers, for an hour', async () => {
  const { first, second } = await twoServers({ AUTH_STAND_IN: '0', TRUST_PROXY: 'loopback' });
  const replies = await Promise.all(
    Array.from({ length: 40 }, (_, n) => askForCode(n % 2 ? first : second, `2001:db8::${n + 1}`)),
  );
  expect(replies.filter((reply) => reply === '429 rateLimited')).toHaveLength(10);
  expect(await askForCode(first, '192.0.2.1')).toMatch(/^400/);
  expect(await askForCode(first, '192.0.2.1, 2001:db8::1')).toMatch(/^429/);
  first.advance(HOUR);
  expect(await askForCode(second, '2001:db8::1')).toMatch(/^400/);
});

test('without TRUST_PROXY a client cannot choose its address', async () => {
  const server = await startServer({ env: { AUTH_STAND_IN: '0' } });
  onTestFinished(server.stop);
  for (let n = 0; n < 30; n++) await askForCode(server, `192.0.2.${n}`);
  expect(await askForCode(server, '192.0.2.99')).toBe('429 rateLimited');
});

test.runIf(onPostgres)(
  'a server is told of changes, also after losing its connection',
  async () => {
    const { first, second } = await twoServers();
    const member = await first.join();
    const socket = await openSocket(second.address, member);
    async function expectToHear() {
      const heard = socket.all('notification:test').length;
      await vi.waitUntil(async () => {
        await member.post('/notifications/test');
        return socket.all('notification:test').length > heard;
      }, 30_000);
    }
    await expectToHear();
    const { rows } = await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and query like 'select pg_advisory_lock_shared%'`.execute(
      first.db,
    );
    expect(rows).not.toEqual([]);
    await second.app.parts.ranking.catchUp();
    await socket.settle();
    await expectToHear();
  },
);

test.skipIf(onPostgres)(
  'a server that was away longer than the log is kept starts afresh',
  async () => {
    const { first, second } = await twoServers();
    const [viewer, passed] = [await first.join(), await first.join()];
    const far = createClient(second.address, viewer.token);
    const socket = await openSocket(second.address, viewer);
    expect(await far.all('/discover')).toMatchObject([{ id: passed.id }]);

    const newcomer = await first.join();
    await viewer.put(`/passes/${passed.id}`);
    vi.setSystemTime(Date.now() + 2 * DAY);
    await first.runJobs();
    expect(await first.db.selectFrom('changes').selectAll().execute()).toEqual([]);

    expect(await far.all('/discover')).toMatchObject([{ id: newcomer.id }]);
    second.app.parts.changeLog.wake();
    expect(await socket.closed).toBe(1006);
  },
);

test.runIf(onPostgres)('two servers can run the clean-up at once', async () => {
  const { first, second } = await twoServers();
  for (let count = 0; count < 4; count++) {
    const member = await first.join();
    await member.upload();
    await member.delete('/account');
  }
  first.advance(8 * DAY);
  await Promise.all([first.runJobs(), runJobs(second.app.parts)]);
  for (const table of ['users', 'media']) {
    expect(await first.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
