import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { bank } from '../app/bank/index.js';
import { answerAt, createClient, PROFILE } from './support/client.js';
import { share } from './support/posts.js';
import { sharedServer } from './support/server.js';
import { openSocket } from './support/socket.js';

const WORDS = 'my darkest secret';
const EMAIL = 'private.person@example.com';

const lines = [];
const server = sharedServer({
  env: { LOG_LEVEL: 'debug', AUTH_STAND_IN: '0' },
  logStream: { write: (line) => lines.push(line) },
  beforeListen(app) {
    const { db } = app.parts;
    const row = { name: WORDS, value: WORDS };
    const faults = {
      duplicate: () => db.insertInto('settings').values([row, row]).execute(),
      quoted: () =>
        sql`select ${sql.ref(WORDS)} from settings group by settings.${sql.ref(WORDS)}`.execute(db),
      nested() {
        const cause = new Error(`${WORDS}\n    at ${WORDS}`);
        throw new AggregateError([new Error(WORDS, { cause })], WORDS);
      },
    };
    app.get('/faults/:name', { config: { access: 'public' } }, ({ params }) =>
      faults[params.name](),
    );
  },
});

function expectNotLogged(secrets) {
  const log = lines.filter((line) => !line.includes('Server listening')).join('');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
}

test('requests are logged by route, with nothing that a member sent or was sent', async () => {
  const sendCode = vi.spyOn(server.app.parts.mailer, 'sendCode').mockResolvedValue();
  await server.guest.post('/auth/email/request', { email: EMAIL });
  const { code } = sendCode.mock.lastCall[0];
  const session = await server.guest.post('/auth/email/verify', { email: EMAIL, code });
  const member = createClient(server.address, session.token);
  const [question] = bank.questions;
  await member.put('/users/me', { ...PROFILE, bio: WORDS });
  await member.put('/location', { lat: 40.42, lng: -3.71 });
  await member.put(`/answers/${question.id}`, answerAt(question, 0));
  await member.get(`/users/${session.userId}`);
  await member.send('GET', `/nowhere/${session.token}?email=${EMAIL}`);
  await share(member, WORDS);
  const { url, key } = await member.upload();
  await member.get(url);
  const socket = await openSocket(server.address, session);
  await socket.say('none', WORDS);
  await socket.close();
  await member.get(`/users/${session.userId}`, undefined, { 'x-forwarded-for': '192.0.2.7' });

  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'PUT', route: '/answers/:questionId', status: 200 }),
  );
  const { token, refreshToken, userId } = session;
  expectNotLogged([token, refreshToken, userId, `"${code}"`, EMAIL, WORDS, key, 'signature']);
  expectNotLogged([question.id, '40.42', '3.71', PROFILE.birthDate, '127.0.0.1', '192.0.2.7']);
});

test.each(['duplicate', 'quoted', 'nested'])(
  'a %s fault is logged by its kind and place, without its words',
  async (name) => {
    lines.length = 0;
    expect(await server.guest.refusal('GET', `/faults/${name}`)).toBe('500 serverError');
    const { err } = lines.map((line) => JSON.parse(line)).find(({ level }) => level === 50);
    expect(err.type).toMatch(/Error$/);
    expect(err.stack.join()).toMatch(/\.js:\d+/);
    expectNotLogged([WORDS]);
  },
);

test('an error logged without a text does not lend its own', () => {
  lines.length = 0;
  server.app.log.error(new Error(WORDS));
  server.app.log.warn({ err: new Error(WORDS) });
  expect(lines).toHaveLength(2);
  expectNotLogged([WORDS]);
});
