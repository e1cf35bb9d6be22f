import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme.js';
import { EmblemBadge } from '../patterns/emblemBadge.js';
import { Icon } from './icon.js';
import { Photo } from './photo.js';
import { Text } from './text.js';

/** A member's photo, else their emblem on its area's colour, else their initial. */
export function Avatar({ member, size = 48, style }) {
  const { colors } = useTheme();
  const { photoUrl, archetypeId, displayName } = member ?? {};
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (photoUrl) return <Photo url={photoUrl} size={size} style={[circle, style]} />;

  const [initial] = displayName ?? '';
  return (
    <View aria-hidden style={[styles.center, circle, { backgroundColor: colors.tint }, style]}>
      {archetypeId ? (
        <EmblemBadge patternId={archetypeId} size={size} />
      ) : initial ? (
        <Text
          tone="accent"
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.5} tone="accentText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
