import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../context/theme.js';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { Touchable } from './touchable.js';

/**
 * A row with no side padding of its own. `right` lies outside the tappable part, so it may hold
 * buttons; `trailing` lies inside it, and is a chevron unless either is given.
 */
export function ListRow({
  icon,
  left,
  title,
  subtitle,
  subtitleLines,
  strong,
  destructive,
  right,
  onPress,
  trailing = onPress && !right && <Icon name="chevron-forward" size={18} tone="muted" />,
  style,
  ...props
}) {
  const Main = onPress ? Touchable : View;
  return (
    <View style={[styles.row, style]}>
      <Main {...(onPress && { onPress })} style={styles.main} {...props}>
        {icon ? <Icon name={icon} tone={destructive ? 'danger' : 'accent'} /> : left}
        <View style={styles.words}>
          <Text
            variant={strong ? 'strong' : 'body'}
            tone={destructive ? 'danger' : 'text'}
            numberOfLines={strong ? 1 : undefined}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="secondary" numberOfLines={subtitleLines}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {trailing}
      </Main>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flex: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
