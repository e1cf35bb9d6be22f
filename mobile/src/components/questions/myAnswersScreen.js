import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { AREAS } from '#core/patterns.js';
import { useQuestionnaire } from '../../store/answers.js';
import { AreaHeading } from '../patterns/areaHeading.js';
import { EmptyState, Screen, Text } from '../ui/index.js';
import { AnswerCard } from './answerCard.js';
import { AreaProgress } from './areaProgress.js';
import { UnloadedScreen } from './unloadedScreen.js';
import { WAIT_DAYS } from './utils/changeRule.js';

export function MyAnswersScreen({ navigation }) {
  const { t } = useTranslation('questions-ui');
  const query = useQuestionnaire();
  const [area, setArea] = useState(AREAS[0]);

  if (!query.data) return <UnloadedScreen query={query} title={t('myAnswers.title')} />;

  const { questions, answers, answerCount } = query.data;
  const answered = questions.filter((question) => question.area === area && answers[question.id]);
  const rule = answerCount < ANSWERS_FOR_ARCHETYPE ? 'myAnswers.freeRule' : 'myAnswers.rule';

  return (
    <Screen scroll title={t('myAnswers.title')}>
      <Text variant="secondary">{t(rule, { needed: ANSWERS_FOR_ARCHETYPE, days: WAIT_DAYS })}</Text>
      <AreaProgress questions={questions} answers={answers} selected={area} onSelect={setArea} />
      <AreaHeading area={area} />
      {answered.map(({ id }) => (
        <AnswerCard
          key={id}
          answer={answers[id]}
          onPress={() => navigation.navigate('EditAnswer', { questionId: id })}
        />
      ))}
      {answered.length === 0 && (
        <EmptyState
          icon="chatbox-ellipses-outline"
          title={t('myAnswers.emptyTitle')}
          message={t('myAnswers.emptyMessage')}
          action={{
            label: t('answerMore'),
            onPress: () => navigation.navigate('Questions', undefined, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}
