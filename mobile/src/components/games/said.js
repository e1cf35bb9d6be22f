import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Text } from '../ui/index.js';

/** Someone's words under a label: filled for a real answer, dashed for a guess. */
export function Said({ label, isGuess, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.said, isGuess ? styles.guess : styles.answer]}>
      <Text variant="caption" tone={isGuess ? 'muted' : 'accent'} weight="semibold">
        {label}
      </Text>
      <Text selectable={!isGuess}>{children}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  said: {
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  guess: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.card },
  answer: { borderColor: colors.tint, backgroundColor: colors.tint },
}));
