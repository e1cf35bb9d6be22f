import { expect, test } from 'vitest';
import { sixDigitCode } from '#core/schemas/auth.js';
import { sendMessage } from './support/chat.js';
import { connect, PROFILE } from './support/client.js';
import { comment, share } from './support/posts.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();

test.each([
  ['<img src=x onerror=alert(1)>', '<img src=x onerror=alert(1)>'],
  ["'); drop table users; --", "'); drop table users; --"],
  ['$1 ? %s %_\\ {{name}} $t(ok)', '$1 ? %s %_\\ {{name}} $t(ok)'],
  ['nul\0 bell\x07 \x1b[31m', 'nul bell [31m'],
  ['\u202eevil\ud800', 'evil'],
  ['\u00a0Jose\u200b\u0301 Mar\u00adti\ufeffn\u2060 \u200b', 'Jos\u00e9 Martin'],
  [
    '\u0645\u06cc\u200c\u0631\u0648\u0645 \u2764\ufe0f',
    '\u0645\u06cc\u200c\u0631\u0648\u0645 \u2764\ufe0f',
  ],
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

test.each(['\u200b\u200b', '\u3164\u3164', '\u2800 \u2800', '\u200d\u200e\ufe0f', '\u00a0\u3000'])(
  'text that shows nothing counts as empty (%#)',
  async (blank) => {
    const [writer, reader] = [await server.join(), await server.join()];
    const { conversationId } = await connect(writer, reader);
    const post = await share(writer);
    const message = { clientId: 'one', text: blank };
    expect([
      await writer.refusal('PUT', '/users/me', { ...PROFILE, displayName: blank }),
      await writer.refusal('POST', '/posts', { text: blank }),
      await writer.refusal('POST', `/posts/${post.id}/comments`, { text: blank }),
      await writer.refusal('POST', `/conversations/${conversationId}/messages`, message),
    ]).toEqual(['400 textTooShort', '400 postEmpty', '400 textEmpty', '400 textEmpty']);
  },
);

test('an address, a code and a date may be pasted with unseen marks, or typed full-width', async () => {
  const { id } = await server.signIn('ana@example.com');
  for (const typed of [
    '\u202aAna@example.com\u202c',
    'ana@example.com\u200b',
    'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  ]) {
    expect((await server.signIn(typed)).id).toBe(id);
  }
  expect(sixDigitCode.parse('\u200e１２３\u00a0\u2013 456\u200b')).toBe('123456');
  const member = await server.join({ birthDate: '１９９５－０６－１５\u200b' });
  expect((await member.get('/users/me')).birthDate).toBe('1995-06-15');
});
