import { makeStyles, radius, TARGET } from '../../context/theme.js';
import { Icon } from './icon.js';
import { Touchable } from './touchable.js';

const ICON_TONES = { plain: 'text', soft: 'accentText', primary: 'onAccent', raised: 'text' };

/** A round button. `label` is what a screen reader says for it. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = TARGET,
  tone,
  color,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...props}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        tone={tone ?? ICON_TONES[variant]}
        color={color}
      />
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  soft: { backgroundColor: colors.tint },
  primary: { backgroundColor: colors.accent },
  raised: { backgroundColor: colors.card, ...shadow },
}));
