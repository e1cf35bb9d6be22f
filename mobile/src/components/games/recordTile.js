import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { Card, Text } from '../ui/index.js';
import { PlayerAvatar } from './playerAvatar.js';
import { scoreText } from './utils/score.js';

/** How well one `guesser` has done so far. */
export function RecordTile({ guesser, title, record }) {
  const { t } = useTranslation('games');
  const { rounds, overall, best, roundsLeft } = record;
  const facts = [
    rounds > 0 ? t('history.right', overall) : t('history.noRounds'),
    best && t('history.best', { score: scoreText(best.correctCount) }),
    t('history.roundsLeft', { count: roundsLeft }),
  ];
  return (
    <Card tinted style={styles.tile}>
      <PlayerAvatar member={guesser} />
      <Text variant="label" center numberOfLines={1}>
        {title}
      </Text>
      <Text weight="bold" tone="accent" maxFontSizeMultiplier={1.2} style={styles.figure}>
        {rounds > 0 ? `${Math.round((100 * overall.correct) / overall.total)}%` : '—'}
      </Text>
      {facts.filter(Boolean).map((fact) => (
        <Text key={fact} variant="caption" center>
          {fact}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
  figure: { fontSize: 34, lineHeight: 42, letterSpacing: -1 },
});
