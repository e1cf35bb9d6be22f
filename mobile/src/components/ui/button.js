import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, space, TARGET, useTheme } from '../../context/theme.js';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { Touchable } from './touchable.js';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accentText',
  soft: 'accentText',
  ghost: 'accentText',
  danger: 'onAccent',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  compact,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = useTheme().colors[LABEL_COLORS[variant]];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />}
      <Text variant={compact ? 'label' : 'strong'} color={color} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: TARGET, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1.5, borderColor: colors.accent },
  soft: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.danger },
}));
