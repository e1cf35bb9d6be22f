import { useTranslation } from 'react-i18next';
import { timeAgo } from '../../../i18n/index.js';
import { stageOf } from '../utils/stage.js';
import { timeLeft } from '../utils/timeLeft.js';

/** `t` for the `games` namespace with the other player's name filled in, and a game's stock lines. */
export function useGameTexts(game) {
  const { t } = useTranslation('games');
  const say = (key, values) => t(key, { name: game.member.displayName, ...values });
  const { key, count } = timeLeft(game.expiresAt);
  return {
    t: say,
    mode: say(`modes.${game.mode}`),
    status: say(`status.${stageOf(game)}`),
    when: game.state === 'open' ? say(key, { count }) : timeAgo(game.createdAt),
  };
}
