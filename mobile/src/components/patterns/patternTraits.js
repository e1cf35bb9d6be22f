import { useTranslation } from 'react-i18next';
import { Card, Text } from '../ui/index.js';
import { usePatternColors } from './hooks/usePatternColors.js';
import { TraitList } from './traitList.js';

const LISTS = { strengths: 'sparkles', blindSpots: 'contrast-outline' };
const ROLES = ['asPartner', 'asFriend'];

/** A pattern's strengths and blind spots, and what it is like as a partner and as a friend. */
export function PatternTraits({ patternId }) {
  const { t } = useTranslation('questions-ui');
  const { strong } = usePatternColors(patternId);
  return (
    <>
      {Object.entries(LISTS).map(([list, icon]) => (
        <TraitList
          key={list}
          title={t(`pattern.${list}`)}
          traits={t(`patterns:${patternId}.${list}`, { returnObjects: true })}
          icon={icon}
          color={strong}
        />
      ))}
      {ROLES.map((role) => (
        <Card key={role} title={t(`pattern.${role}`)}>
          <Text>{t(`patterns:${patternId}.${role}`)}</Text>
        </Card>
      ))}
    </>
  );
}
