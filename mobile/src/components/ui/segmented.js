import { View } from 'react-native';
import { makeStyles, radius, space, TARGET } from '../../context/theme.js';
import { Badge } from './badge.js';
import { Text } from './text.js';
import { Touchable } from './touchable.js';

/** One of a few `options` (`{ value, label, badge }`), side by side. */
export function Segmented({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="label" tone={isChosen ? 'accent' : 'muted'} center style={styles.label}>
              {option.label}
            </Text>
            <Badge count={option.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.sunken },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.card },
  label: { flexShrink: 1 },
}));
