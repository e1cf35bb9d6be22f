import { expect, test } from 'vitest';
import { seededRandom } from '../backend/app/matching/seededRandom.js';
import { connect } from '../backend/tests/support/client.js';
import { comment, react, share } from '../backend/tests/support/posts.js';
import { drawPicture } from '../samples/pictures.js';
import { browserStage } from './support/stage.js';

const stage = browserStage();
const random = seededRandom(6);

const twins = (...names) =>
  Promise.all(names.map((displayName) => stage.server.join({ displayName, answers: 20 })));

async function openFeed(member, options) {
  const phone = await stage.open({ member, ...options });
  await phone.tap('Feed', 'tab');
  return phone;
}

const seesButton = (phone, name) => phone.role('button', name).first().waitFor();
const postWith = ({ page }, text) => page.getByTestId('post').filter({ hasText: text }).last();

async function compose(phone, text, photoCount = 0) {
  await phone.tap('New post');
  await phone.field('Your thoughts').fill(text);
  await phone.tap('Public', 'radio');
  if (photoCount > 0) {
    const choosing = phone.page.waitForEvent('filechooser');
    await phone.tap(/Add photo/);
    const file = async (_, n) => ({
      name: `${n}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await drawPicture(random),
    });
    await (await choosing).setFiles(await Promise.all(Array.from({ length: photoCount }, file)));
    await seesButton(phone, `Remove photo ${photoCount}`);
  }
  await phone.tap('Post');
}

test('Acceptance check 6: a public post with 2 photos comes first, and two taps on its heart leave the count unchanged', async () => {
  const [ada, bea] = await twins('Ada', 'Bea');
  await share(bea, 'An older thought');
  const phone = await openFeed(ada);
  await phone.sees('An older thought');
  await compose(phone, 'Two views from today', 2);

  const mine = postWith(phone, 'Two views from today');
  const topOf = async (card) => (await card.boundingBox()).y;
  await expect
    .poll(async () => (await topOf(mine)) < (await topOf(postWith(phone, 'An older thought'))))
    .toBe(true);
  const loadedSizes = () =>
    mine
      .locator('img')
      .evaluateAll((images) =>
        images
          .filter((image) => image.naturalWidth > 0)
          .map(({ src }) => new URL(src).searchParams.get('size')),
      );
  await expect.poll(loadedSizes).toEqual(['800', '800']);
  const [stored] = (await bea.get('/feed')).items;
  expect(stored).toMatchObject({
    text: 'Two views from today',
    audience: 'public',
    mediaUrls: { length: 2 },
  });

  const heartsStored = async () => (await bea.get(`/posts/${stored.id}`)).reactions.heart;
  await mine.getByRole('button', { name: 'Send a heart, 0 hearts' }).click();
  await expect.poll(heartsStored).toBe(1);
  await mine.getByRole('button', { name: 'Heart sent, 1 heart' }).click();
  await mine.getByRole('button', { name: 'Send a heart, 0 hearts' }).waitFor();
  await expect.poll(heartsStored).toBe(0);
  expect(await phone.accessibilityFaults()).toEqual([]);
});

test('taps, a post and a comment made in airplane mode outlast a restart and arrive once', async () => {
  const [ada, bea] = await twins('Ada', 'Bea');
  const post = await share(bea, 'Still here offline');
  const phone = await openFeed(ada);
  await phone.sees('Still here offline');
  await phone.goOffline();

  for (let tap = 0; tap < 5; tap++) await phone.tap(/flower/i);
  await phone.tap('0 comments');
  await phone.field('Write a comment').fill('From the plane');
  await phone.tap('Send');
  await phone.sees('Sending…');
  await phone.tap('Back');
  await compose(phone, 'Above the clouds', 1);
  await seesButton(phone, 'Retry');

  await phone.restartOffline();
  await phone.tap('Feed', 'tab');
  await phone.sees('Offline');
  await phone.sees('Above the clouds');
  await seesButton(phone, 'Flower sent, 1 flower');
  await phone.goOnline();
  await expect
    .poll(() => bea.all('/feed'))
    .toMatchObject([
      { text: 'Above the clouds', mediaUrls: { length: 1 } },
      { id: post.id, reactions: { flower: 1 }, commentCount: 1 },
    ]);
  await phone.seesNo('Sending…');
});

test('a refused tap rolls back with a notice', async () => {
  const [ada, bea] = await twins('Ada', 'Bea');
  const post = await share(bea, 'About to go');
  const phone = await openFeed(ada);
  await phone.sees('About to go');
  await bea.delete(`/posts/${post.id}`);
  await phone.tap('Send a heart, 0 hearts');
  await phone.sees('This content is no longer available.');
  await phone.seesNo('About to go');
});

test('a double tap gives a heart; an open post moves live, and the feed and profile agree', async () => {
  const [ada, bea, cal] = await twins('Ada', 'Bea', 'Cal');
  await connect(ada, cal);
  const { key } = await bea.upload(await drawPicture(random));
  const post = await share(bea, 'Look at this', { mediaKeys: [key] });
  const phone = await openFeed(ada);
  await phone.role('button', 'Photo 1').dblclick();
  await phone.role('button', 'Photo 1').dblclick();
  await seesButton(phone, 'Heart sent, 1 heart');

  await phone.tap('Look at this');
  await phone.sees('No comments yet. Say something kind.');
  await react(cal, post);
  await comment(cal, post, 'Lovely');
  await seesButton(phone, 'Heart sent, 2 hearts');
  await phone.sees('Lovely');
  await phone.sees('Cal reacted');
  await phone.tap('Send a flower, 0 flowers');
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap('Back');
  for (const name of ['Heart sent, 2 hearts', 'Flower sent, 1 flower', '1 comment'])
    await seesButton(phone, name);
  await phone.tap(/^Bea now/);
  await phone.sees('Posts');
  await phone.tap('Heart sent, 2 hearts');
  await phone.tap('Back');
  await seesButton(phone, 'Send a heart, 1 heart');
});

test('the author goes from reactions to people, and finds them in the garden', async () => {
  const [ada, bea] = await twins('Ada', 'Bea');
  await react(bea, await share(ada, 'Notice me'), 'heart');
  const phone = await openFeed(ada);
  await phone.tap(/See who reacted/);
  await phone.tap('Connect');
  await seesButton(phone, 'Requested');
  await expect.poll(() => bea.all('/connections')).toMatchObject([{ member: { id: ada.id } }]);

  await phone.tap('Back');
  await phone.tap('My profile');
  await phone.tap(/My garden/);
  await phone.sees('Patterns that respond most');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('A heart from Bea');
  await seesButton(phone, /Requested/);
});

test('a post opens scrolled to a comment on a later page, or says that it is gone', async () => {
  const [ada, bea, cal] = await twins('Ada', 'Bea', 'Cal');
  const post = await share(ada, 'A long thread');
  await ada.patch('/preferences', { notify: { comment: false } });
  const fill = async (from, to) => {
    for (let n = from; n < to; n++) await comment(ada, post, `Filler ${n}`);
  };
  await fill(0, 45);
  await ada.patch('/preferences', { notify: { comment: true } });
  await comment(bea, post, 'The one to find');
  await cal.delete(`/comments/${(await comment(cal, post, 'Taken back')).id}`);
  await fill(45, 75);

  const phone = await openFeed(ada, { viewport: { width: 390, height: 480 } });
  await phone.tap(/^Notifications/);
  await phone.tap(/Bea/);
  const isInView = async (locator) => {
    const { y, height } = await locator.boundingBox();
    return y > 50 && y + height < 410;
  };
  await expect.poll(() => isInView(phone.text('The one to find'))).toBe(true);
  await phone.field('Write a comment').fill('The last word');
  await phone.tap('Send');
  await phone.seesNo('Sending…');
  await expect
    .poll(() => isInView(phone.page.getByTestId('comment').getByText('The last word').first()))
    .toBe(true);

  await phone.tap('Back');
  await phone.tap(/Cal/);
  await phone.sees('This content is no longer available.');
});

test('the menu edits and deletes one’s own post, and hides or blocks another’s', async () => {
  const [ada, bea] = await twins('Ada', 'Bea');
  await share(bea, 'Not for me');
  await share(ada, 'A frist try');
  const phone = await openFeed(ada);
  async function choose(text, action) {
    await postWith(phone, text).getByRole('button', { name: 'Post options' }).click();
    await phone.tap(new RegExp(`${action}$`));
  }

  await choose('A frist try', 'Edit');
  await phone.field('Your thoughts').fill('A first try');
  await phone.tap('Save');
  await phone.sees(/Edited/);
  await choose('A first try', 'Delete');
  await phone.sees('Delete this post?');
  await phone.tap('Delete');
  await phone.seesNo('A first try');

  await choose('Not for me', 'Hide');
  await phone.seesNo('Not for me');
  await phone.tap('Undo');
  await phone.sees('Not for me');
  await choose('Not for me', 'Block');
  await phone.sees('Block Bea?');
  await phone.tap('Block');
  await phone.sees('Nothing has bloomed yet');
  await expect.poll(() => ada.all('/feed')).toEqual([]);
});

test('posting from far down the feed brings the new post into view', async () => {
  const [ada] = await twins('Ada');
  for (let n = 0; n < 25; n++) await share(ada, `Thought ${n}`);
  const phone = await openFeed(ada);
  await phone.text('Thought 24').hover();
  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 1500);
      return phone.text('Thought 0').count();
    })
    .toBe(1);
  await compose(phone, 'Back at the top');
  const topOfNewPost = async () => (await postWith(phone, 'Back at the top').boundingBox()).y;
  await expect.poll(topOfNewPost).toBeGreaterThan(60);
  expect(await topOfNewPost()).toBeLessThan(300);
});
