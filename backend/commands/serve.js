import { once } from 'node:events';
import { createServer } from 'node:net';
import { SECOND } from '#core/time.js';
import { addSamples } from '../../samples/index.js';
import { checkSafeToListen, readConfig } from '../app/config.js';
import { createApp } from '../app/createApp.js';
import { SetupError } from '../app/errors.js';
import { SHUTDOWN_GRACE } from '../app/http/shutdown.js';
import { hasWebApp } from '../app/http/webApp.js';
import { claimDataDir } from '../app/models/dataDir.js';
import { hasUser } from '../app/models/users.js';
import { scheduleJobs } from '../app/runJobs.js';

const refuseAddress =
  ({ host, port }) =>
  (error) => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what uses it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
    );
  };

/** Finds a busy port before the seconds that loading members or adding samples takes. */
async function tryAddress({ host, port }) {
  const probe = createServer((socket) => socket.destroy()).listen({ host, port });
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

async function refuseSamples(app) {
  if (!(await hasUser(app.parts.db, { sample: 1 }))) return;
  await app.close();
  throw new SetupError(
    'This database holds sample members, so it belongs to "local". Give "serve" another DATA_DIR or DATABASE_URL.',
  );
}

function stopOnSignal(app, release) {
  async function stop(signal) {
    app.log.info({ signal }, 'Stopping');
    // A database that has gone silent would keep its connections, and so the process, for good.
    setTimeout(() => process.exit(1), SHUTDOWN_GRACE + 10 * SECOND).unref();
    await app.close();
    release();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
}

async function run({ local }) {
  const config = readConfig(process.env, { local });
  checkSafeToListen(config);
  const release = claimDataDir(config);
  await tryAddress(config).catch(refuseAddress(config));
  // A log that cannot be written, as on a full disk, must not end the service.
  process.stdout.on('error', () => {});

  const app = await createApp(config);
  scheduleJobs(app);
  await (local ? addSamples(app) : refuseSamples(app));

  const { host, port } = config;
  const address = await app.listen({ host, port }).catch(refuseAddress(config));
  stopOnSignal(app, release);
  console.log(
    `Personality Dating is running at ${address}${hasWebApp() ? '/app/' : ' (API only)'}`,
  );
  if (!config.smtpUrl) console.log('No SMTP_URL is set, so sign-in codes are printed here.');
}

export default function serveCommands(program) {
  program
    .command('serve')
    .description('run the real service, with no sample members')
    .action(() => run({ local: false }));

  program
    .command('local')
    .description('run with sample members, in a data folder of its own')
    .action(() => run({ local: true }));
}
