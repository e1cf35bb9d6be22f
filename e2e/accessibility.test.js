import { expect, test } from 'vitest';
import { sendMessage } from '../backend/tests/support/chat.js';
import { connect } from '../backend/tests/support/client.js';
import { playRound } from '../backend/tests/support/games.js';
import { comment, react, share } from '../backend/tests/support/posts.js';
import { browserStage } from './support/stage.js';

const stage = browserStage();

async function memberWithHistory() {
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map((displayName) => stage.server.join({ displayName, answers: 20 })),
  );
  const { conversationId } = await connect(ana, ben);
  await sendMessage(ben, conversationId, 'Hello');
  await sendMessage(ana, conversationId, 'Hello to you');
  await playRound(ben, ana, 3);
  const post = await share(ana, 'A thought');
  await Promise.all([react(ana, post), react(ben, post, 'flower'), comment(ben, post)]);
  return ana;
}

/** Each stop is what to tap, then words that show the screen has its content. */
const TOUR = [
  [[], /^Cleo/],
  [[/^Compatibility with Cleo/], 'The five areas'],
  [['Back', /^Open Cleo/], 'Top 5 patterns'],
  [['Back', [/^Games/, 'tab']], 'Ben'],
  [[/Reveal the round/], '3/5'],
  [['Back', [/^Feed/, 'tab']], 'A thought'],
  [[/^1 comment/], 'A comment'],
  [['Back', [/^Chats/, 'tab']], 'Ben'],
  [[/^Ben/], 'Hello'],
  [['Back', /^Notifications/], /commented/],
  [['Back', 'My profile'], 'Top 5 patterns'],
  [['My garden'], '1 flower'],
  [['Back', 'My patterns'], /first reading/],
  [['Back', 'Answer questions'], 'Submit'],
];

test.each(['light', 'dark'])('the main screens pass axe in %s', async (colorScheme) => {
  const phone = await stage.open({
    member: await memberWithHistory(),
    colorScheme,
    reducedMotion: 'reduce',
  });
  for (const [taps, words] of TOUR) {
    for (const target of taps) await phone.tap(...[target].flat());
    await phone.sees(words);
    await expect.poll(phone.accessibilityFaults, { message: `${words}` }).toEqual([]);
  }
});
