import { View } from 'react-native';
import { makeStyles } from '../../context/theme.js';

/** Drawn, since the web's Switch holds an input that would be a second control inside the row. */
export function SwitchMark({ on }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
  thumbOn: { alignSelf: 'flex-end' },
}));
