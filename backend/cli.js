#!/usr/bin/env node
import { program } from 'commander';
import { SetupError } from './app/errors.js';
import { importAll } from './app/importAll.js';

program
  .name('personality-dating')
  .description('Runs and looks after a Personality Dating community.');

for (const command of Object.values(await importAll(new URL('./commands/', import.meta.url)))) {
  command.default(program);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
}
