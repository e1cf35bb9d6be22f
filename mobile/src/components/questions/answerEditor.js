import { useTranslation } from 'react-i18next';
import { Button, Screen, useLeaveGuard } from '../ui/index.js';
import { AnswerForm } from './answerForm.js';
import { useAnswerDraft } from './hooks/useAnswerDraft.js';

export function AnswerEditor({ questionId, questionnaire }) {
  const { t } = useTranslation('questions-ui');
  const draft = useAnswerDraft(questionId, questionnaire);
  const leave = useLeaveGuard(draft.isDirty);

  async function save() {
    if (await draft.save()) leave();
  }

  return (
    <Screen
      scroll
      title={t('myAnswers.one')}
      footer={<Button label={t('common:save')} disabled={!draft.isDirty} onPress={save} />}
    >
      <AnswerForm
        question={questionnaire.questions.find(({ id }) => id === questionId)}
        draft={draft}
      />
    </Screen>
  );
}
