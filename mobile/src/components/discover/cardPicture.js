import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { EmblemPortrait } from '../profile/emblemPortrait.js';
import { useArchetypeColors } from '../profile/hooks/useArchetypeColors.js';
import { useFacts } from '../profile/hooks/useFacts.js';
import { MemberName } from '../profile/memberName.js';
import { SampleTag } from '../profile/sampleTag.js';
import { Icon, Photo, Text } from '../ui/index.js';
import { Scrim } from './scrim.js';

/** The upper part of a card: the photo or the emblem, with the name and facts at its foot. */
export function CardPicture({ card, isCompact }) {
  const { soft } = useArchetypeColors(card);
  const facts = useFacts(card);
  const tone = card.photoUrl ? 'onScrim' : 'text';
  return (
    <View style={[styles.picture, { backgroundColor: soft }]}>
      {card.photoUrl ? (
        <Photo url={card.photoUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <EmblemPortrait member={card} style={styles.emblem} />
      )}
      <View style={styles.caption}>
        {card.photoUrl && <Scrim />}
        <MemberName
          member={card}
          variant={isCompact ? 'heading' : 'title'}
          tone={tone}
          numberOfLines={2}
        />
        <View style={styles.facts}>
          {facts.map(({ icon, label }) => (
            <View key={icon} style={styles.fact}>
              <Icon name={icon} size={16} tone={tone} />
              <Text variant="label" tone={tone}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {card.sample && <SampleTag style={styles.sample} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, justifyContent: 'flex-end' },
  emblem: { flex: 1, overflow: 'visible' },
  caption: { paddingHorizontal: space.lg, paddingBottom: space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sample: { top: space.md },
});
