import { existsSync } from 'node:fs';
import { Option } from 'commander';
import { readConfig } from './app/config.js';
import { SetupError } from './app/errors.js';
import { openParts } from './app/openParts.js';
import { contextOf } from './app/services/context.js';

export const localOption = () =>
  new Option('--local', 'use the data of "local" instead of "serve"');

/** The config of a command that needs a database to be there already. */
export function existingConfig({ local }) {
  const config = readConfig(process.env, { local });
  if (!config.databaseUrl && !existsSync(config.sqliteFile)) {
    throw new SetupError(
      `There is no database in ${config.dataDir}. Set DATA_DIR or DATABASE_URL as for the server, or add --local.`,
    );
  }
  return config;
}

/** Runs a command's `work` on an existing database, also beside a running server. */
export async function withContext(options, work) {
  const parts = await openParts(existingConfig(options));
  try {
    return await work(contextOf(parts));
  } finally {
    await parts.close();
  }
}
