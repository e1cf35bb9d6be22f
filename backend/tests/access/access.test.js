import { beforeAll, expect, test, vi } from 'vitest';
import { CLIENT_EVENTS } from '../../app/socket/clientEvents.js';
import { sharedServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { createScene, ROLES, secretsOf, takeRole } from './scene.js';
import { EVENTS, ROUTES } from './table.js';

const server = sharedServer();

// Keeps the printed sign-in codes out of the report.
beforeAll(() => {
  vi.spyOn(console, 'log').mockImplementation(() => {});
});

const byRole = (outcomes) => Object.fromEntries(ROLES.map((role, at) => [role, `${outcomes[at]}`]));

/** Fields that only a member's replies about themselves may fill. */
const ANSWERS_OR_WEIGHTS =
  /"(optionId":"|scale":\d|weights"|scores"|packedProfile"|frozenAnswers")/;
const ABOUT_OWN_ANSWERS = /^\w+ \/(account|answers|pattern-profile)/;

function expectNothingPrivate(signature, reply, owner) {
  const text = JSON.stringify(reply);
  for (const secret of secretsOf(owner)) expect(text).not.toContain(secret);
  if (!ABOUT_OWN_ANSWERS.test(signature)) expect(text).not.toMatch(ANSWERS_OR_WEIGHTS);
  for (const { patterns, topPatternIds } of reply.items ?? [reply]) {
    expect((patterns ?? topPatternIds ?? []).length).toBeLessThanOrEqual(5);
  }
}

test('the table has every route and every socket event', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(ROUTES).sort()).toEqual(routes.sort());
  expect(Object.keys(EVENTS).sort()).toEqual(Object.keys(CLIENT_EVENTS).sort());
});

test.each(Object.entries(ROUTES))('%s', async (signature, [statuses, aim, options]) => {
  const [method, pattern] = signature.split(' ');

  async function statusAs(role) {
    const scene = await createScene(server, role, options);
    const { id, query = '', body, path } = (await aim?.(scene)) ?? {};
    await takeRole(scene, role);
    const url = path ?? pattern.replace('{kind}', 'heart').replace(/\{\w+\}/, id) + query;
    const reply = await (role === 'signedOut' ? server.guest : scene.caller).send(
      method,
      url,
      body,
    );
    if (signature !== 'GET /openapi.json') expectNothingPrivate(signature, reply.body, scene.owner);
    return reply.status;
  }

  expect(byRole(await Promise.all(ROLES.map(statusAs)))).toEqual(byRole(statuses.split(' ')));
});

test.each(Object.entries(EVENTS))('socket %s', async (event, [outcomes, aim]) => {
  async function outcomeAs(role) {
    const scene = await createScene(server, role);
    const data = await aim(scene);
    await takeRole(scene, role);
    const socket = await openSocket(server.address, role === 'signedOut' ? {} : scene.caller);
    const outcome = await socket.outcome(event, data).catch(() => socket.closed);
    await socket.close();
    expectNothingPrivate(event, socket.frames, scene.owner);
    return `${outcome}`.split(' ')[0];
  }

  expect(byRole(await Promise.all(ROLES.map(outcomeAs)))).toEqual(byRole(outcomes.split(' ')));
});
