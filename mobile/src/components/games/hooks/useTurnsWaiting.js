import { useGames } from '../../../store/games.js';

export const useTurnsWaiting = () =>
  useGames({ turn: 'yours' }).items.filter(({ turn }) => turn === 'yours').length;
