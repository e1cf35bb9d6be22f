import { describe, expect, onTestFinished, test } from 'vitest';
import { createClient } from './support/client.js';
import {
  FILLS,
  readRelease,
  readStored,
  savedReleases,
  startOnRelease,
} from './support/releases.js';

describe.each(savedReleases())('what release %s stored', (version) => {
  test.each(Object.keys(FILLS))('opens whole from its %s, and can be added to', async (source) => {
    const server = await startOnRelease(version, source);
    onTestFinished(server.stop);
    const { token, replies } = readRelease(version, 'replies');
    const member = createClient(server.address, token);

    for (const [url, reply] of Object.entries(replies)) {
      expect(await readStored(member, url), url).toMatchObject(reply);
    }
    const { id } = await member.post('/posts', { text: 'After the upgrade', audience: 'public' });
    expect((await member.get('/feed')).items[0].id).toBe(id);
  });
});
