import { Text as PlainText, StyleSheet } from 'react-native';
import { fonts, useTheme } from '../../context/theme.js';

const HEADING_LEVELS = { title: 1, heading: 2 };

/** `tone` names a colour token; `color` takes one that has no name, such as an area's. */
export function Text({ variant = 'body', tone, color, weight, center, style, ...props }) {
  const { colors } = useTheme();
  const isQuiet = variant === 'secondary' || variant === 'caption';
  const token = tone === 'accent' ? 'accentText' : (tone ?? (isQuiet ? 'muted' : 'text'));
  const level = HEADING_LEVELS[variant];
  return (
    <PlainText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={level ? 1.5 : 2}
      style={[
        styles[variant],
        { color: color ?? colors[token] },
        weight && { fontFamily: fonts[weight] },
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  question: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  center: { textAlign: 'center' },
});
