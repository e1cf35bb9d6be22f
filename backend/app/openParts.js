import { bank as shippedBank } from './bank/index.js';
import { openDatabase } from './models/database.js';
import { settleSetting } from './models/settings.js';
import { newSecret } from './secrets.js';
import { createChangeLog } from './services/changeLog.js';
import { createMailer } from './services/mail.js';

/** What every service stands on. Commands that serve nothing open just this. */
export async function openParts(
  config,
  { log = console, clock = Date.now, bank = shippedBank } = {},
) {
  const db = await openDatabase(config);
  const changeLog = createChangeLog({ config, db, log });
  return {
    config,
    log,
    clock,
    bank,
    db,
    changeLog,
    secret: await settleSetting(db, 'secret', newSecret()),
    mailer: createMailer(config),
    async close() {
      await changeLog.close();
      await db.destroy();
    },
  };
}
