import { StyleSheet, View } from 'react-native';
import { AREA_OF_PATTERN } from '#core/patterns.js';
import { useTheme } from '../../context/theme.js';
import { Emblem } from '../patterns/emblem.js';
import { Icon } from './icon.js';
import { Photo } from './photo.js';
import { Text } from './text.js';

/** A member's photo, else their emblem on its area's colour, else their initial. */
export function Avatar({ member, size = 48, style }) {
  const { colors, area } = useTheme();
  const { photoUrl, archetypeId, displayName } = member ?? {};
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (photoUrl) return <Photo url={photoUrl} size={size} style={[circle, style]} />;

  const backgroundColor = archetypeId ? area[AREA_OF_PATTERN[archetypeId]].soft : colors.tint;
  const [initial] = displayName ?? '';
  return (
    <View aria-hidden style={[styles.center, circle, { backgroundColor }, style]}>
      {archetypeId ? (
        <Emblem patternId={archetypeId} size={size * 0.66} />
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
