import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../context/theme.js';
import { Score } from '../compatibility/score.js';
import { Chip, Text } from '../ui/index.js';
import { ArchetypeCard } from './archetypeCard.js';
import { EmblemPortrait } from './emblemPortrait.js';
import { useFacts } from './hooks/useFacts.js';
import { MemberName } from './memberName.js';
import { PhotoPager } from './photoPager.js';
import { SampleTag } from './sampleTag.js';
import { TopPatterns } from './topPatterns.js';

/**
 * A profile as others see it: one's own, someone else's, or a `preview` that leads nowhere.
 * `children` go between the archetype and the chart.
 */
export function ProfileView({ profile, preview, onFormingPress, children }) {
  const navigation = useNavigation();
  const facts = useFacts(profile);
  const { archetypeId, bio, displayName, patterns, photoUrls, sample } = profile;
  const openPattern = preview
    ? undefined
    : (patternId) => navigation.navigate('Pattern', { patternId });
  const openArchetype = openPattern && (() => openPattern(archetypeId));

  return (
    <View style={styles.view}>
      <View style={styles.picture}>
        {photoUrls.length > 0 ? (
          <PhotoPager urls={photoUrls} name={displayName} />
        ) : (
          <EmblemPortrait member={profile} style={styles.emblem} />
        )}
        {sample && <SampleTag style={styles.sample} />}
      </View>
      <View style={styles.about}>
        <View style={styles.headline}>
          <MemberName member={profile} style={styles.name} />
          {!preview && <Score member={profile} />}
        </View>
        <View style={styles.facts}>
          {facts.map((fact) => (
            <Chip key={fact.icon} {...fact} />
          ))}
        </View>
        {Boolean(bio) && <Text style={styles.bio}>{bio}</Text>}
      </View>
      <ArchetypeCard profile={profile} onPress={archetypeId ? openArchetype : onFormingPress} />
      {children}
      {patterns.length > 0 && <TopPatterns patterns={patterns} onSelect={openPattern} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: space.lg },
  picture: { overflow: 'hidden', borderRadius: radius.large },
  emblem: { height: 190 },
  sample: { bottom: space.md },
  about: { gap: space.sm },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  bio: { marginTop: space.xs },
});
