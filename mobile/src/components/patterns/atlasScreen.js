import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AREAS, PATTERNS } from '#core/patterns.js';
import { space } from '../../context/theme.js';
import { usePatternProfile } from '../../store/answers.js';
import { Screen, Text } from '../ui/index.js';
import { AreaHeading } from './areaHeading.js';
import { AtlasTile } from './atlasTile.js';
import { Caveat } from './caveat.js';

export function AtlasScreen({ navigation }) {
  const { t } = useTranslation('questions-ui');
  const archetypeId = usePatternProfile().data?.archetypeId;
  return (
    <Screen scroll title={t('atlas.title')} contentStyle={styles.content}>
      <Text tone="muted">{t('atlas.intro', { total: PATTERNS.length })}</Text>
      {AREAS.map((area) => (
        <View key={area} style={styles.area}>
          <AreaHeading area={area} />
          <View style={styles.tiles}>
            {PATTERNS.filter((pattern) => pattern.area === area).map(({ id }) => (
              <AtlasTile
                key={id}
                patternId={id}
                isOwn={id === archetypeId}
                onPress={() => navigation.navigate('Pattern', { patternId: id })}
              />
            ))}
          </View>
        </View>
      ))}
      <Caveat />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xl },
  area: { gap: space.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
