import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Card, Icon, Text } from '../ui/index.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { PlayerAvatar } from './playerAvatar.js';
import { MODE_ICONS } from './utils/modes.js';
import { scoreText } from './utils/score.js';

export function GameRow({ game }) {
  const { mode, status, when } = useGameTexts(game);
  const styles = useStyles();
  const navigation = useNavigation();
  const isYours = game.turn === 'yours';
  return (
    <Card
      tinted={isYours}
      onPress={() => navigation.push('Game', { gameId: game.id })}
      style={styles.row}
    >
      <View>
        <PlayerAvatar member={game.member} />
        <View style={styles.mode}>
          <Icon name={MODE_ICONS[game.mode]} size={12} tone="onAccent" />
        </View>
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {game.member.displayName}
        </Text>
        <Text variant={isYours ? 'label' : 'secondary'} tone={isYours ? 'accent' : 'muted'}>
          {status}
        </Text>
        <Text variant="caption">{`${mode} · ${when}`}</Text>
      </View>
      {game.correctCount === null ? (
        <Icon name="chevron-forward" size={18} tone="muted" />
      ) : (
        <Text variant="question" tone="accent" weight="bold">
          {scoreText(game.correctCount)}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: space.md },
  mode: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 5,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  words: { flex: 1 },
}));
