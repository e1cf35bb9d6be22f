import { View } from 'react-native';
import { makeStyles, radius, space, TARGET, useTheme } from '../../context/theme.js';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { Touchable } from './touchable.js';

/** A pill: a choice when it has `onPress`, else a small fact. `area` gives it that area's colours. */
export function Chip({ label, icon, area, selected, onPress, style, ...props }) {
  const styles = useStyles();
  const theme = useTheme();
  const areaColors = theme.area[area];
  const color = areaColors?.strong ?? theme.colors[onPress && !selected ? 'text' : 'accentText'];
  const iconName = icon ?? (selected && 'checkmark');
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[
        styles.chip,
        onPress && styles.choice,
        selected && styles.selected,
        areaColors && { backgroundColor: areaColors.soft },
        style,
      ]}
      {...props}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Container>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.chip,
    backgroundColor: colors.tint,
  },
  choice: {
    minHeight: TARGET,
    minWidth: 56,
    justifyContent: 'center',
    borderRadius: TARGET / 2,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
