import { expect, test } from 'vitest';
import { comment, react, share } from '../backend/tests/support/posts.js';
import { browserStage } from './support/stage.js';

const stage = browserStage();

const join = (displayName) => stage.server.join({ displayName });

/** Opens the app, and waits until its socket hears the server. */
async function openLive(member) {
  const phone = await stage.open({ member });
  await expect.poll(() => stage.server.app.websocketServer.clients.size).toBe(1);
  return phone;
}

async function isOnScreen(locator) {
  const { y, height } = await locator.boundingBox();
  return y > 0 && y + height < locator.page().viewportSize().height;
}

test('Acceptance check 7: a comment’s notification opens the post, scrolled to the comment', async () => {
  const [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map(join));
  const post = await share(ben, 'What should I read next?');
  for (let n = 1; n <= 30; n++) await comment(cleo, post, `Book ${n}`);
  const b = await openLive(ben);

  await comment(ana, post, 'Try Middlemarch');
  await b.tap('Ana commented on your post');
  await b.sees('Try Middlemarch');
  await expect.poll(() => isOnScreen(b.text('Try Middlemarch'))).toBe(true);
});

test('the list holds what was missed, and a deleted target says so', async () => {
  const [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map(join));
  const [kept, deleted] = [await share(ben, 'Kept'), await share(ben, 'Deleted')];
  for (const fan of [cleo, ana]) await react(fan, kept, 'flower');
  await comment(ana, deleted);
  await ben.delete(`/posts/${deleted.id}`);
  const { id } = await comment(cleo, kept);
  await cleo.delete(`/comments/${id}`);

  const b = await stage.open({ member: ben });
  await b.tap('Notifications, 3 new');
  await b.sees('Ana and 1 other sent flowers');
  expect(await b.accessibilityFaults()).toEqual([]);
  for (const name of ['Ana', 'Cleo']) {
    await b.tap(new RegExp(`${name} commented on your post`));
    await b.sees('This content is no longer available.');
    await b.tap('Back');
  }
  await b.tap('Back');
  await b.role('button', 'Notifications').waitFor();
});

test('the device is registered, and the test trigger raises a banner', async () => {
  const ben = await join('Ben');
  const b = await openLive(ben);
  await b.tap('Notifications');
  await b.tap('Options');
  await b.tap('Send a test notification');
  await b.sees('This is a test notification');
  await expect
    .poll(() => stage.server.db.selectFrom('devices').selectAll().execute())
    .toMatchObject([{ userId: ben.id, platform: 'web' }]);
});
