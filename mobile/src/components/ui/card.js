import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Text } from './text.js';
import { Touchable } from './touchable.js';

export function Card({ title, tinted, roomy, onPress, style, children, ...props }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[styles.card, tinted ? styles.tinted : styles.raised, roomy && styles.roomy, style]}
      {...props}
    >
      {title && (
        <Text variant="question" weight="bold" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.large },
  roomy: { gap: space.gutter },
  raised: { backgroundColor: colors.card, ...shadow },
  tinted: { backgroundColor: colors.tint },
}));
