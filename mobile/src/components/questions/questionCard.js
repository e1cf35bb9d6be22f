import { StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { AreaChip } from '../patterns/areaChip.js';
import { Card, Text } from '../ui/index.js';
import { ChoiceOptions } from './choiceOptions.js';
import { useQuestionTexts } from './hooks/useQuestionTexts.js';
import { ScaleOptions } from './scaleOptions.js';

/**
 * A question and its ways to answer. `value` is an option's id, a scale's number or nothing.
 * `children` go between the prompt and the options.
 */
export function QuestionCard({ question, value, onChange, disabled, children }) {
  const prompt = useQuestionTexts().promptOf(question.id);
  const Options = question.type === 'scale' ? ScaleOptions : ChoiceOptions;
  return (
    <Card>
      <AreaChip area={question.area} />
      <Text variant="question" role="heading" aria-level={2} style={styles.prompt}>
        {prompt}
      </Text>
      {children}
      <Options
        question={question}
        label={prompt}
        value={value}
        onChange={onChange}
        disabled={disabled}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: space.xs },
});
