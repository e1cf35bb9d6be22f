import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { ErrorText } from './errorText.js';
import { Text } from './text.js';

/** A control with its label above and its error or hint below. `note` sits across from the label. */
export function Labelled({ label, note, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label || note) && (
        <View style={styles.top}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {note}
        </View>
      )}
      {children}
      <ErrorText>{error}</ErrorText>
      {Boolean(hint) && !error && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
});
