import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { Text } from '../ui/index.js';
import { Arriving } from './arriving.js';
import { EmblemHalo } from './emblemHalo.js';
import { usePatternColors } from './hooks/usePatternColors.js';

/** The top of a scrolling screen, from edge to edge: emblem, name and essence on the area's colour. */
export function PatternHero({ patternId, overline, size = 190, arrives, children }) {
  const { t } = useTranslation('patterns');
  const { strong, soft } = usePatternColors(patternId);
  const Words = arrives ? Arriving : View;
  return (
    <View style={[styles.hero, { backgroundColor: soft }]}>
      <Text variant="label" color={strong} center style={styles.overline}>
        {overline}
      </Text>
      <EmblemHalo patternId={patternId} size={size} arrives={arrives} />
      <Words style={styles.words}>
        <Text variant="title" color={strong} center style={styles.name}>
          {t(`${patternId}.name`)}
        </Text>
        <Text variant="question" center>
          {t(`${patternId}.essence`)}
        </Text>
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: space.sm,
    marginTop: -space.sm,
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.xl,
    paddingBottom: space.xl,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  overline: { textTransform: 'uppercase', letterSpacing: 1.2 },
  words: { gap: space.xs },
  name: { fontSize: 34, lineHeight: 42 },
});
