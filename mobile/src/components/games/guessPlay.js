import { lockInGuesses } from '../../store/games.js';
import { useWrite } from '../../store/index.js';
import { CardSteps } from './cardSteps.js';

export function GuessPlay({ game }) {
  const lockIn = useWrite(lockInGuesses);
  return <CardSteps game={game} onSubmit={(guesses) => lockIn({ gameId: game.id, guesses })} />;
}
