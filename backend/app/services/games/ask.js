import { badInput } from '../../errors.js';
import { checkOpen, checkValues, lockGame, lockPartner, openGame, passTurn } from './turns.js';

export async function startAsk(ctx, { partnerId, questionIds, customQuestion }) {
  await lockPartner(ctx, partnerId);
  const { questions, slotOf } = ctx.bank;
  const unknownId = questionIds.find((id) => !questions[slotOf.get(id)]?.active);
  if (unknownId) throw badInput('unknownQuestion', `${unknownId} is not a question of the bank.`);
  return openGame(ctx, { mode: 'ask', partnerId, questionIds, customQuestion }, partnerId);
}

/** The replies belong to this game: they neither read nor change the member's own answers. */
export async function answerAsk(ctx, id, { answers, customAnswer }) {
  const { game } = await lockGame(ctx, id, { mode: 'ask', player: 'partnerId' });
  checkOpen(ctx, game);
  checkValues(ctx, game, answers);
  if (customAnswer && !game.customQuestion) {
    throw badInput('foreignQuestion', 'This game has no custom question.');
  }
  return passTurn(ctx, game, {
    change: { state: 'answered', answers, customAnswer: customAnswer || null },
    ownTurn: 'finished',
    notice: 'gamePlayed',
  });
}
