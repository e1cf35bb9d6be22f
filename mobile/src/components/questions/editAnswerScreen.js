import { useTranslation } from 'react-i18next';
import { useQuestionnaire } from '../../store/answers.js';
import { Button, Screen, useLeaveGuard } from '../ui/index.js';
import { AnswerForm } from './answerForm.js';
import { useAnswerDraft } from './hooks/useAnswerDraft.js';

/** Opens from My answers, which has loaded the questionnaire. */
export function EditAnswerScreen({ route }) {
  const { t } = useTranslation('questions-ui');
  const { questionId } = route.params;
  const questionnaire = useQuestionnaire().data;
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
