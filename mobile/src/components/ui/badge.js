import { View } from 'react-native';
import { makeStyles, radius } from '../../context/theme.js';
import { Text } from './text.js';

const MOST_SHOWN = 99;

const badgeText = (count) => (count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count));

/** A count of things waiting. Draws nothing for none. */
export function Badge({ count, label, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View
      {...(label && { role: 'img', accessible: true, 'aria-label': label })}
      style={[styles.badge, style]}
    >
      <Text variant="caption" weight="bold" tone="onAccent" maxFontSizeMultiplier={1.3}>
        {badgeText(count)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
