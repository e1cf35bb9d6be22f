import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Emblem } from '../patterns/emblem.js';
import { Icon } from '../ui/index.js';
import { useArchetypeColors } from './hooks/useArchetypeColors.js';

const HALOS = [1.5, 2.2, 3];
const LARGEST_EMBLEM = 150;

/** Stands where a photo would: the member's emblem in rings of their area's colour. */
export function EmblemPortrait({ member, style }) {
  const { strong, soft } = useArchetypeColors(member);
  const [height, setHeight] = useState(0);
  const size = Math.min(LARGEST_EMBLEM, height * 0.5);
  const disc = (width) => ({ width, height: width, borderRadius: width, backgroundColor: strong });
  return (
    <View
      aria-hidden
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.ground, { backgroundColor: soft }, style]}
    >
      {HALOS.map((scale) => (
        <View key={scale} style={[styles.halo, disc(size * scale)]} />
      ))}
      {size > 0 && (
        <View>
          {member.archetypeId ? (
            <Emblem patternId={member.archetypeId} size={size} color={strong} />
          ) : (
            <Icon name="sparkles-outline" size={size * 0.7} color={strong} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', opacity: 0.05 },
});
