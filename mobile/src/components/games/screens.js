import { GameHistoryScreen } from './gameHistoryScreen.js';
import { GameScreen } from './gameScreen.js';
import { GamesScreen } from './gamesScreen.js';
import { useTurnsWaiting } from './hooks/useTurnsWaiting.js';
import { NewGameScreen } from './newGameScreen.js';

export default {
  screens: { NewGame: NewGameScreen, Game: GameScreen, GameHistory: GameHistoryScreen },
  tab: { component: GamesScreen, useBadge: useTurnsWaiting },
};
