import { expect, onTestFinished, test } from 'vitest';
import {
  DATABASES,
  newCommunity,
  runCommand,
  startProcess,
  temporaryFolder,
} from '../support/processes.js';
import { startLoad } from './load.js';

const SUCCESS = { status: 0, stderr: '' };

test.for(DATABASES)('a backup of %s taken under load restores whole', async (kind) => {
  const source = await newCommunity(kind);
  const server = await startProcess(source);
  const load = await startLoad(server, onTestFinished);
  const folder = await temporaryFolder();
  await load.progress(5);

  const before = load.counts();
  expect(await runCommand(['backup', folder], source)).toMatchObject(SUCCESS);
  await load.stop();
  expect(load.failures).toEqual([]);

  const target = await newCommunity(DATABASES.find((other) => other !== kind));
  expect(await runCommand(['restore', folder], target)).toMatchObject(SUCCESS);
  const stored = await load.countStored(await startProcess(target));
  for (const name of Object.keys(before)) expect(stored[name]).toBeGreaterThanOrEqual(before[name]);
});
