import { useQuestionsQuery } from '../../store/answers.js';
import { useGame } from '../../store/games.js';
import { QueryState, Screen } from '../ui/index.js';
import { AskPlay } from './askPlay.js';
import { AskResult } from './askResult.js';
import { GamePause } from './gamePause.js';
import { GuessedResult } from './guessedResult.js';
import { GuesserResult } from './guesserResult.js';
import { GuessPlay } from './guessPlay.js';
import { stageOf } from './utils/stage.js';

const STAGES = {
  guessing: GuessPlay,
  withheld: GuesserResult,
  turning: GuesserResult,
  guessed: GuesserResult,
  deciding: GuessedResult,
  kept: GuessedResult,
  shown: GuessedResult,
  answering: AskPlay,
  asked: AskResult,
  replied: AskResult,
  answered: AskResult,
  sending: GamePause,
  beingGuessed: GamePause,
  expired: GamePause,
};

export function GameScreen({ route }) {
  const game = useGame(route.params.gameId);
  const catalogue = useQuestionsQuery();
  const missing = [game, catalogue].find(({ data }) => !data);
  if (missing) {
    return (
      <Screen>
        <QueryState query={missing} />
      </Screen>
    );
  }
  const Stage = STAGES[stageOf(game.data)];
  return <Stage key={game.data.id} game={game.data} />;
}
