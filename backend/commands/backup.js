import path from 'node:path';
import { readConfig } from '../app/config.js';
import { backUp } from '../app/services/backup/backUp.js';
import { restore } from '../app/services/backup/restore.js';
import { existingConfig, localOption } from '../withContext.js';

const resolve = (dir) => path.resolve(dir);

async function runBackup(dir, options) {
  const config = existingConfig(options);
  const { missingFiles } = await backUp(config, dir);
  console.log(`Backed up to ${dir}.`);
  if (missingFiles === 0) return;
  console.error(
    `${missingFiles} photo files are missing from ${config.photoDir}, and so from the backup.`,
  );
  process.exitCode = 1;
}

async function runRestore(dir, { local }) {
  await restore(readConfig(process.env, { local }), dir);
  console.log(`Restored from ${dir}.`);
}

export default function backupCommands(program) {
  program
    .command('backup')
    .description('copy the database and photos, also while the server runs')
    .argument('<dir>', 'a new or empty folder', resolve)
    .addOption(localOption())
    .action(runBackup);

  program
    .command('restore')
    .description('fill an empty SQLite or PostgreSQL database from a backup')
    .argument('<dir>', 'the folder of a backup', resolve)
    .addOption(localOption())
    .action(runRestore);
}
