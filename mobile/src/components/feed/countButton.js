import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, TARGET } from '../../context/theme.js';
import { Text, Touchable } from '../ui/index.js';

/** A picture with its count, under a post. */
export function CountButton({ count, tone = 'muted', style, children, ...props }) {
  const { i18n } = useTranslation();
  return (
    <Touchable style={[styles.button, style]} {...props}>
      {children}
      <Text variant="label" tone={tone} style={styles.count}>
        {count < 1000 ? count : count.toLocaleString(i18n.language)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: space.md,
    borderRadius: radius.round,
  },
  count: { minWidth: 10, fontVariant: ['tabular-nums'] },
});
