import { useQuestionnaireUpkeep } from '../../store/answers.js';

export function QuestionnaireUpkeep() {
  useQuestionnaireUpkeep();
  return null;
}
