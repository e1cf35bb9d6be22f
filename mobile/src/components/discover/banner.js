import { useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, space, TARGET } from '../../context/theme.js';
import { Icon, Text, Touchable } from '../ui/index.js';

/** On a shorter screen the card needs the room more than the second line does. */
const TALL_SCREEN = 700;

export function Banner({ icon, title, message, ...props }) {
  const styles = useStyles();
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  return (
    <Touchable style={styles.banner} {...props}>
      <Icon name={icon} size={22} tone="accentText" />
      <View style={styles.words}>
        <Text variant="label" weight="bold" tone="accent">
          {title}
        </Text>
        {isTall && (
          <Text variant="caption" tone="text">
            {message}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="accentText" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  words: { flex: 1 },
}));
