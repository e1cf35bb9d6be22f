import { expect, test } from 'vitest';
import { sendMessage } from './support/chat.js';
import { connect } from './support/client.js';
import { comment, share } from './support/posts.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();

test.each([
  ['<img src=x onerror=alert(1)>', '<img src=x onerror=alert(1)>'],
  ["'); drop table users; --", "'); drop table users; --"],
  ['$1 ? %s %_\\ {{name}} $t(ok)', '$1 ? %s %_\\ {{name}} $t(ok)'],
  ['nul\0 bell\x07 \x1b[31m', 'nul bell [31m'],
  ['\u202eevil\ud800', 'evil'],
  ['👩🏽‍🚀 עברית 日本語', '👩🏽‍🚀 עברית 日本語'],
])('%j stays text in names, posts, comments, messages and questions', async (typed, stored) => {
  const [writer, reader] = [await server.join({ displayName: typed }), await server.join()];
  const { conversationId } = await connect(writer, reader);
  const post = await share(writer, typed);
  await comment(writer, post, typed);
  await sendMessage(writer, conversationId, typed);
  await writer.post('/games', { mode: 'ask', partnerId: reader.id, customQuestion: typed });

  const first = async (path) => (await reader.get(path)).items[0];
  expect(await first('/feed')).toMatchObject({ text: stored, author: { displayName: stored } });
  expect((await first(`/posts/${post.id}/comments`)).text).toBe(stored);
  expect((await first(`/conversations/${conversationId}/messages`)).text).toBe(stored);
  expect((await first('/games')).customQuestion).toBe(stored);
});
