import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { useReasonsQuery } from '../../store/answers.js';
import { AnswerSummary } from '../questions/answerSummary.js';
import { Card, Icon, QueryState, Text } from '../ui/index.js';
import { usePatternColors } from './hooks/usePatternColors.js';
import { PatternBar } from './patternBar.js';

/** The member's own score for a pattern, and the answers that counted most for it. */
export function ReasonsCard({ patternId, profile: { scores, ranking } }) {
  const { t } = useTranslation('questions-ui');
  const { strong } = usePatternColors(patternId);
  const query = useReasonsQuery(patternId);
  const rank = ranking.indexOf(patternId) + 1;

  return (
    <Card title={t(rank === 1 ? 'pattern.why' : 'pattern.inYou')}>
      <PatternBar patternId={patternId} score={scores[patternId]} />
      <QueryState query={query}>
        {({ items }) => (
          <>
            <Text>
              {t('pattern.standing', { rank, total: ranking.length })}{' '}
              {t(items.length > 0 ? 'pattern.counted' : 'pattern.noReasons')}
            </Text>
            {items.map((answer) => (
              <View key={answer.questionId} style={[styles.reason, { borderLeftColor: strong }]}>
                <AnswerSummary answer={answer} />
              </View>
            ))}
          </>
        )}
      </QueryState>
      <View style={styles.private}>
        <Icon name="lock-closed-outline" size={14} tone="muted" />
        <Text variant="caption">{t('pattern.onlyYou')}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { paddingLeft: space.md, borderLeftWidth: 3 },
  private: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
