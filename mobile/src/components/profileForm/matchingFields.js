import { useTranslation } from 'react-i18next';
import { GENDERS, INTENTS } from '#core/schemas/users.js';
import { ChipGroup } from '../ui/index.js';

/** Gender, intent and interested-in: what decides who fits in Discover. */
export function MatchingFields({ form }) {
  const { t } = useTranslation('onboarding');
  const optionsOf = (values, section) =>
    values.map((value) => ({ value, label: t(`${section}.${value}`) }));

  function chooseIntent(intent) {
    form.set('intent', intent);
    if (intent === 'friendship' && form.values.interestedIn.length === 0)
      form.set('interestedIn', GENDERS);
  }

  return (
    <>
      <ChipGroup
        label={t('fields.gender')}
        options={optionsOf(GENDERS, 'common:genders')}
        {...form.choice('gender')}
      />
      <ChipGroup
        label={t('fields.intent')}
        options={optionsOf(INTENTS, 'common:intents')}
        {...form.choice('intent')}
        onChange={chooseIntent}
      />
      <ChipGroup
        multiple
        label={t('fields.interestedIn')}
        options={optionsOf(GENDERS, 'genderGroups')}
        {...form.choice('interestedIn')}
      />
    </>
  );
}
