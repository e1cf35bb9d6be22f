import { mkdir } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { SECOND } from '#core/time.js';
import { startServer } from '../backend/tests/support/server.js';
import { launchChromium, openPhone } from '../e2e/support/phone.js';
import { addSamples } from '../samples/index.js';

// Takes the README's pictures from the built web app, among the sample members.

const FOLDER = fileURLToPath(new URL('../docs/screenshots/', import.meta.url));
const position = { lat: 40.42, lng: -3.7 };

const server = await startServer({ beforeListen: addSamples });
const choice = (slot) => (slot * 7) % 5;
const member = await server.join({ displayName: 'Sam', location: position, answers: 19, choice });
const browser = await launchChromium();
const phone = await openPhone(browser, server.address, {
  member,
  position,
  deviceScaleFactor: 1.5,
});

/** Waits out animations, and any notification's banner when `seconds` is long. */
async function take(name, seconds = 2) {
  await setTimeout(seconds * SECOND);
  await sharp(await phone.page.screenshot())
    .webp({ quality: 88 })
    .toFile(`${FOLDER}${name}.webp`);
}

await mkdir(FOLDER, { recursive: true });
await phone.tap(/1 more answer to go/);
await phone.page.getByRole('radio').nth(1).click();
await phone.tap('Submit');
await phone.role('button', 'Go to Discover').waitFor();
await take('archetype', 4);

await phone.tap('Go to Discover');
await take('discover');

await phone.tap('Feed', 'tab');
await phone.tap(/^Send a flower/);
await take('feed');

await phone.tap('Discover', 'tab');
await phone.tap(/^Compatibility with/);
await take('comparison');

await phone.tap('Connect');
await phone.tap('Start game');
await phone.tap('Start guessing');
await phone.page.getByRole('radio').nth(2).click();
await take('guess', 9);

await phone.close();
await browser.close();
await server.stop();
