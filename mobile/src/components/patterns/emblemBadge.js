import { StyleSheet, View } from 'react-native';
import { Emblem } from './emblem.js';
import { usePatternColors } from './hooks/usePatternColors.js';

/** An emblem on a disc of its area's colour. */
export function EmblemBadge({ patternId, size }) {
  const { strong, soft } = usePatternColors(patternId);
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: soft };
  return (
    <View style={[styles.badge, disc]}>
      <Emblem patternId={patternId} size={Math.round(size * 0.68)} color={strong} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
