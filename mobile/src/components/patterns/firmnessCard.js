import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIRMNESS_FROM, firmnessOf } from '#core/firmness.js';
import { space } from '../../context/theme.js';
import { Button, Card, ProgressBar, Text } from '../ui/index.js';

const STAGES = Object.values(FIRMNESS_FROM).map((to, index, all) => ({
  from: all[index - 1] ?? 0,
  to,
}));

/** How settled the archetype is, and how many more answers would firm it up. */
export function FirmnessCard({ answerCount, onAnswerMore }) {
  const { t } = useTranslation('questions-ui');
  const firmness = firmnessOf(answerCount);
  const nextStage = STAGES.find(({ to }) => to > answerCount);
  const more = nextStage && t('firmness.more', { count: nextStage.to - answerCount });
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="question" weight="bold" role="heading" aria-level={2}>
          {t(`firmness.${firmness}.name`)}
        </Text>
        <Text variant="secondary">{t('answerCount', { count: answerCount })}</Text>
      </View>
      <View style={styles.stages}>
        {STAGES.map(({ from, to }) => (
          <ProgressBar
            key={to}
            value={Math.max(0, answerCount - from)}
            max={to - from}
            style={styles.stage}
          />
        ))}
      </View>
      <Text variant="secondary">{t(`firmness.${firmness}.about`, { more })}</Text>
      <Button variant="soft" label={t('answerMore')} onPress={onAnswerMore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  stages: { flexDirection: 'row', gap: space.xs },
  stage: { flex: 1 },
});
