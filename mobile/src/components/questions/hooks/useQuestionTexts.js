import { useTranslation } from 'react-i18next';

/** The words of a question, and of an answer to it: an option's id or a scale's number. */
export function useQuestionTexts() {
  const { t } = useTranslation('questions');
  return {
    promptOf: (questionId) => t(`${questionId}.prompt`),
    answerOf: (questionId, value) =>
      typeof value === 'number'
        ? t(`questions-ui:scale.${value}`)
        : t(`${questionId}.options.${value}`),
  };
}
