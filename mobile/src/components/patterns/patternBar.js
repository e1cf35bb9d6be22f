import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../context/theme.js';
import { Icon, ProgressBar, Text, Touchable } from '../ui/index.js';
import { EmblemBadge } from './emblemBadge.js';
import { usePatternColors } from './hooks/usePatternColors.js';

export function PatternBar({ patternId, score, onSelect }) {
  const { t } = useTranslation('questions-ui');
  const { strong, soft } = usePatternColors(patternId);
  const name = t(`patterns:${patternId}.name`);
  const Row = onSelect ? Touchable : View;
  return (
    <Row
      accessible
      aria-label={t('chart.bar', { name, score })}
      {...(onSelect ? { onPress: () => onSelect(patternId) } : { role: 'img' })}
      style={styles.row}
    >
      <EmblemBadge patternId={patternId} size={TARGET} />
      <View style={styles.measure}>
        <View style={styles.words}>
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          <Text variant="strong" color={strong}>
            {score}
          </Text>
        </View>
        <ProgressBar value={score} color={strong} trackColor={soft} />
      </View>
      {onSelect && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 2 },
  measure: { flex: 1, gap: space.xs },
  words: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
