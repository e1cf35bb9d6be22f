import { useNavigation } from '@react-navigation/native';
import { IconButton, Screen } from '../ui/index.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { isStarter } from './utils/stage.js';

/** The `Screen` of any stage of a game. */
export function GameFrame({ game, ...props }) {
  const navigation = useNavigation();
  const { t } = useGameTexts(game);
  const history = (
    <IconButton
      icon="stats-chart-outline"
      label={t('history.title')}
      onPress={() => navigation.navigate('GameHistory', { userId: game.member.id })}
    />
  );
  const title = t(`titles.${game.mode}.${isStarter(game) ? 'starter' : 'partner'}`);
  return <Screen scroll title={title} right={history} {...props} />;
}
