import { GAME_QUESTIONS } from '#core/limits.js';
import { AREAS } from '#core/patterns.js';
import { DAY } from '#core/time.js';
import { wrongState } from '../../errors.js';
import { countActionsSince } from '../../models/limitedActions.js';
import { relationTo } from '../connections.js';
import { spendDailyAllowance } from '../dailyLimit.js';
import { pushLive } from '../live.js';
import { presentMember } from '../members.js';
import { notify } from '../notifications.js';
import { questionById } from '../questions.js';
import { connectedUser } from '../visibility/members.js';
import { loadDirection } from './guess.js';
import { marksOf, stateOf } from './present.js';
import { lockPartner } from './turns.js';

const nudgeOf = (userId) => `nudge:${userId}`;

/** A round has about one question an area, so counting an unrevealed one would give its marks away. */
function tallyByArea(ctx, played) {
  const marks = played.filter((round) => round.revealed).flatMap(marksOf);
  const tally = (area) => {
    const inArea = marks.filter((mark) => questionById(ctx, mark.questionId).area === area);
    return { correct: inArea.filter((mark) => mark.correct).length, total: inArea.length };
  };
  return Object.fromEntries(AREAS.map((area) => [area, tally(area)]));
}

async function guessRecord(ctx, guesserId, partnerId) {
  const { played, unplayed, unasked } = await loadDirection(ctx, guesserId, partnerId);
  const [best] = played.toSorted((a, b) => b.correctCount - a.correctCount);
  return {
    rounds: played.length,
    overall: {
      correct: played.reduce((sum, round) => sum + round.correctCount, 0),
      total: played.length * GAME_QUESTIONS,
    },
    byArea: tallyByArea(ctx, played),
    best: best ? { gameId: best.id, correctCount: best.correctCount } : null,
    roundsLeft: Math.floor(unasked.length / GAME_QUESTIONS),
    openGameId: unplayed && stateOf(ctx, unplayed) === 'open' ? unplayed.id : null,
  };
}

export async function showPairRecord(ctx, userId) {
  const { db, viewer, now } = ctx;
  const user = await connectedUser(ctx, userId);
  const nudges = await countActionsSince(
    db,
    { userId: viewer.id, kind: nudgeOf(userId) },
    now - DAY,
  );
  return {
    member: presentMember(ctx, user),
    conversationId: (await relationTo(ctx, userId)).conversationId,
    yours: await guessRecord(ctx, viewer.id, userId),
    theirs: await guessRecord(ctx, userId, viewer.id),
    nudged: nudges > 0,
  };
}

export async function nudge(ctx, userId) {
  await lockPartner(ctx, userId);
  const { unasked } = await loadDirection(ctx, ctx.viewer.id, userId);
  if (unasked.length >= GAME_QUESTIONS) {
    throw wrongState('roundsLeft', 'There are still answers to guess.');
  }
  await spendDailyAllowance(ctx, {
    kind: nudgeOf(userId),
    max: 1,
    code: 'alreadyNudged',
    message: 'You can nudge each connection once a day.',
  });
  const target = { type: 'connection', id: (await relationTo(ctx, userId)).connectionId };
  await notify(ctx, { userId, kind: 'gameNudge', actorId: ctx.viewer.id, target });
  pushLive(ctx, [userId], 'game:nudged', { userId: ctx.viewer.id });
}
