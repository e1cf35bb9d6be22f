import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { Button } from '../ui/index.js';

/** A footer's two buttons, given as props for `Button`. They stack when their words need the room. */
export function ButtonPair({ second, main }) {
  return (
    <View style={styles.pair}>
      {second && <Button variant="secondary" style={styles.second} {...second} />}
      <Button style={styles.main} {...main} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  second: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 2, maxWidth: '100%' },
});
