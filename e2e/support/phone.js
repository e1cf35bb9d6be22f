import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { layCable } from './cable.js';

const SCREENSHOTS = fileURLToPath(new URL('../screenshots/', import.meta.url));

const chromiumPath = () =>
  process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export const launchChromium = () => chromium.launch({ executablePath: chromiumPath() });

/** In place of a browser for `openPhone`: one that keeps its caches on disk, as a member's does. */
export const chromiumWithProfile = {
  newContext: (options) =>
    chromium.launchPersistentContext('', { executablePath: chromiumPath(), ...options }),
};

/** Starts the app signed in, once: a reload must find only what the app itself saved. */
function plantSession({ token, refreshToken, userId }) {
  if (localStorage.getItem('planted')) return;
  localStorage.setItem('planted', 'yes');
  localStorage.setItem('session', JSON.stringify({ token, refreshToken, userId }));
}

/**
 * Opens the web app at phone size, in a browser profile of its own.
 * - `member`: from `server.join()` or `server.signIn()`; without one the app starts signed out.
 * - `position`: `{ lat, lng }` grants the location permission; without one it is denied.
 * - `beforeOpen(page)`, and any option of Playwright's `newContext`, such as `locale`.
 */
export async function openPhone(
  browser,
  address,
  { member, position, beforeOpen, ...options } = {},
) {
  const cable = await layCable(address);
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: position ? ['geolocation'] : [],
    geolocation: position && { latitude: position.lat, longitude: position.lng },
    ...options,
  });
  context.setDefaultTimeout(30_000);
  if (member) {
    const { token, refreshToken, userId } = member;
    await context.addInitScript(plantSession, { token, refreshToken, userId });
  }

  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error.stack));
  await beforeOpen?.(page);
  await page.goto(`${cable.address}/app/`);

  // Screens below the top one stay in the page, hidden from assistive technology.
  const inFront = page.locator(':not([aria-hidden="true"] *):visible');
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const text = (words) => page.getByText(words, { exact: true }).and(inFront);

  return {
    page,
    context,
    crashes,
    role,
    text,
    field: (label) => role('textbox', label),
    tap: (name, kind = 'button') => role(kind, name).first().click(),
    /** Waits for these exact words, or a match of this RegExp, on the screen in front. */
    sees: (words) => text(words).first().waitFor(),
    seesNo: (words) => text(words).first().waitFor({ state: 'hidden' }),
    shot: (name) => page.screenshot({ path: `${SCREENSHOTS}${name}.png` }),

    async goOffline() {
      await context.setOffline(true);
      cable.cut();
    },
    async goOnline() {
      cable.mend();
      await context.setOffline(false);
    },
    /** Starts the app again with no server to reach, as a phone does in airplane mode. */
    async restartOffline() {
      // Chromium takes a page served this way for a public one, which must ask to reach loopback.
      await context.grantPermissions(['local-network-access']);
      await context.route(`${cable.address}/app/**`, async (route) => {
        const url = route.request().url().replace(cable.address, address);
        const response = await fetch(url);
        const contentType = response.headers.get('content-type');
        await route.fulfill({ contentType, body: Buffer.from(await response.arrayBuffer()) });
      });
      cable.cut();
      await page.reload();
    },

    /** What axe finds wrong with the screen, as `rule: element` lines. */
    async accessibilityFaults() {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() =>
        window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
      );
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
      );
    },

    async close() {
      await context.close();
      cable.close();
    },
  };
}
