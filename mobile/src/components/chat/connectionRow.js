import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '../ui/index.js';

/** A member with their archetype. Tapping opens their profile. */
export function ConnectionRow({ member, showsScore, right }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { id, archetypeId, compatibility } = member;
  const facts = [
    archetypeId && t(`patterns:${archetypeId}.name`),
    showsScore && compatibility !== null && t('connections.score', { score: compatibility }),
  ].filter(Boolean);
  return (
    <MemberRow
      member={member}
      subtitle={facts.length > 0 ? facts.join(' · ') : null}
      right={right}
      onPress={() => navigation.navigate('Profile', { userId: id })}
    />
  );
}
