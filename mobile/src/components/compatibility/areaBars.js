import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AREAS } from '#core/patterns.js';
import { space, useTheme } from '../../context/theme.js';
import { AREA_ICONS } from '../patterns/areaIcons.js';
import { Icon, ProgressBar, Text } from '../ui/index.js';

export function AreaBars({ breakdown }) {
  const { t } = useTranslation('compatibility');
  const theme = useTheme();
  return (
    <View style={styles.bars}>
      {AREAS.map((area) => {
        const { strong, soft } = theme.area[area];
        const [name, score] = [t(`patterns:areas.${area}`), breakdown[area]];
        return (
          <View
            key={area}
            accessible
            role="img"
            aria-label={t('areas.bar', { area: name, score })}
            style={styles.row}
          >
            <Icon name={AREA_ICONS[area]} size={18} color={strong} />
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
            <ProgressBar value={score} color={strong} trackColor={soft} style={styles.bar} />
            <Text variant="label" color={strong} style={styles.score}>
              {score}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { minWidth: 66 },
  bar: { flex: 1 },
  score: { minWidth: 28, textAlign: 'right' },
});
