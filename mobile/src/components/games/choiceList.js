import { useTranslation } from 'react-i18next';
import { useQuestionTexts } from '../questions/hooks/useQuestionTexts.js';
import { Icon, Text } from '../ui/index.js';
import { PromptCard } from './promptCard.js';
import { Said } from './said.js';

/** A game's questions with the `values` chosen for them. With `onEdit(step)`, each can be changed. */
export function ChoiceList({ game, values, label, onEdit }) {
  const { t } = useTranslation('games');
  const { answerOf } = useQuestionTexts();
  return game.questionIds.map((questionId, step) => (
    <PromptCard
      key={questionId}
      questionId={questionId}
      onPress={onEdit && (() => onEdit(step))}
      corner={onEdit && <Icon name="pencil" size={18} tone="accentText" />}
    >
      {values?.[questionId] ? (
        <Said isGuess={game.mode === 'guess'} label={label}>
          {answerOf(questionId, values[questionId])}
        </Said>
      ) : (
        values && <Text variant="secondary">{t('skipped')}</Text>
      )}
    </PromptCard>
  ));
}
