import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { makeStyles, radius, space, useTheme } from '../../context/theme.js';
import { AREA_ICONS } from '../patterns/areaIcons.js';
import { useQuestionTexts } from '../questions/hooks/useQuestionTexts.js';
import { Icon, Text, Touchable } from '../ui/index.js';
import { Confetti } from './confetti.js';
import { useCatalogue } from './hooks/useCatalogue.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { MarkDetails } from './markDetails.js';
import { Said } from './said.js';
import { verdictOf, VERDICTS } from './utils/verdict.js';

const FLIP_TIME = 520;

/** A side of the card, which faces the viewer when `turned` is at `facingAt`. */
function useSide(turned, facingAt) {
  return useAnimatedStyle(() => {
    const away = turned.get() - facingAt;
    return {
      opacity: Math.abs(away) < 0.5 ? 1 : 0,
      transform: [{ perspective: 1200 }, { rotateY: `${180 * away}deg` }],
    };
  });
}

/** The question and the guess on its back; the verdict and the real answer on its face. */
export function FlipCard({ game, mark, isTurned, onTurn }) {
  const { t } = useGameTexts(game);
  const { promptOf, answerOf } = useQuestionTexts();
  const styles = useStyles();
  const theme = useTheme();
  const { area } = useCatalogue()(mark.questionId);
  const { strong, soft } = theme.area[area];
  const verdict = verdictOf(mark);
  const { icon, tone } = VERDICTS[verdict];

  const turned = useSharedValue(0);
  useEffect(() => {
    if (isTurned) turned.set(withTiming(1, { duration: FLIP_TIME }));
  }, [isTurned, turned]);
  const back = useSide(turned, 0);
  const face = useSide(turned, 1);

  return (
    <View aria-live="polite" style={styles.card}>
      <Animated.View
        aria-hidden={!isTurned}
        style={[styles.side, styles.face, { borderColor: theme.colors[tone] }, face]}
      >
        <View style={styles.centered}>
          <Icon name={icon} size={64} tone={tone} />
          <Text variant="title" aria-level={2} tone={tone} center>
            {t(`verdicts.${verdict}`)}
          </Text>
          {isTurned && mark.correct && <Confetti delay={FLIP_TIME / 2} />}
        </View>
        <Text variant="strong" center>
          {promptOf(mark.questionId)}
        </Text>
        <MarkDetails game={game} mark={mark} />
      </Animated.View>
      <Animated.View
        aria-hidden={isTurned}
        style={[StyleSheet.absoluteFill, isTurned && styles.behind, back]}
      >
        <Touchable
          disabled={isTurned}
          onPress={onTurn}
          style={[styles.side, styles.back, { backgroundColor: soft, borderColor: strong }]}
        >
          <View style={styles.centered}>
            <View style={[styles.seal, { borderColor: strong }]}>
              <Icon name={AREA_ICONS[area]} size={34} color={strong} />
            </View>
          </View>
          <Text variant="question" center>
            {promptOf(mark.questionId)}
          </Text>
          <Said isGuess label={t('said.yourGuess')}>
            {answerOf(mark.questionId, mark.guess)}
          </Said>
          <Text variant="label" color={strong} center>
            {t('turn.hint')}
          </Text>
        </Touchable>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  side: {
    justifyContent: 'center',
    gap: space.lg,
    padding: space.gutter,
    borderWidth: 2,
    borderRadius: radius.chip,
    ...shadow,
  },
  card: { flexGrow: 1 },
  face: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.card },
  back: { flex: 1 },
  behind: { pointerEvents: 'none' },
  centered: { alignItems: 'center' },
  seal: { padding: space.lg, borderWidth: 2, borderRadius: radius.round },
}));
