import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DISTANCE_MAX_KM, DISTANCE_MIN_KM, MAX_AGE, MIN_AGE } from '#core/limits.js';
import { GENDERS, INTENTS, profileInput } from '#core/schemas/users.js';
import { describeError, describeIssue } from '../../i18n/describeError.js';
import { useAccount, usePreferences, useSaveProfile } from '../../store/index.js';
import { Button, Card, ChipGroup, ErrorText, Screen, Slider, Text } from '../ui/index.js';

const hasAny = (change) => Object.keys(change).length > 0;

export function FiltersScreen({ navigation }) {
  const { t } = useTranslation('discover');
  const account = useAccount();
  const [preferences, changePreferences] = usePreferences();
  const [saveProfile, { isLoading, error }] = useSaveProfile();
  // Who one looks for is part of the profile; the ranges are preferences, which can wait offline.
  const [who, setWho] = useState({});
  const [ranges, setRanges] = useState({});
  const profile = { ...account, ...who };
  const { ageMin, ageMax, distanceKm } = { ...preferences, ...ranges };
  const checked = profileInput.safeParse(profile);

  const setAges = (min, max) => setRanges({ ...ranges, ageMin: min, ageMax: max });

  async function apply() {
    if (hasAny(who) && (await saveProfile(checked.data)).error) return;
    if (hasAny(ranges)) await changePreferences(ranges);
    navigation.goBack();
  }

  return (
    <Screen
      scroll
      title={t('filters.title')}
      footer={
        <>
          {error && <ErrorText>{describeError(error)}</ErrorText>}
          <Button
            label={t('filters.apply')}
            busy={isLoading}
            disabled={!checked.success}
            onPress={apply}
          />
        </>
      }
    >
      <Card>
        <Slider
          label={t('filters.distance')}
          hint={account.location ? undefined : t('filters.noLocation')}
          min={DISTANCE_MIN_KM}
          max={DISTANCE_MAX_KM}
          value={distanceKm}
          valueText={t('filters.km', { count: distanceKm })}
          onChange={(km) => setRanges({ ...ranges, distanceKm: km })}
        />
      </Card>
      <Card>
        <ChipGroup
          label={t('filters.intent')}
          options={INTENTS.map((value) => ({ value, label: t(`common:intents.${value}`) }))}
          value={profile.intent}
          onChange={(intent) => setWho({ ...who, intent })}
        />
        <ChipGroup
          multiple
          label={t('filters.interestedIn')}
          options={GENDERS.map((value) => ({ value, label: t(`common:genders.${value}`) }))}
          value={profile.interestedIn}
          error={checked.error && describeIssue(checked.error.issues[0])}
          onChange={(interestedIn) => setWho({ ...who, interestedIn })}
        />
      </Card>
      <Card>
        <Slider
          label={t('filters.ageMin')}
          min={MIN_AGE}
          max={MAX_AGE}
          value={ageMin}
          onChange={(age) => setAges(age, Math.max(age, ageMax))}
        />
        <Slider
          label={t('filters.ageMax')}
          min={MIN_AGE}
          max={MAX_AGE}
          value={ageMax}
          onChange={(age) => setAges(Math.min(age, ageMin), age)}
        />
      </Card>
      <Text variant="secondary">{t('filters.bothWays')}</Text>
    </Screen>
  );
}
