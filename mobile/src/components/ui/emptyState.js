import { View } from 'react-native';
import { makeStyles, space } from '../../context/theme.js';
import { Button } from './button.js';
import { Icon } from './icon.js';
import { Text } from './text.js';

/** Why there is nothing here, and the way onward. `action` holds a `Button`'s props. */
export function EmptyState({ icon, picture, title, message, action, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.state, style]}>
      {picture}
      {icon && (
        <View style={styles.halo}>
          <Icon name={icon} size={36} tone="accentText" />
        </View>
      )}
      {Boolean(title) && (
        <Text variant="heading" center>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text tone="muted" center>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  halo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: 40,
    backgroundColor: colors.tint,
  },
  action: { minWidth: 180, marginTop: space.md },
}));
