import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GAME_QUESTIONS } from '#core/limits.js';
import { AREAS } from '#core/patterns.js';
import { useQuestionsQuery } from '../../store/answers.js';
import { useQuestionTexts } from '../questions/hooks/useQuestionTexts.js';
import { ChipGroup, Icon, ListRow, QueryState } from '../ui/index.js';

/** The bank by area, with up to five questions ticked. */
export function BankPicker({ chosenIds, onChange }) {
  const { t } = useTranslation('games');
  const { promptOf } = useQuestionTexts();
  const catalogue = useQuestionsQuery();
  const [area, setArea] = useState(AREAS[0]);

  function rowOf({ id }) {
    const isChosen = chosenIds.includes(id);
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isChosen}
        disabled={!isChosen && chosenIds.length === GAME_QUESTIONS}
        title={promptOf(id)}
        trailing={
          <Icon
            name={isChosen ? 'checkbox' : 'square-outline'}
            tone={isChosen ? 'accent' : 'outline'}
          />
        }
        onPress={() =>
          onChange(isChosen ? chosenIds.filter((other) => other !== id) : [...chosenIds, id])
        }
      />
    );
  }

  return (
    <>
      <ChipGroup
        label={t('compose.area')}
        options={AREAS.map((value) => ({ value, label: t(`patterns:areas.${value}`) }))}
        value={area}
        onChange={setArea}
      />
      <QueryState query={catalogue}>
        {({ items }) =>
          items.filter((question) => question.active && question.area === area).map(rowOf)
        }
      </QueryState>
    </>
  );
}
