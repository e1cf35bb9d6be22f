import { SetupError } from '../errors.js';
import { storedProfileOf } from '../matching/packedProfile.js';
import { codeOf } from '../matching/scoring.js';
import { findAnswersOfUsers } from '../models/answers.js';
import { readSetting, writeSetting } from '../models/settings.js';
import { lockUserIdsAfter } from '../models/users.js';
import { changeUser } from './accounts.js';
import { transact } from './context.js';

const USERS_PER_BATCH = 500;

async function rescoreBatch(ctx, afterId) {
  const { db, bank } = ctx;
  const ids = await lockUserIdsAfter(db, afterId, USERS_PER_BATCH);
  if (ids.length === 0) return null;

  const codesById = new Map(ids.map((id) => [id, new Uint8Array(bank.questions.length)]));
  for (const answer of await findAnswersOfUsers(db, ids)) {
    const slot = bank.slotOf.get(answer.questionId);
    const code = slot !== undefined && codeOf(bank.questions[slot], answer);
    if (!code) {
      throw new SetupError(
        `Members answered "${answer.questionId}" in a way that the bank no longer has. Put it back, and retire it with active: false.`,
      );
    }
    codesById.get(answer.userId)[slot] = code;
  }
  for (const [id, codes] of codesById) await changeUser(ctx, { id }, storedProfileOf(bank, codes));
  return ids.at(-1);
}

/** Recomputes every stored profile from its answers. An interrupted run starts over. */
export async function rescoreIfBankChanged(ctx) {
  if ((await readSetting(ctx.db, 'bank')) === ctx.bank.fingerprint) return;
  await writeSetting(ctx.db, 'bank', 'changing');
  let afterId = '';
  while (afterId !== null) afterId = await transact(ctx, (tx) => rescoreBatch(tx, afterId));
  await writeSetting(ctx.db, 'bank', ctx.bank.fingerprint);
}
