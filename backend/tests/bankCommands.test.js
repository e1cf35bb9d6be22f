import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { PATTERNS } from '#core/patterns.js';
import { bank } from '../app/bank/index.js';
import { answerAt } from './support/client.js';
import { sharedServer } from './support/server.js';

const CLI = path.join(import.meta.dirname, '../cli.js');

const run = async (args, env = {}) =>
  (await promisify(execFile)(process.execPath, [CLI, 'bank', ...args.split(' ')], { env })).stdout;

/** The cells of each indented line under the heading that starts with `heading`. */
const rowsUnder = (heading, output) =>
  output
    .split('\n\n')
    .find((section) => section.startsWith(heading))
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.trim().split(/ {2,}/));

test('bank export prints the patterns, and the questions with their weights in bank order', async () => {
  expect(JSON.parse(await run('export'))).toEqual({
    patterns: PATTERNS,
    questions: bank.questions,
  });
});

describe('bank report', () => {
  test('prints figures that depend on the seeds alone', async () => {
    const [first, again, other] = await Promise.all(
      ['4,5', '4,5', '6,7'].map(async (seeds) =>
        rowsUnder('Simulated', await run(`report --members 100 --seeds ${seeds}`)),
      ),
    );
    expect(first[0]).toEqual(['Answers', '20, fixed', '80, fixed', '60, adaptive', '80, adaptive']);
    expect(first.flat().join()).not.toMatch(/NaN|undefined/);
    expect(again).toEqual(first);
    expect(other).not.toEqual(first);
  });

  test.each([
    ['--seeds 1,two', 'Use a whole number'],
    ['--members 99999999', 'from 100 to 20000'],
    ['--live --seeds 1', 'cannot be used with'],
    ['--live', 'There is no database'],
  ])('refuses %s, naming the cause', async (options, cause) => {
    const env = { DATA_DIR: path.join(import.meta.dirname, 'no-such-folder') };
    await expect(run(`report ${options}`, env)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(cause),
    });
  });
});

describe('bank report --live', () => {
  const server = sharedServer({ onDisk: true });
  const [even, lopsided, skipped, seldomMet] = bank.questions.slice(20);
  const runLive = () =>
    run('report --live', {
      DATA_DIR: server.config.dataDir,
      DATABASE_URL: server.config.databaseUrl,
    });

  test('has nothing to list in an empty community', async () => {
    const output = await runLive();
    for (const heading of ['Archetype', 'Lopsided', 'Skipped']) {
      expect(rowsUnder(heading, output)).toEqual([['None.']]);
    }
  });

  describe('beside a running community', () => {
    let output;
    let archetypeId;

    beforeAll(async () => {
      for (let index = 0; index < 30; index++) {
        const member = await server.join({ answers: index === 0 ? 20 : 0 });
        const answer = (question, place) =>
          member.put(`/answers/${question.id}`, answerAt(question, place));
        await answer(even, index % 5);
        await answer(lopsided, index < 18 ? 0 : 1 + (index % 3));
        if (index < 9) await member.put(`/skips/${skipped.id}`);
        if (index >= 6) await answer(skipped, 0);
        if (index < 5) await member.put(`/skips/${seldomMet.id}`);
        if (index === 0) ({ archetypeId } = await member.get('/pattern-profile'));
      }
      const sample = await server.join({ answers: 24, choice: 4 });
      await server.db.updateTable('users').set({ sample: 1 }).where('id', '=', sample.id).execute();
      output = await runLive();
    });

    test('shares out the archetypes of real, formed members', () => {
      const rows = rowsUnder('Archetype shares (members with an archetype: 1)', output);
      expect(rows).toHaveLength(31);
      expect(rows[0]).toEqual([archetypeId, '100.0%']);
    });

    test('lists the options that nearly all or nearly none choose', () => {
      expect(rowsUnder('Lopsided', output)).toEqual([
        [lopsided.id, lopsided.options[0].id, '60.0% of 30'],
        [lopsided.id, lopsided.options[4].id, '0.0% of 30'],
      ]);
    });

    test('counts once a member who skips and later answers', () => {
      expect(rowsUnder('Skipped', output)).toEqual([[skipped.id, '30.0% of 30']]);
    });
  });
});
