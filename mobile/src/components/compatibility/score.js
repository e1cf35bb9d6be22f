import { View } from 'react-native';
import { makeStyles, radius, space, TARGET } from '../../context/theme.js';
import { useSession } from '../../store/index.js';
import { Text, Touchable } from '../ui/index.js';
import { useScore } from './hooks/useScore.js';
import { ScoreRing } from './scoreRing.js';

/**
 * One's compatibility with a member, wherever they appear: a pill, or with `ring` a ring of that
 * size. It opens the comparison, or says who must still answer. Keep it outside other buttons.
 */
export function Score({ member, ring, style, ...props }) {
  const styles = useStyles();
  const { userId } = useSession();
  const { figure, words, label, open } = useScore(member);
  if (member.id === userId || member.displayName === null) return null;

  return (
    <Touchable aria-label={label} onPress={open} style={[styles.target, style]} {...props}>
      {ring ? (
        <View style={styles.stack}>
          <ScoreRing score={member.compatibility} figure={figure} size={ring} />
          <Text variant="caption" weight="bold" tone="text" center maxFontSizeMultiplier={1.3}>
            {words}
          </Text>
        </View>
      ) : (
        <View style={styles.pill}>
          <Text variant="label" weight="bold" tone="accent">
            {figure}
          </Text>
          <Text variant="caption" weight="semibold" tone="accent" style={styles.words}>
            {words}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TARGET, minWidth: TARGET, flexShrink: 1, justifyContent: 'center' },
  stack: { maxWidth: 104, alignItems: 'center', gap: space.xs },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.tint,
  },
  words: { flexShrink: 1 },
}));
