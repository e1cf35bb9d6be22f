import { useState } from 'react';
import { TextInput } from 'react-native';
import { cleanText, countCharacters } from '#core/schemas/common.js';
import { fonts, makeStyles, radius, space, useTheme } from '../../context/theme.js';
import { Labelled } from './labelled.js';
import { Text } from './text.js';

/**
 * `maxCharacters` shows a counter, in code points as the server counts. It never cuts text off,
 * so that a paste loses nothing. With `hideLabel`, only a screen reader gets the label.
 */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  invalid = Boolean(error),
  maxCharacters,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const count = maxCharacters && countCharacters(cleanText(props.value));
  const counter = maxCharacters && (
    <Text variant="caption" tone={count > maxCharacters ? 'danger' : 'muted'}>
      {`${count}/${maxCharacters}`}
    </Text>
  );
  return (
    <Labelled
      label={hideLabel ? null : label}
      note={counter}
      hint={hint}
      error={error}
      style={style}
    >
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          focused && styles.focused,
          invalid && styles.invalid,
          inputStyle,
        ]}
        {...props}
      />
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
