import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { usePatternProfile } from '../../store/answers.js';
import { UnloadedScreen } from '../questions/unloadedScreen.js';
import { Button, Card, ListRow, Screen } from '../ui/index.js';
import { Arriving } from './arriving.js';
import { Caveat } from './caveat.js';
import { EmblemBadge } from './emblemBadge.js';
import { FirmnessCard } from './firmnessCard.js';
import { usePatternColors } from './hooks/usePatternColors.js';
import { PatternHero } from './patternHero.js';
import { PatternTraits } from './patternTraits.js';
import { Portrait } from './portrait.js';
import { ShareButton } from './shareButton.js';

export function RevealScreen({ navigation, route }) {
  const { t } = useTranslation('questions-ui');
  const query = usePatternProfile();
  const { archetypeId, ranking, answerCount } = query.data ?? {};
  const colors = usePatternColors(archetypeId);

  if (!archetypeId) return <UnloadedScreen query={query} />;

  const runnerUpId = ranking[1];

  return (
    <Screen
      scroll
      headerColor={colors.soft}
      right={<ShareButton archetypeId={archetypeId} />}
      footer={
        <Button
          label={t('reveal.toDiscover')}
          icon="compass-outline"
          onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
        />
      }
    >
      <PatternHero
        arrives
        patternId={archetypeId}
        overline={t(route.params?.hasChanged ? 'reveal.changed' : 'reveal.yourArchetype')}
        size={220}
      />
      <Arriving beat={1}>
        <Portrait patternId={archetypeId} />
      </Arriving>
      <Arriving beat={2} style={styles.rest}>
        <Card title={t('reveal.runnerUp')}>
          <ListRow
            strong
            left={<EmblemBadge patternId={runnerUpId} size={56} />}
            title={t(`patterns:${runnerUpId}.name`)}
            subtitle={t(`patterns:${runnerUpId}.essence`)}
            onPress={() => navigation.navigate('Pattern', { patternId: runnerUpId })}
          />
        </Card>
        <FirmnessCard
          answerCount={answerCount}
          onAnswerMore={() => navigation.popTo('Questions')}
        />
        <PatternTraits patternId={archetypeId} />
        <Caveat />
      </Arriving>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rest: { gap: space.lg },
});
