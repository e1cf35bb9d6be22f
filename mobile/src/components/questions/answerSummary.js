import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/index.js';
import { useQuestionTexts } from './hooks/useQuestionTexts.js';
import { valueOf } from './utils/answerValue.js';

/** A question in small type, over what was answered. */
export function AnswerSummary({ answer }) {
  const { promptOf, answerOf } = useQuestionTexts();
  return (
    <View style={styles.summary}>
      <Text variant="secondary">{promptOf(answer.questionId)}</Text>
      <Text variant="strong">{answerOf(answer.questionId, valueOf(answer))}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
});
