import { View } from 'react-native';
import { makeStyles, radius, space, TARGET } from '../../context/theme.js';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { Touchable } from './touchable.js';

export function ToastCard({ icon, text, action, onDone }) {
  const styles = useStyles();
  function act() {
    onDone();
    action.onPress();
  }
  return (
    <View role="alert" style={styles.toast}>
      {icon && <Icon name={icon} tone="page" />}
      <Text variant="label" tone="page" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="label" weight="bold" tone="page" style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    ...shadow,
  },
  text: { flexShrink: 1, paddingVertical: space.md },
  action: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
}));
