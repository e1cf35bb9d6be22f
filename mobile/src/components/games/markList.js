import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { Icon, Text } from '../ui/index.js';
import { MarkDetails } from './markDetails.js';
import { PromptCard } from './promptCard.js';
import { verdictOf, VERDICTS } from './utils/verdict.js';

export function MarkList({ game }) {
  const { t } = useTranslation('games');
  return game.marks.map((mark) => {
    const verdict = verdictOf(mark);
    const { icon, tone } = VERDICTS[verdict];
    const corner = (
      <View style={styles.verdict}>
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="label" tone={tone}>
          {t(`verdicts.${verdict}`)}
        </Text>
      </View>
    );
    return (
      <PromptCard key={mark.questionId} questionId={mark.questionId} corner={corner}>
        <MarkDetails game={game} mark={mark} />
      </PromptCard>
    );
  });
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
