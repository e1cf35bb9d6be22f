import { useNavigation } from '@react-navigation/native';
import { showError } from '../../../context/toasts.js';
import { useStartGame } from '../../../store/games.js';

/** `[start, isStarting]`. It goes on to the new or open round, by `replace` or `push`. */
export function useStartGuess(partnerId, move = 'replace') {
  const navigation = useNavigation();
  const [startGame, { isLoading }] = useStartGame();

  async function start() {
    const { data, error } = await startGame({ mode: 'guess', partnerId });
    const gameId = data?.id ?? error.values?.gameId;
    if (gameId) navigation[move]('Game', { gameId });
    else if (error.code === 'notEnoughAnswers') navigation[move]('NewGame', { partnerId });
    else showError(error);
  }

  return [start, isLoading];
}
