export const isStarter = (game) => game.member.id === game.partnerId;

function guesserStage(game) {
  if (game.state === 'open') return game.guesses ? 'sending' : 'guessing';
  if (!game.revealed) return 'withheld';
  return game.turn === 'yours' ? 'turning' : 'guessed';
}

function guessedStage(game) {
  if (game.state === 'open') return 'beingGuessed';
  if (game.revealed) return 'shown';
  return game.turn === 'yours' ? 'deciding' : 'kept';
}

function askStage(game) {
  if (isStarter(game)) return game.answers ? 'replied' : 'asked';
  if (!game.answers) return 'answering';
  return game.state === 'open' ? 'sending' : 'answered';
}

/** Where a game stands for the viewer. It picks the game's screen and the words of its row. */
export function stageOf(game) {
  if (game.state === 'expired') return 'expired';
  if (game.mode === 'ask') return askStage(game);
  return isStarter(game) ? guesserStage(game) : guessedStage(game);
}
