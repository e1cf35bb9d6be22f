import { unavailable } from '../errors.js';
import { pingDatabase } from '../models/database.js';

export async function checkHealth({ db }) {
  await pingDatabase(db).catch(() => {
    throw unavailable('databaseUnavailable', 'The database cannot be reached.');
  });
  return { status: 'ok' };
}
