import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { useOwnProfile } from '../../store/index.js';
import { Banner } from './banner.js';

/** Invites the member to finish the first 20 questions. */
export function QuestionsBanner() {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const count = ANSWERS_FOR_ARCHETYPE - (useOwnProfile()?.formingCount ?? ANSWERS_FOR_ARCHETYPE);
  if (count === 0) return null;
  return (
    <Banner
      icon="sparkles-outline"
      title={t('invitation.title', { count })}
      message={t('invitation.message')}
      onPress={() => navigation.navigate('Questions')}
    />
  );
}
