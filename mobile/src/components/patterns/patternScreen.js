import { useTranslation } from 'react-i18next';
import { AREA_OF_PATTERN } from '#core/patterns.js';
import { usePatternProfile } from '../../store/answers.js';
import { Button, Screen, Text } from '../ui/index.js';
import { Caveat } from './caveat.js';
import { usePatternColors } from './hooks/usePatternColors.js';
import { PatternHero } from './patternHero.js';
import { PatternTraits } from './patternTraits.js';
import { Portrait } from './portrait.js';
import { ReasonsCard } from './reasonsCard.js';
import { ShareButton } from './shareButton.js';

export function PatternScreen({ navigation, route }) {
  const { t } = useTranslation('questions-ui');
  const { patternId } = route.params;
  const { soft } = usePatternColors(patternId);
  const profile = usePatternProfile().data;
  const isOwn = profile?.archetypeId === patternId;
  const area = t(`patterns:areas.${AREA_OF_PATTERN[patternId]}`);

  return (
    <Screen scroll headerColor={soft} right={isOwn && <ShareButton archetypeId={patternId} />}>
      <PatternHero
        patternId={patternId}
        overline={isOwn ? `${t('reveal.yourArchetype')} · ${area}` : area}
      />
      {!isOwn && <Text variant="secondary">{t('pattern.whoIsYou')}</Text>}
      <Portrait patternId={patternId} />
      {profile?.archetypeId && <ReasonsCard patternId={patternId} profile={profile} />}
      <PatternTraits patternId={patternId} />
      <Button
        variant="soft"
        icon="map-outline"
        label={t('atlas.browse')}
        onPress={() => navigation.navigate('Atlas', undefined, { pop: true })}
      />
      <Caveat />
    </Screen>
  );
}
