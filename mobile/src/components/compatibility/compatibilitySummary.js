import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { Button, Card, Text } from '../ui/index.js';
import { AreaBars } from './areaBars.js';
import { FormulaHelp } from './formulaHelp.js';
import { useScore } from './hooks/useScore.js';
import { useWhy } from './hooks/useWhy.js';
import { Score } from './score.js';
import { topIdsOf } from './utils/compare.js';

/** The compatibility card of a profile. */
export function CompatibilitySummary({ profile }) {
  const { t } = useTranslation('compatibility');
  const { open, reason, answer } = useScore(profile);
  const why = useWhy(topIdsOf(profile.patterns));
  return (
    <Card>
      <View style={styles.head}>
        <Score member={profile} ring={76} style={styles.score} />
        <View style={styles.words}>
          <View style={styles.title}>
            <Text
              variant="question"
              weight="bold"
              role="heading"
              aria-level={2}
              style={styles.words}
            >
              {t('compatibility')}
            </Text>
            <FormulaHelp />
          </View>
          <Text variant="secondary">{reason ?? why}</Text>
        </View>
      </View>
      {profile.breakdown && (
        <>
          <AreaBars breakdown={profile.breakdown} />
          <Button label={t('seeAll')} variant="soft" compact onPress={open} />
        </>
      )}
      {answer && <Button label={t('missing.answer')} variant="soft" compact onPress={answer} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  score: { flexShrink: 0 },
  words: { flex: 1 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.sm,
    marginRight: -space.sm,
  },
});
