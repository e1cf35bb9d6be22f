import { expect, test } from 'vitest';
import { joinLive } from '../../backend/tests/support/chat.js';
import { sharedServer } from '../../backend/tests/support/server.js';
import { addSamples } from '../index.js';

const server = sharedServer({ beforeListen: addSamples });

test('a sample reads a message and replies', async () => {
  const member = await joinLive(server);
  const samples = server.db.selectFrom('users').select('id').where('sample', '=', 1);
  const sample = await samples.executeTakeFirst();
  await member.post('/connections', { userId: sample.id });
  const { target } = await member.socket.next('notification:new');

  const sent = await member.socket.say(target.id, 'Hello');
  expect(await member.socket.next('message:read')).toMatchObject({ messageId: sent.id });
  expect(await member.socket.next('message:new')).toMatchObject({
    senderId: sample.id,
    text: expect.stringContaining('sample member'),
  });
});
