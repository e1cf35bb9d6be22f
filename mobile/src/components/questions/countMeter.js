import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { ProgressBar, Text } from '../ui/index.js';

/** How far the member is towards a number of answers. */
export function CountMeter({ label, count, needed }) {
  return (
    <View style={styles.meter}>
      <Text variant="label" tone="accent" aria-live="polite">
        {label}
      </Text>
      <ProgressBar value={count} max={needed} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.xs },
});
