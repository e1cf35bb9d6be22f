import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { useOwnMember } from '../../store/index.js';
import { Card, Text } from '../ui/index.js';
import { Confetti } from './confetti.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { PlayerAvatar } from './playerAvatar.js';
import { GuessTotal } from './guessTotal.js';
import { isStarter } from './utils/stage.js';

const WORTH_CONFETTI = 4;

/** The total between the two players, guesser first, with a line that suits it. */
export function ScoreCard({ game }) {
  const { t } = useGameTexts(game);
  const me = useOwnMember();
  const [guesser, guessed] = isStarter(game) ? [me, game.member] : [game.member, me];
  const line = `lines.${game.correctCount}`;
  return (
    <Card tinted style={styles.card}>
      <View style={styles.players}>
        <PlayerAvatar member={guesser} />
        <GuessTotal correctCount={game.correctCount} />
        <PlayerAvatar member={guessed} />
        {game.correctCount >= WORTH_CONFETTI && <Confetti delay={700} />}
      </View>
      <View style={styles.words}>
        <Text variant="heading" center>
          {t(`${line}.title`)}
        </Text>
        <Text center>{t(`${line}.${isStarter(game) ? 'guesser' : 'guessed'}`)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingVertical: space.gutter },
  players: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  words: { gap: space.xs },
});
