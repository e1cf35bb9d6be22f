import { HOUR } from '#core/time.js';
import { importAll } from './importAll.js';
import { contextOf } from './services/context.js';

/** Runs each file of `jobs/`. Every server runs them, so a job must be safe to run twice at once. */
export async function runJobs(parts) {
  const jobs = await importAll(new URL('./jobs/', import.meta.url));
  const failures = [];
  for (const job of Object.values(jobs)) {
    await job.default(contextOf(parts)).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw new AggregateError(failures, 'A job failed');
}

/** Runs the jobs once the server listens, and hourly from then on. */
export function scheduleJobs(app) {
  let timer;
  let running;
  const run = () => {
    running = runJobs(app.parts).catch((err) => app.log.error({ err }, 'Clean-up failed'));
  };
  app.addHook('onListen', async () => {
    timer = setInterval(run, HOUR);
    run();
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}
