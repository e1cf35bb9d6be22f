import { CompiledQuery } from 'kysely';

/**
 * Runs `work` inside the transaction `db`, and gives `{ result }`, or `{ error }` with only its own
 * writes undone. It throws if the transaction itself was lost.
 */
export async function tryInSavepoint(db, work) {
  const run = (statement) => db.executeQuery(CompiledQuery.raw(statement));
  await run('savepoint part');
  const outcome = await work().then(
    (result) => ({ result }),
    (error) => ({ error }),
  );
  if (outcome.error) await run('rollback to part');
  await run('release part');
  return outcome;
}
