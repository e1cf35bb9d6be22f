import { useTranslation } from 'react-i18next';
import { ageAt } from '#core/age.js';
import { cleanText } from '#core/schemas/common.js';
import { ProfileView } from '../profile/profileView.js';
import { joinDate } from '../profileForm/utils/profileSchemas.js';
import { Labelled } from '../ui/index.js';

const BEFORE_ANY_ANSWER = { archetypeId: null, formingCount: 0, patterns: [], distanceBand: null };

export function ProfilePreview({ values, photos, now }) {
  const { t } = useTranslation('onboarding');
  const profile = {
    ...BEFORE_ANY_ANSWER,
    displayName: cleanText(values.displayName),
    age: ageAt(joinDate(values.birthDate), now),
    gender: values.gender,
    intent: values.intent,
    bio: cleanText(values.bio),
    photoUrls: photos.map(({ url }) => url),
  };
  return (
    <Labelled label={t('profile.preview')}>
      <ProfileView preview profile={profile} />
    </Labelled>
  );
}
