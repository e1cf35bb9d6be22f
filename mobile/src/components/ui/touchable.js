import { Pressable, StyleSheet } from 'react-native';
import { pressOnSpace } from './pressOnSpace.js';

/** Whatever can be tapped: a button unless given another `role`, dimmed while pressed. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressOnSpace}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
