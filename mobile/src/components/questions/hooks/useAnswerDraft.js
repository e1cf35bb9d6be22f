import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { useDialogs } from '../../../context/dialogs.js';
import { useSaveAnswer } from '../../../store/answers.js';
import { valueOf } from '../utils/answerValue.js';
import { isLocked, WAIT_DAYS } from '../utils/changeRule.js';

const UNANSWERED = { value: null, visibility: 'private', inGames: true };

const draftOf = (answer) =>
  answer
    ? { value: valueOf(answer), visibility: answer.visibility, inGames: answer.inGames }
    : UNANSWERED;

/**
 * What the member has picked for a question but not yet submitted. `save()` resolves to false when
 * they think better of a change that the 30-day rule would hold them to.
 */
export function useAnswerDraft(questionId, { answers, answerCount }) {
  const { t } = useTranslation('questions-ui');
  const { confirm } = useDialogs();
  const saveAnswer = useSaveAnswer();
  const [editsByQuestion, setEditsByQuestion] = useState({});

  const answer = answers[questionId];
  const saved = draftOf(answer);
  const draft = { ...saved, ...editsByQuestion[questionId] };
  const isChangeBinding = Boolean(answer) && answerCount >= ANSWERS_FOR_ARCHETYPE;
  const isDirty = Object.keys(saved).some((field) => draft[field] !== saved[field]);

  const edit = (fields) =>
    setEditsByQuestion((edits) => ({
      ...edits,
      [questionId]: { ...edits[questionId], ...fields },
    }));

  const dropEdits = () => setEditsByQuestion(({ [questionId]: _saved, ...others }) => others);

  const confirmChange = () =>
    confirm({
      title: t('change.title'),
      message: t('change.why', { days: WAIT_DAYS }),
      confirmLabel: t('change.confirm'),
      cancelLabel: t('change.cancel'),
    });

  async function save() {
    if (isChangeBinding && draft.value !== saved.value && !(await confirmChange())) {
      edit({ value: saved.value });
      return false;
    }
    // The pick is dropped only once it is safe on the device; the next question need not wait for that.
    if (isDirty) saveAnswer(questionId, draft).then((writeId) => writeId && dropEdits());
    return true;
  }

  const lockedUntil = answer && isLocked(answer) ? answer.lockedUntil : null;
  return { ...draft, isChangeBinding, lockedUntil, isDirty, edit, save };
}
