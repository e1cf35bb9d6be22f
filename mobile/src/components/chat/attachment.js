import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { IconButton } from '../ui/index.js';

/** Something that will go with the message, and the way to leave it out. */
export function Attachment({ removeLabel, onRemove, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.thing}>{children}</View>
      <IconButton icon="close-circle" tone="muted" label={removeLabel} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm },
  thing: { flexShrink: 1 },
});
