import { expect, test } from 'vitest';
import { seededRandom } from '../backend/app/matching/seededRandom.js';
import { sendMessage } from '../backend/tests/support/chat.js';
import { connect } from '../backend/tests/support/client.js';
import { share } from '../backend/tests/support/posts.js';
import { decide, joinModerator, report } from '../backend/tests/support/safety.js';
import { drawPicture } from '../samples/pictures.js';
import { browserStage } from './support/stage.js';

const stage = browserStage();

const twins = (...names) =>
  Promise.all(names.map((displayName) => stage.server.join({ displayName, answers: 20 })));

async function choose(phone, action) {
  await phone.tap(/^(Post o|O)ptions/);
  await phone.tap(action);
}

async function reportPost(member, reason, note = '') {
  const phone = await stage.open({ member });
  await phone.tap('Feed', 'tab');
  await choose(phone, /^Report/);
  await phone.tap(reason, 'radio');
  await phone.field('Anything to add? (optional)').fill(note);
  await phone.shot('safety-report');
  await phone.tap('Send report');
  return phone;
}

async function openModeration(member, options) {
  const phone = await stage.open({ member, ...options });
  for (const step of ['My profile', 'Settings', 'Moderation']) await phone.tap(step);
  return phone;
}

async function decideOnScreen(phone, action) {
  await phone.tap(action);
  await phone.page.getByRole('dialog').getByRole('button', { name: action }).click();
}

test('Acceptance check 8: after a block, B is gone from Discover, Feed and chats, and cannot write', async () => {
  const [a, b] = await twins('Ana', 'Ben');
  const { conversationId } = await connect(a, b);
  await share(b, 'A post by Ben');
  await sendMessage(b, conversationId, 'Hello Ana');
  const [ana, ben] = [await stage.open({ member: a }), await stage.open({ member: b })];
  await ben.tap(/^Chats/, 'tab');
  await ben
    .text('Hello Ana')
    .or(ben.text(/Hello Ana/))
    .first()
    .click();

  await ana.tap('Feed', 'tab');
  await ana.sees('A post by Ben');
  await ana.tap(/^Chats/, 'tab');
  await ana.text('Hello Ana').click();
  await choose(ana, /^Block/);
  await ana.tap('Block');

  await ben.sees("You can't reply.");
  expect(await ben.page.getByRole('textbox').count()).toBe(0);
  await expect(sendMessage(b, conversationId, 'Still there?')).rejects.toThrow('403');
  await ana.seesNo('Hello Ana');
  await ana.tap('Feed', 'tab');
  await ana.seesNo('A post by Ben');
  // No longer connected, Ben would be back in Discover but for the block.
  await ana.page.reload();
  await ana.sees('No one matches yet — widen distance.');
});

test('Acceptance check 9: three reports hide a post and put it in the moderation queue', async () => {
  const [author, reader, ...reporters] = await twins('Ben', 'Ana', 'Cleo', 'Dev', 'Eli');
  const { key } = await author.upload(await drawPicture(seededRandom(9)));
  await share(author, 'Cheap watches, ask me how', { mediaKeys: [key] });
  for (const reporter of reporters) {
    const phone = await reportPost(
      reporter,
      'Spam',
      reporter === reporters[0] ? 'Every day the same' : '',
    );
    await phone.sees(/A moderator will look at your report/);
    await phone.shot('safety-reported');
  }
  expect(await reader.all('/feed')).toEqual([]);

  const phone = await openModeration(await joinModerator(stage.server, { displayName: 'Mo' }));
  for (const words of ['Post · 3 reports', 'Cheap watches, ask me how', 'Every day the same'])
    await phone.sees(words);
  await phone.shot('safety-queue');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await decideOnScreen(phone, 'Dismiss');
  await phone.sees('No open reports');
  expect(await reader.all('/feed')).toHaveLength(1);
  await phone.tap('Decisions', 'radio');
  await phone.sees('Dismissed a case about Ben');
});

test('reporting offers to block, and a refused report keeps its note', async () => {
  const [author, reporter, tired] = await twins('Ben', 'Ana', 'Cleo');
  await share(author, 'Something rude');
  const phone = await reportPost(reporter, 'Harassment');
  await phone.tap('Block them too');
  await phone.role('tab', 'Feed').waitFor();
  await phone.seesNo('Something rude');
  await expect.poll(() => reporter.all('/blocks')).toMatchObject([{ id: author.id }]);

  for (let count = 0; count < 20; count++) await report(tired, 'user', author, 'other', `${count}`);
  const refused = await reportPost(tired, 'Harassment', 'My long account of it');
  await refused.sees(/You can send 20 reports a day/);
  expect(await refused.field('Anything to add? (optional)').inputValue()).toBe(
    'My long account of it',
  );
});

test('a suspended member is shown why at once, and a moderator can lift it', async () => {
  const [member, reporter] = await twins('Ben', 'Ana');
  const moderator = await joinModerator(stage.server);
  const ben = await stage.open({ member });
  await ben.role('tab', 'Discover').waitFor();
  await report(reporter, 'user', member, 'harassment');
  await decide(moderator, 'user', member, 'suspend');
  await ben.sees(/Reason: Harassment/);
  await ben.shot('safety-suspended');

  const phone = await openModeration(moderator, { colorScheme: 'dark' });
  await phone.tap('Suspended', 'radio');
  await phone.tap('Unsuspend');
  await phone.sees('Nobody is suspended');
  await ben.page.reload();
  await ben.role('tab', 'Discover').waitFor();
});

test('a provider that is not set up says so', async () => {
  const phone = await stage.open();
  await phone.tap('Continue with Apple');
  await phone.sees('Sign-in with Apple is not set up here. Use your e-mail instead.');
  await phone.shot('safety-providers');
});
