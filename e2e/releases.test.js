import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../backend/tests/support/client.js';
import { readRelease, savedReleases, startOnRelease } from '../backend/tests/support/releases.js';
import { launchChromium, openPhone } from './support/phone.js';

function plantStorage(saved) {
  if (localStorage.length === 0) Object.assign(localStorage, saved);
}

test.each(savedReleases())(
  'a device of release %s shows its cache, and sends its queue',
  async (version) => {
    const [server, browser] = [
      await startOnRelease(version, 'database file'),
      await launchChromium(),
    ];
    const isApi = ({ pathname }) => !pathname.startsWith('/app/');
    const phone = await openPhone(browser, server.address, {
      async beforeOpen(page) {
        await page.addInitScript(plantStorage, readRelease(version, 'device'));
        await page.route(isApi, (route) => route.abort());
      },
    });
    onTestFinished(async () => {
      await phone.close();
      await Promise.all([browser.close(), server.stop()]);
    });

    await phone.tap('Feed', 'tab');
    await phone.sees('A post that was seen');
    await phone.sees('A post that waits');

    await phone.page.unroute(isApi);
    const member = createClient(server.address, readRelease(version, 'replies').token);
    const patiently = { timeout: 60_000 };
    await expect
      .poll(() => member.all('/feed'), patiently)
      .toMatchObject([
        { text: 'A post that waits' },
        { myReactions: ['heart'] },
        { text: 'My own post' },
      ]);
    await expect
      .poll(() => member.all('/conversations'), patiently)
      .toMatchObject([{ lastMessage: { text: 'A message that waits' } }]);
    expect(phone.crashes).toEqual([]);
  },
);
