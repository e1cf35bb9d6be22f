import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { formatDate } from '../../i18n/index.js';
import { Card, Icon, Text } from '../ui/index.js';
import { AnswerSummary } from './answerSummary.js';
import { isLocked } from './utils/changeRule.js';

/** One of the member's answers, with who sees it and whether it can change. */
export function AnswerCard({ answer, onPress }) {
  const { t } = useTranslation('questions-ui');
  const facts = [
    answer.visibility === 'connections'
      ? { icon: 'people-outline', text: t('privacy.shown'), tone: 'accentText' }
      : { icon: 'eye-off-outline', text: t('privacy.private') },
    !answer.inGames && { icon: 'dice-outline', text: t('privacy.keptOut') },
    isLocked(answer) && {
      icon: 'lock-closed-outline',
      text: t('change.lockedShort', { date: formatDate(answer.lockedUntil) }),
    },
    answer.isWaiting && { icon: 'cloud-upload-outline', text: t('myAnswers.waiting') },
  ].filter(Boolean);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.words}>
        <AnswerSummary answer={answer} />
        <View style={styles.facts}>
          {facts.map(({ icon, text, tone = 'muted' }) => (
            <View key={icon} style={styles.fact}>
              <Icon name={icon} size={14} tone={tone} />
              <Text variant="caption" tone={tone}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
