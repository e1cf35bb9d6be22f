import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { useQuestionTexts } from '../questions/hooks/useQuestionTexts.js';
import { Text } from '../ui/index.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { Said } from './said.js';
import { ScaleTrack } from './scaleTrack.js';
import { isStarter } from './utils/stage.js';
import { verdictOf } from './utils/verdict.js';

/** A guess beside the real answer; one box when they are the same. */
export function MarkDetails({ game, mark }) {
  const { t } = useGameTexts(game);
  const { answerOf } = useQuestionTexts();
  const { questionId, guess, answer, correct } = mark;
  const labels = isStarter(game)
    ? { guess: 'yourGuess', answer: 'theirAnswer', both: 'theirAnswerGuessed' }
    : { guess: 'theirGuess', answer: 'yourAnswer', both: 'yourAnswerGuessed' };
  return (
    <View style={styles.details}>
      {!correct && (
        <Said isGuess label={t(`said.${labels.guess}`)}>
          {answerOf(questionId, guess)}
        </Said>
      )}
      <Said label={t(`said.${correct ? labels.both : labels.answer}`)}>
        {answerOf(questionId, answer)}
      </Said>
      {typeof answer === 'number' && <ScaleTrack guess={guess} answer={answer} />}
      {verdictOf(mark) === 'near' && <Text variant="secondary">{t('nearScoresNothing')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: space.sm } });
