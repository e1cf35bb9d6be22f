import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { space } from '../../context/theme.js';
import { useSkipQuestion } from '../../store/answers.js';
import { Button, IconButton, Screen } from '../ui/index.js';
import { AnswerForm } from './answerForm.js';
import { useAnswerDraft } from './hooks/useAnswerDraft.js';
import { useQuestionTrail } from './hooks/useQuestionTrail.js';

/**
 * A screen that asks one question after another, between `progress` and `children`. `ending` shows
 * when none is left, and `interlude`, while there is one, takes the question's place.
 */
export function QuestionFlow({
  questionnaire,
  progress,
  interlude,
  ending,
  children,
  ...screenProps
}) {
  const { t } = useTranslation('questions-ui');
  const skipQuestion = useSkipQuestion();
  const { question, forward, back } = useQuestionTrail(questionnaire.upcoming);
  const draft = useAnswerDraft(question?.id, questionnaire);
  const scrollRef = useRef(null);

  if (interlude || !question) {
    return (
      <Screen scroll {...screenProps}>
        {interlude || ending}
      </Screen>
    );
  }

  function turn(move) {
    move();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  async function submit() {
    if (await draft.save()) turn(forward);
  }

  function skip() {
    if (!questionnaire.answers[question.id]) skipQuestion({ questionId: question.id });
    turn(forward);
  }

  const footer = (
    <View style={styles.actions}>
      <IconButton
        icon="arrow-undo-outline"
        variant="soft"
        label={t('flow.previous')}
        disabled={!back}
        onPress={() => turn(back)}
      />
      <Button variant="secondary" label={t('flow.skip')} onPress={skip} style={styles.skip} />
      <Button
        label={t('flow.submit')}
        disabled={draft.value === null}
        onPress={submit}
        style={styles.submit}
      />
    </View>
  );

  return (
    <Screen scroll scrollRef={scrollRef} footer={footer} {...screenProps}>
      {progress}
      <Animated.View key={question.id} entering={FadeIn.duration(180)}>
        <AnswerForm question={question} draft={draft} />
      </Animated.View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  skip: { flexGrow: 1, flexShrink: 1 },
  submit: { flexGrow: 3, flexShrink: 1 },
});
