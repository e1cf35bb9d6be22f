import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { firmnessOf } from '#core/firmness.js';
import { TARGET } from '../../context/theme.js';
import { EmblemBadge } from '../patterns/emblemBadge.js';
import { ListRow } from '../ui/index.js';

/** The member's archetype as it stands, and how many answers back it. */
export function ArchetypeStrip({ archetypeId, answerCount }) {
  const { t } = useTranslation('questions-ui');
  const navigation = useNavigation();
  const firmness = t(`firmness.${firmnessOf(answerCount)}.name`);
  return (
    <ListRow
      strong
      left={<EmblemBadge patternId={archetypeId} size={TARGET} />}
      title={t(`patterns:${archetypeId}.name`)}
      subtitle={`${firmness} · ${t('answerCount', { count: answerCount })}`}
      onPress={() => navigation.navigate('MyPatterns')}
    />
  );
}
