import { InvalidArgumentError, Option } from 'commander';
import { PATTERNS } from '#core/patterns.js';
import { bank } from '../app/bank/index.js';
import { bankQuality } from '../app/matching/bankQuality.js';
import { bankUsage } from '../app/services/bankUsage.js';
import { describeQuality, describeUsage } from '../bankReport.js';
import { localOption, withContext } from '../withContext.js';

const RUNS = [
  { answerCount: 20 },
  { answerCount: 80 },
  { answerCount: 60, adaptive: true },
  { answerCount: 80, adaptive: true },
];
const DEFAULT_SEEDS = [101, 102, 103];
const MAX_SEEDS = 10;
const MAX_SEED = 2 ** 31 - 1;

const wholeNumber = (min, max) => (text) => {
  const number = Number(text);
  if (/^\d+$/.test(text.trim()) && number >= min && number <= max) return number;
  throw new InvalidArgumentError(`Use a whole number from ${min} to ${max}.`);
};

function seedList(text) {
  const seeds = new Set(
    text
      .trim()
      .split(/[\s,]+/)
      .map(wholeNumber(0, MAX_SEED)),
  );
  if (seeds.size > MAX_SEEDS) throw new InvalidArgumentError(`Use at most ${MAX_SEEDS} seeds.`);
  return [...seeds];
}

function exportBank() {
  console.log(JSON.stringify({ patterns: PATTERNS, questions: bank.questions }, null, 2));
}

async function report({ live, local, seeds, members }) {
  if (live) {
    console.log(describeUsage(await withContext({ local }, bankUsage)));
    return;
  }
  console.error('Simulating members…');
  const runs = RUNS.map((run) => ({ ...run, ...bankQuality(bank, { seeds, members, ...run }) }));
  console.log(describeQuality({ seeds, members }, runs));
}

export default function bankCommands(program) {
  const command = program.command('bank').description('inspect the question bank');

  command
    .command('export')
    .description('print the patterns, questions and weights as JSON')
    .action(exportBank);

  command
    .command('report')
    .description("print the bank's quality figures")
    .option('--seeds <list>', 'seeds of the simulation, as in 4,5,6', seedList, DEFAULT_SEEDS)
    .option('--members <count>', 'simulated members for each seed', wholeNumber(100, 20_000), 1000)
    .addOption(
      new Option('--live', 'report on the real members in the database instead').conflicts([
        'seeds',
        'members',
      ]),
    )
    .addOption(localOption().implies({ live: true }))
    .action(report);
}
