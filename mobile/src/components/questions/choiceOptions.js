import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Icon, Text, Touchable } from '../ui/index.js';
import { useQuestionTexts } from './hooks/useQuestionTexts.js';

export function ChoiceOptions({ question, label, value, onChange, disabled }) {
  const styles = useStyles();
  const { answerOf } = useQuestionTexts();
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {question.options.map(({ id }) => {
        const isChosen = id === value;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled && !isChosen}
            onPress={() => onChange(id)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Text tone={isChosen ? 'accent' : 'text'} style={styles.words}>
              {answerOf(question.id, id)}
            </Text>
            <Icon
              name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
              tone={isChosen ? 'accent' : 'outline'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  options: { gap: space.sm },
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
  words: { flex: 1 },
}));
