#!/usr/bin/env node
import { program } from 'commander';
import { describeSettings } from './app/config.js';
import { SetupError } from './app/errors.js';
import { importAll } from './app/importAll.js';
import { outageOf } from './app/models/outages.js';

const settings = describeSettings().map(([name, text]) => `  ${name.padEnd(26)}${text}`);

program
  .name('personality-dating')
  .description('Runs and looks after a Personality Dating community.')
  .addHelpText('after', `\nSettings, as environment variables:\n${settings.join('\n')}`);

for (const command of Object.values(await importAll(new URL('./commands/', import.meta.url)))) {
  command.default(program);
}

try {
  await program.parseAsync();
} catch (error) {
  const outage = outageOf(error);
  if (outage) program.error(`${outage.message} (${error.message || error.code})`);
  // The system's own line names the file that it refused.
  if (error instanceof SetupError || error.syscall) program.error(error.message);
  throw error;
}
