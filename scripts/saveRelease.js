import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { backUp } from '../backend/app/services/backup/backUp.js';
import { sendMessage } from '../backend/tests/support/chat.js';
import { connect, PROFILE } from '../backend/tests/support/client.js';
import { playRound, startRound } from '../backend/tests/support/games.js';
import { comment, react, share } from '../backend/tests/support/posts.js';
import { readStored, RELEASES_DIR } from '../backend/tests/support/releases.js';
import { joinModerator, report } from '../backend/tests/support/safety.js';
import { startServer } from '../backend/tests/support/server.js';
import { launchChromium, openPhone } from '../e2e/support/phone.js';
import project from '../package.json' with { type: 'json' };

// Saves a small made-up community and one member's device as this release stores them, for the
// tests of every later release to open. Run it once for a release, with the web app built.

async function fillCommunity(server) {
  const ana = await joinModerator(server, { answers: 20, location: { lat: 40.42, lng: -3.7 } });
  const [ben, cleo, dev] = await Promise.all(
    ['Ben', 'Cleo', 'Dev'].map((displayName) => server.join({ displayName, answers: 20 })),
  );
  const photoKeys = [(await ana.upload()).key];
  await ana.put('/users/me', { ...PROFILE, displayName: 'Ana Muñoz', bio: 'Sample 🌻', photoKeys });
  await ana.patch('/preferences', { theme: 'ocean', showAge: false, notify: { game: false } });

  const { conversationId } = await connect(ana, ben);
  await sendMessage(ben, conversationId, 'Hello', { mediaKey: (await ben.upload()).key });
  await ben.post(`/games/${(await playRound(ana, ben, 3)).id}/reveal`);
  await startRound(ben, ana);
  const own = await share(ana, 'My own post', { mediaKeys: photoKeys });
  await Promise.all([react(ben, own, 'flower'), comment(ben, own)]);
  await report(cleo, 'post', await share(ben, 'A post that was seen'));
  await cleo.post('/connections', { userId: ana.id });
  await ana.put(`/blocks/${dev.id}`);

  const urls = `/users/me /preferences /answers /connections /blocks /conversations /games /feed
    /conversations/${conversationId}/messages /posts/${own.id}/comments /notifications /moderation/reports`;
  return { ana, urls: urls.split(/\s+/) };
}

async function useDeviceOffline(server, member) {
  const browser = await launchChromium();
  const phone = await openPhone(browser, server.address, {
    member,
    position: { lat: 40.42, lng: -3.7 },
  });
  const { page } = phone;
  const saved = (words) =>
    page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), words);
  await phone.tap('Feed', 'tab');
  await saved('A post that was seen');
  await phone.tap(/^Chats/, 'tab');
  await phone.tap(/^Ben/);
  await phone.sees('Hello');

  await phone.goOffline();
  await page.getByRole('textbox').fill('A message that waits');
  await phone.tap('Send');
  await phone.tap('Back');
  await phone.tap('Feed', 'tab');
  await phone.tap(/^Send a heart/);
  await phone.tap('New post');
  await phone.field('Your thoughts').fill('A post that waits');
  await phone.tap('Post');
  await phone.sees('Sending…');
  const storage = await page.evaluate(() => ({ ...localStorage }));
  await phone.close();
  await browser.close();
  return storage;
}

const folder = path.join(RELEASES_DIR, project.version);
const save = (name, content) => writeFile(path.join(folder, name), content);
await mkdir(folder);

const server = await startServer({ onDisk: true });
const { ana, urls } = await fillCommunity(server);
await save('device.json', JSON.stringify(await useDeviceOffline(server, ana)));

const replies = {};
for (const url of urls) replies[url] = await readStored(ana, url);
await save('replies.json', JSON.stringify({ savedAt: Date.now(), token: ana.token, replies }));
await backUp(server.config, path.join(folder, 'backup'));
await sql`pragma wal_checkpoint(truncate)`.execute(server.db);
await save('database.sqlite.gz', gzipSync(await readFile(server.config.sqliteFile)));
await server.stop();
console.log(`Saved ${path.relative('', folder)}.`);
