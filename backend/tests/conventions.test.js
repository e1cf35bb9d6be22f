import { describe, expect, onTestFinished, test } from 'vitest';
import { checkSafeToListen, readConfig } from '../app/config.js';
import { encodeCursor } from '../app/models/paging.js';
import { connect } from './support/client.js';
import { sharedServer, startServer } from './support/server.js';

const server = sharedServer();

describe('requests', () => {
  test('an Idempotency-Key gives one effect and one reply, across a restart', async () => {
    const own = await startServer({ onDisk: true });
    onTestFinished(own.stop);
    const [a, b] = [await own.join(), await own.join()];
    const ask = (userId) =>
      a.send('POST', '/connections', { userId }, { 'idempotency-key': 'one' });

    const [first, second] = await Promise.all([ask(b.id), ask(b.id)]);
    expect(second.body).toEqual(first.body);
    await a.delete(`/connections/${first.body.id}`);
    await own.restart();
    expect((await ask(b.id)).body).toEqual(first.body);
    expect(await a.all('/connections')).toEqual([]);
    expect((await ask(a.id)).body.error.code).toBe('keyReused');
  });

  test.each([
    ['broken JSON', '{"lat":', 'application/json', 400],
    ['deep nesting', '['.repeat(20_000) + ']'.repeat(20_000), 'application/json', 400],
    ['a poisoned prototype', '{"__proto__":{"lat":1,"lng":1}}', 'application/json', 400],
    ['no body', '', 'application/json', 400],
    ['a form', 'lat=1&lng=1', 'application/x-www-form-urlencoded', 415],
  ])('%s gets an error in the usual shape', async (_name, body, type, status) => {
    const { token } = await server.join();
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const response = await fetch(`${server.address}/location`, { method: 'PUT', headers, body });
    expect(response.status).toBe(status);
    expect((await response.json()).error).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
  });

  test('a JSON content type without a body is fine where none is needed', async () => {
    const member = await server.join();
    expect(
      await member.delete('/location', undefined, { 'content-type': 'application/json' }),
    ).toEqual({});
  });

  test('unknown paths, broken paths and made-up cursors are refused', async () => {
    const member = await server.join();
    expect(await member.refusal('GET', '/nowhere')).toBe('404 notFound');
    expect(await member.refusal('GET', '/users/%E0%A4%A')).toBe('400 invalidInput');
    expect(await member.refusal('GET', '/users/a%00b')).toBe('400 invalidInput');
    expect(await member.refusal('GET', '/connections?cursor=abc')).toBe('400 invalidCursor');
  });

  test("a cursor beyond a column's range, such as another list's, is no server error", async () => {
    const [a, b] = [await server.join(), await server.join()];
    const { conversationId } = await connect(a, b);
    const cursor = encodeCursor([server.now(), a.id]);
    expect(await a.get(`/conversations/${conversationId}/messages?cursor=${cursor}`)).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  test('the OpenAPI description is generated from the schemas', async () => {
    const { paths } = await server.guest.get('/openapi.json');
    const { schema } = paths['/users/me'].put.requestBody.content['application/json'];
    expect(schema.required).toContain('displayName');
  });
});

test('a follower of the change log gets each committed change once, in order', async () => {
  const seen = [];
  const { catchUp } = await server.app.parts.changeLog.follow((changes) => {
    seen.push(...changes.filter(({ type }) => type === 'counted'));
  });
  const write = (number) =>
    server.transact(async (ctx) => {
      ctx.emit('counted', { number });
      if (number % 5 === 0) throw new Error('Rolled back');
    });
  await Promise.allSettled(Array.from({ length: 200 }, (_, number) => write(number)));
  await catchUp();
  expect(new Set(seen.map(({ data }) => data.number)).size).toBe(160);
  expect(seen.map(({ id }) => id)).toEqual(
    [...new Set(seen.map(({ id }) => id))].sort((a, b) => a - b),
  );
});

describe('settings', () => {
  const check = (env, options) => () => checkSafeToListen(readConfig(env, options));

  test.each([
    [{ PORT: 'eighty' }, /^PORT/],
    [{ DATABASE_URL: 'mysql://localhost/x' }, /^DATABASE_URL/],
    [{ SMTP_URL: 'localhost:25' }, /^SMTP_URL/],
    [{ HOST: '0.0.0.0' }, /^SMTP_URL/],
    [{ HOST: '0.0.0.0', SMTP_URL: 'smtp://localhost', AUTH_STAND_IN: '1' }, /^AUTH_STAND_IN/],
    [{ NODE_ENV: 'production', AUTH_STAND_IN: '1' }, /^AUTH_STAND_IN/],
  ])('%j is refused by name', (env, message) => {
    expect(check(env)).toThrow(message);
  });

  test('local needs no mail server, and never shares data with serve', () => {
    expect(check({ HOST: '0.0.0.0' }, { local: true })).not.toThrow();
    const env = { DATA_DIR: 'community', DATABASE_URL: 'postgres://localhost/real' };
    const local = readConfig(env, { local: true });
    expect(local.databaseUrl).toBeUndefined();
    expect(local.dataDir).not.toBe(readConfig(env).dataDir);
  });
});
