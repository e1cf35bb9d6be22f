import { expect, test } from 'vitest';
import { sendMessage } from '../backend/tests/support/chat.js';
import { connect, plainPhoto } from '../backend/tests/support/client.js';
import { browserStage } from './support/stage.js';

const stage = browserStage();

const anaAndBen = () =>
  Promise.all(['Ana', 'Ben'].map((displayName) => stage.server.join({ displayName, answers: 20 })));

async function connected() {
  const [ana, ben] = await anaAndBen();
  return { ana, ben, ...(await connect(ana, ben)) };
}

async function openChat(member, name) {
  const phone = await stage.open({ member });
  await phone.tap(/^Chats/, 'tab');
  await phone.tap(new RegExp(`^${name}`));
  await phone.field('Message').waitFor();
  return phone;
}

async function say(phone, text) {
  await phone.field('Message').fill(text);
  await phone.tap('Send');
}

const storedTexts = async (member, id) =>
  (await member.all(`/conversations/${id}/messages`)).map(({ text }) => text).reverse();

test('Acceptance check 4: an accepted request shows under Connections and opens a chat', async () => {
  const [ana, ben] = await anaAndBen();
  const [a, b] = [await stage.open({ member: ana }), await stage.open({ member: ben })];
  await b.tap(/^Chats/, 'tab');
  await b.sees('No chats yet');
  await a.tap('Connect');
  await a.tap(/^Chats/, 'tab');
  await a.tap(/^Connections/, 'radio');
  await a.sees('Sent requests');

  await b.role('tab', 'Chats, 1 waiting').waitFor();
  await b.tap(/^Connections/, 'radio');
  await b.tap('Accept');
  for (const phone of [a, b]) await phone.sees('Your connections');
  expect(await b.accessibilityFaults()).toEqual([]);

  await a.tap('Message Ben');
  await b.tap('Message Ana');
  await a.field('Message').fill('Hello, <b>Ben</b>');
  await b.sees('typing…');
  await a.field('Message').press('Enter');
  await b.sees('Hello, <b>Ben</b>');
  await b.seesNo('typing…');
  await a.role('img', 'Read').waitFor();
  expect(await b.accessibilityFaults()).toEqual([]);
});

test('Acceptance check 12: in airplane mode a message shows "Sending…" and arrives once, in order', async () => {
  const { ana, ben, conversationId } = await connected();
  const [a, b] = [await openChat(ana, 'Ben'), await openChat(ben, 'Ana')];
  await say(a, 'Boarding');
  await b.sees('Boarding');

  await a.goOffline();
  await say(a, 'First');
  await say(a, 'Second');
  await a.sees('Sending…');
  await a.sees('Offline');
  await say(b, 'Safe flight');
  await b.role('img', 'Sent').waitFor();

  await a.restartOffline();
  await a.tap(/^Chats/, 'tab');
  await a.tap(/^Ben/);
  await a.sees('Boarding');
  await a.sees('Sending…');
  expect(await storedTexts(ben, conversationId)).toEqual(['Boarding', 'Safe flight']);

  await a.goOnline();
  await b.sees('Second');
  await a.seesNo('Sending…');
  await a.sees('Safe flight');
  expect(await storedTexts(ben, conversationId)).toEqual([
    'Boarding',
    'Safe flight',
    'First',
    'Second',
  ]);
  for (const phone of [a, b]) expect(await phone.text('First').count()).toBe(1);
});

test('a message is delivered while its chat is closed, and read once a banner opens it', async () => {
  const { ana, ben } = await connected();
  const b = await stage.open({ member: ben });
  await b.tap(/^Chats/, 'tab');
  await b.sees('Say hello');
  const a = await openChat(ana, 'Ben');
  await say(a, 'Are you there?');
  await b.tap('Ana sent you a message');
  await a.role('img', 'Read').waitFor();

  await b.tap('Back');
  await say(a, 'And now?');
  await a.role('img', 'Delivered').waitFor();
  await b.role('img', '1 unread').waitFor();
  expect(await b.accessibilityFaults()).toEqual([]);

  await b.tap(/^Ana And now/);
  await b.field('Message').waitFor();
  expect(await b.text('Ana sent you a message').count()).toBe(0);
});

test('a photo is sent with its caption', async () => {
  const { ana, ben } = await connected();
  const [a, b] = [await openChat(ana, 'Ben'), await openChat(ben, 'Ana')];
  const choosing = a.page.waitForEvent('filechooser');
  await a.tap('Add photo');
  const buffer = await plainPhoto(600, 400).jpeg().toBuffer();
  await (await choosing).setFiles({ name: 'sea.jpg', mimeType: 'image/jpeg', buffer });
  await a.role('button', 'Remove photo').waitFor();
  await say(a, 'The sea');

  await b.sees('The sea');
  await b.tap('Photo');
  const width = () => b.role('img', 'Photo').evaluate((image) => image.naturalWidth);
  await expect.poll(width).toBe(600);
});

test('scrolling up loads the earlier messages', async () => {
  const { ana, ben, conversationId } = await connected();
  for (let n = 1; n <= 50; n++) await sendMessage(ben, conversationId, `Message ${n}`);
  const a = await openChat(ana, 'Ben');
  await a.text('Message 50').hover();
  await expect
    .poll(async () => {
      await a.page.mouse.wheel(0, -600);
      return a.text('Message 1').count();
    })
    .toBe(1);
});

test('blocking from a conversation takes it off the list', async () => {
  const { ana } = await connected();
  const a = await openChat(ana, 'Ben');
  await a.tap('Options');
  await a.tap('Block');
  await a.sees('Block Ben?');
  await a.tap('Block');
  await a.sees('No chats yet');
  await expect.poll(() => ana.all('/blocks')).toMatchObject([{ displayName: 'Ben' }]);
});

test('being blocked makes an open conversation read-only, and its messages can still be reported', async () => {
  const { ana, ben, conversationId } = await connected();
  const { id } = await sendMessage(ana, conversationId, 'Something rude');
  const b = await openChat(ben, 'Ana');
  await say(b, 'Hello');
  await b.role('img', 'Sent').waitFor();
  await ana.put(`/blocks/${ben.id}`);
  await b.sees("You can't reply.");
  await b.sees('Hello');
  expect(await b.field('Message').count()).toBe(0);

  await b.tap('Something rude');
  await b.tap('Report message');
  await b.text('Harassment').click();
  await b.tap('Send report');
  await expect
    .poll(() => stage.server.db.selectFrom('reports').selectAll().execute())
    .toMatchObject([{ targetType: 'message', targetId: id }]);
});
