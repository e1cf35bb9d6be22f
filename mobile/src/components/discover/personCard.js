import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { useWhy } from '../compatibility/hooks/useWhy.js';
import { Score } from '../compatibility/score.js';
import { EmblemBadge } from '../patterns/emblemBadge.js';
import { useArchetypeColors } from '../profile/hooks/useArchetypeColors.js';
import { Icon, Text } from '../ui/index.js';
import { CardPicture } from './cardPicture.js';

/** On a narrower screen the longest archetype's name needs smaller type. */
const ROOMY_WIDTH = 375;

/** A member as Discover shows them. The score opens the comparison, and the rest their profile. */
export function PersonCard({ card, isActive, isCompact }) {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const navigation = useNavigation();
  const { strong, soft } = useArchetypeColors(card);
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const why = useWhy(card.topPatternIds);
  const { id: userId, displayName: name, archetypeId, bio } = card;
  const whenInactive = !isActive && { tabIndex: -1, onPress: undefined };

  const openProfile = () => navigation.navigate('Profile', { userId });

  // The outer Pressable only widens the target: a screen reader reads the parts, and finds the
  // inner button and the score.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openProfile}
      {...whenInactive}
      style={styles.card}
    >
      <View style={styles.picture}>
        <Pressable
          role="button"
          aria-label={t('openProfile', { name })}
          onPress={openProfile}
          {...whenInactive}
          style={styles.opener}
        />
        <CardPicture card={card} isCompact={isCompact} />
      </View>
      <View style={[styles.panel, isCompact && styles.compact]}>
        <View style={[styles.pattern, isNarrow && styles.narrow]}>
          {archetypeId && <EmblemBadge patternId={archetypeId} size={isCompact ? 44 : 60} />}
          <View style={styles.words}>
            <Text
              variant={isNarrow ? 'strong' : 'heading'}
              weight="bold"
              role="heading"
              aria-level={3}
              color={strong}
              numberOfLines={archetypeId ? 1 : 2}
              adjustsFontSizeToFit
            >
              {t(archetypeId ? `patterns:${archetypeId}.name` : 'profile:forming')}
            </Text>
            {archetypeId && !isCompact && (
              <Text variant="secondary" numberOfLines={3}>
                {t(`patterns:${archetypeId}.essence`)}
              </Text>
            )}
          </View>
          <Score
            member={card}
            ring={isCompact ? 44 : 64}
            style={(isNarrow || card.compatibility === null) && styles.slimScore}
            {...whenInactive}
          />
        </View>
        {why && (
          <View style={[styles.why, { backgroundColor: soft }]}>
            <Icon name="sparkles" size={16} color={strong} />
            <Text
              variant={isCompact ? 'caption' : 'label'}
              weight="semibold"
              color={strong}
              numberOfLines={2}
              style={styles.words}
            >
              {why}
            </Text>
          </View>
        )}
        {Boolean(bio) && !isCompact && (
          <Text variant="secondary" tone="text" numberOfLines={2}>
            {bio}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flex: 1, overflow: 'hidden', borderRadius: radius.large },
  picture: { flex: 1 },
  opener: { position: 'absolute', zIndex: 1, width: '100%', height: '50%' },
  panel: { gap: space.md, padding: space.lg, backgroundColor: colors.card },
  compact: { gap: space.sm, padding: space.md },
  pattern: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  narrow: { gap: space.sm },
  slimScore: { maxWidth: 76 },
  words: { flex: 1 },
  why: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
}));
