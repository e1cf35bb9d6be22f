import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { STARTER_QUESTIONS } from '#core/limits.js';
import { useQuestionnaire } from '../../store/answers.js';
import { CountMeter } from './countMeter.js';
import { QuestionFlow } from './questionFlow.js';
import { UnloadedScreen } from './unloadedScreen.js';

/** Onboarding's last step: a whole screen, which calls `onFinish` once ten questions have answers. */
export function StarterQuestions({ onFinish, ...screenProps }) {
  const { t } = useTranslation('questions-ui');
  const query = useQuestionnaire();
  const count = query.data?.answerCount;
  const isFinished = count >= STARTER_QUESTIONS;

  const finish = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) finish();
  }, [isFinished]);

  if (!query.data || isFinished) return <UnloadedScreen query={query} {...screenProps} />;
  const label = t('flow.starter', { count, needed: STARTER_QUESTIONS });
  return (
    <QuestionFlow
      questionnaire={query.data}
      progress={<CountMeter label={label} count={count} needed={STARTER_QUESTIONS} />}
      {...screenProps}
    />
  );
}
