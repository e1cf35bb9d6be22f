import { useTranslation } from 'react-i18next';

const INTENT_ICONS = {
  relationship: 'heart-outline',
  friendship: 'people-outline',
  both: 'sparkles-outline',
};

/** The small facts about a member, as `{ icon, label }`. What is hidden is left out. */
export function useFacts({ distanceBand, intent, gender }) {
  const { t } = useTranslation('profile');
  return [
    distanceBand && { icon: 'location-outline', label: t(`bands.${distanceBand}`) },
    { icon: INTENT_ICONS[intent], label: t(`intents.${intent}`) },
    gender && { icon: 'person-outline', label: t(`common:genders.${gender}`) },
  ].filter(Boolean);
}
