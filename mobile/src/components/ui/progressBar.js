import { View } from 'react-native';
import { makeStyles, radius } from '../../context/theme.js';

/** Without a `label` it is decoration, for a figure that is written beside it. */
export function ProgressBar({ value, max = 100, label, color, trackColor, height = 8, style }) {
  const styles = useStyles();
  const described = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': max,
        'aria-valuenow': value,
      }
    : { 'aria-hidden': true };
  return (
    <View
      {...described}
      style={[styles.track, { height }, trackColor && { backgroundColor: trackColor }, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${Math.min(100, (100 * value) / max)}%` },
          color && { backgroundColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
}));
