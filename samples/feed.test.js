import { expect, test } from 'vitest';
import { share } from '../backend/tests/support/posts.js';
import { sharedServer } from '../backend/tests/support/server.js';
import { addSamples } from './index.js';

const server = sharedServer({ beforeListen: addSamples });

test('samples fill a new member’s feed, and react to and comment on their post', async () => {
  const member = await server.join({ answers: 20, choice: (slot) => slot % 4 });
  const feed = await member.all('/feed');
  expect(feed.length).toBeGreaterThan(3);
  expect(feed.every(({ author }) => author.sample)).toBe(true);

  const { id } = await share(member);
  async function responses() {
    const { reactions, commentCount } = await member.get(`/posts/${id}`);
    return [reactions.flower + reactions.heart, commentCount];
  }
  await expect.poll(responses, { timeout: 30_000 }).toEqual([5, 1]);
});
