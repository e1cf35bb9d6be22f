import { setTimeout as sleep } from 'node:timers/promises';
import { test } from 'vitest';
import { seededRandom } from '../../app/matching/seededRandom.js';
import { DATABASES, newCommunity, startProcess } from '../support/processes.js';
import { startLoad } from './load.js';

const KILLS = 50;

test.concurrent.for(DATABASES)(
  `on %s, ${KILLS} SIGKILLs under mixed writes lose no acknowledged write and double none`,
  { timeout: 900_000 },
  async (kind, { expect, onTestFinished }) => {
    const random = seededRandom(Number(process.env.TEST_SEED ?? 31));
    const server = await startProcess(await newCommunity(kind, onTestFinished), onTestFinished);
    const load = await startLoad(server, onTestFinished);
    for (let kills = 0; kills < KILLS; kills++) {
      await load.progress();
      await sleep(random() * 100);
      await server.stop('SIGKILL');
      await server.start();
    }
    await load.stop();
    expect(await load.countStored()).toEqual(load.counts());
    expect(load.failures).toEqual([]);
  },
);
