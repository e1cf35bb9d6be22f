import { useQuestionnaire } from '../../store/answers.js';
import { AnswerEditor } from './answerEditor.js';
import { UnloadedScreen } from './unloadedScreen.js';

export function EditAnswerScreen({ route }) {
  const query = useQuestionnaire();
  if (!query.data) return <UnloadedScreen query={query} />;
  return <AnswerEditor questionId={route.params.questionId} questionnaire={query.data} />;
}
