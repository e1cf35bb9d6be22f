import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { startServer } from '../../backend/tests/support/server.js';
import { launchChromium, openPhone } from './phone.js';

/**
 * Gives each test of a file a fresh `stage.server`, and `stage.open(options)` to open phones on
 * it. A test fails if the app throws; a failed test leaves pictures in `e2e/screenshots/`.
 */
export function browserStage(serverOptions) {
  let browser;
  let phones;
  const stage = {
    async open(options) {
      const phone = await openPhone(browser, stage.server.address, options);
      phones.push(phone);
      return phone;
    },
  };

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());

  beforeEach(async () => {
    phones = [];
    stage.server = await startServer(serverOptions);
  });
  afterEach(async ({ task }) => {
    for (const [at, phone] of phones.entries()) {
      if (task.result?.state === 'fail')
        await phone.shot(`failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${at}`);
      await phone.close();
    }
    await stage.server.stop();
    expect(phones.flatMap(({ crashes }) => crashes)).toEqual([]);
  });
  return stage;
}
