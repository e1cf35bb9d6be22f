import { expect, test } from 'vitest';
import { distanceKm } from '../backend/app/matching/geo.js';
import { sharedServer } from '../backend/tests/support/server.js';
import { addSamples } from './index.js';

const server = sharedServer({ beforeListen: addSamples });
const patiently = { timeout: 30_000 };

const samples = () => server.db.selectFrom('users').selectAll().where('sample', '=', 1).execute();

test('about 200 samples have their own names and stored answers', async () => {
  const all = await samples();
  expect(all.length).toBeGreaterThan(190);
  expect(new Set(all.map((user) => user.displayName)).size).toBe(all.length);
  const answers = await server.db.selectFrom('answers').select('userId').execute();
  expect(answers).toHaveLength(all.reduce((sum, user) => sum + user.answerCount, 0));
});

test('samples gather around the first member, at the date line and the pole too', async () => {
  const member = await server.join();
  for (const position of [
    { lat: -16.8, lng: 179.99 },
    { lat: 90, lng: 0 },
  ]) {
    await member.put('/location', position);
    const countNear = async () =>
      (await samples()).filter((user) => user.lat !== null && distanceKm(user, position) < 50)
        .length;
    await expect.poll(countNear, patiently).toBeGreaterThan(150);
  }
});

test('a sample is labelled, and accepts a request', async () => {
  const [member, [sample]] = await Promise.all([server.join(), samples()]);
  await member.post('/connections', { userId: sample.id });
  await expect
    .poll(() => member.get(`/users/${sample.id}`), patiently)
    .toMatchObject({ sample: true, relation: { state: 'connected' } });
});
