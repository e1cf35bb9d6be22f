import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { space } from '../../context/theme.js';
import { usePatternProfile, useQuestionnaire } from '../../store/answers.js';
import { EmptyState, IconButton } from '../ui/index.js';
import { ArchetypeStrip } from './archetypeStrip.js';
import { AreaProgress } from './areaProgress.js';
import { AwaitingArchetype } from './awaitingArchetype.js';
import { FormingMeter } from './formingMeter.js';
import { QuestionFlow } from './questionFlow.js';
import { UnloadedScreen } from './unloadedScreen.js';

export function QuestionsScreen({ navigation }) {
  const { t } = useTranslation('questions-ui');
  const query = useQuestionnaire();
  const profile = usePatternProfile().data;
  const [choseToGoOn, setChoseToGoOn] = useState(false);

  if (!query.data) return <UnloadedScreen query={query} title={t('flow.title')} />;

  const { questions, answers, answerCount, upcoming } = query.data;
  const archetypeId = profile?.archetypeId;
  const isAwaitingArchetype = archetypeId === null && answerCount >= ANSWERS_FOR_ARCHETYPE;
  const ending = upcoming.length > 0 ? 'skipped' : 'done';

  return (
    <QuestionFlow
      title={t('flow.title')}
      right={
        <IconButton
          icon="list-outline"
          label={t('myAnswers.title')}
          onPress={() => navigation.navigate('MyAnswers')}
        />
      }
      contentStyle={styles.content}
      questionnaire={query.data}
      progress={
        <>
          {archetypeId && <ArchetypeStrip archetypeId={archetypeId} answerCount={answerCount} />}
          {archetypeId === null && <FormingMeter answerCount={answerCount} />}
        </>
      }
      interlude={
        isAwaitingArchetype &&
        !choseToGoOn && <AwaitingArchetype onKeepAnswering={() => setChoseToGoOn(true)} />
      }
      ending={
        <EmptyState
          icon="checkmark-done-outline"
          title={t(`flow.${ending}Title`)}
          message={t(`flow.${ending}Message`)}
          action={{ label: t('myPatterns.title'), onPress: () => navigation.popTo('MyPatterns') }}
        />
      }
    >
      <AreaProgress questions={questions} answers={answers} style={styles.areas} />
    </QuestionFlow>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: 0, paddingBottom: space.md },
  areas: { marginTop: 'auto' },
});
