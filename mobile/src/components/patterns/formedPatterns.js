import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TOP_PATTERNS } from '#core/limits.js';
import { AREA_OF_PATTERN, AREAS } from '#core/patterns.js';
import { makeStyles, space } from '../../context/theme.js';
import { Button, Card, Text } from '../ui/index.js';
import { AreaHeading } from './areaHeading.js';
import { Caveat } from './caveat.js';
import { FirmnessCard } from './firmnessCard.js';
import { FurtherReading } from './furtherReading.js';
import { PatternChart } from './patternChart.js';
import { PatternHero } from './patternHero.js';

export function FormedPatterns({ profile: { archetypeId, scores, ranking, answerCount } }) {
  const { t } = useTranslation('questions-ui');
  const styles = useStyles();
  const navigation = useNavigation();
  const patterns = ranking.map((id) => ({ id, score: scores[id] }));
  const open = (patternId) => navigation.navigate('Pattern', { patternId });

  return (
    <>
      <PatternHero patternId={archetypeId} overline={t('reveal.yourArchetype')} size={150}>
        <Button
          compact
          variant="ghost"
          icon="book-outline"
          label={t('myPatterns.readPortrait')}
          onPress={() => open(archetypeId)}
          style={styles.portrait}
        />
      </PatternHero>
      <Card title={t('myPatterns.top', { total: TOP_PATTERNS })}>
        <PatternChart patterns={patterns.slice(0, TOP_PATTERNS)} onSelect={open} />
        <Text variant="secondary">{t('myPatterns.topHint')}</Text>
      </Card>
      <FirmnessCard
        answerCount={answerCount}
        onAnswerMore={() => navigation.navigate('Questions', undefined, { pop: true })}
      />
      <FurtherReading />
      <Text variant="heading" style={styles.all}>
        {t('myPatterns.all', { total: patterns.length })}
      </Text>
      {AREAS.map((area) => (
        <Card key={area}>
          <AreaHeading area={area} />
          <PatternChart
            patterns={patterns.filter(({ id }) => AREA_OF_PATTERN[id] === area)}
            onSelect={open}
          />
        </Card>
      ))}
      <Caveat />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  portrait: { marginTop: space.sm, backgroundColor: colors.card },
  all: { marginTop: space.sm },
}));
