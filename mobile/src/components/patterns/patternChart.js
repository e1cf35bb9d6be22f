import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { PatternBar } from './patternBar.js';

/** A bar for each of `patterns` (`{ id, score }`), in the order given. */
export function PatternChart({ patterns, onSelect }) {
  return (
    <View style={styles.chart}>
      {patterns.map(({ id, score }) => (
        <PatternBar key={id} patternId={id} score={score} onSelect={onSelect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
});
