import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';

/** What went wrong, beside where it did. Draws nothing without a message. */
export function ErrorText({ children }) {
  if (!children) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text role="alert" aria-live="polite" variant="secondary" tone="danger" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
