import { addSamples } from '../../samples/index.js';
import { checkSafeToListen, readConfig } from '../app/config.js';
import { createApp } from '../app/createApp.js';
import { SetupError } from '../app/errors.js';
import { hasWebApp } from '../app/http/webApp.js';
import { scheduleJobs } from '../app/runJobs.js';

async function listen(app, { host, port }) {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what uses it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
    );
  }
}

async function run({ local }) {
  const config = readConfig(process.env, { local });
  checkSafeToListen(config);
  const app = await createApp(config);
  scheduleJobs(app);
  if (local) await addSamples(app);

  const address = await listen(app, config);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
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
