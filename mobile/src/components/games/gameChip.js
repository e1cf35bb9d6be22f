import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space, TARGET } from '../../context/theme.js';
import { useGame } from '../../store/games.js';
import { Icon, Text, Touchable } from '../ui/index.js';
import { MODE_ICONS } from './utils/modes.js';
import { scoreText } from './utils/score.js';
import { stageOf } from './utils/stage.js';

/** A game inside a conversation. It follows the game, and opens it. */
export function GameChip({ gameId }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: game } = useGame(gameId);
  return (
    <Touchable onPress={() => navigation.navigate('Game', { gameId })} style={styles.chip}>
      <Icon name={MODE_ICONS[game?.mode ?? 'guess']} tone="accentText" />
      <View style={styles.words}>
        <Text variant="label" tone="accent">
          {t(game ? `modes.${game.mode}` : 'aGame')}
        </Text>
        {game && <Text variant="caption">{t(`status.${stageOf(game)}`)}</Text>}
      </View>
      {Number.isInteger(game?.correctCount) && (
        <Text variant="question" tone="accent" weight="bold">
          {scoreText(game.correctCount)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  words: { flexGrow: 1, flexShrink: 1 },
}));
