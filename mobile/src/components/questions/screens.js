import { EditAnswerScreen } from './editAnswerScreen.js';
import { MyAnswersScreen } from './myAnswersScreen.js';
import { QuestionnaireUpkeep } from './questionnaireUpkeep.js';
import { QuestionsScreen } from './questionsScreen.js';

export default {
  screens: { Questions: QuestionsScreen, MyAnswers: MyAnswersScreen, EditAnswer: EditAnswerScreen },
  SignedIn: QuestionnaireUpkeep,
};
