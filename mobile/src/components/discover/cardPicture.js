import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { makeStyles, space, useTheme } from '../../context/theme.js';
import { EmblemPortrait } from '../profile/emblemPortrait.js';
import { useArchetypeColors } from '../profile/hooks/useArchetypeColors.js';
import { useFacts } from '../profile/hooks/useFacts.js';
import { MemberName } from '../profile/memberName.js';
import { SampleTag } from '../profile/sampleTag.js';
import { Icon, Photo, Text } from '../ui/index.js';

const FADE_HEIGHT = 56;

/** The upper part of a card: the photo or the emblem, with the name and facts at its foot. */
export function CardPicture({ card }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { soft } = useArchetypeColors(card);
  const facts = useFacts(card);
  const fadeId = useId();
  const tone = card.photoUrl ? 'onScrim' : 'text';
  return (
    <View style={[styles.picture, { backgroundColor: soft }]}>
      {card.photoUrl ? (
        <>
          <Photo url={card.photoUrl} style={StyleSheet.absoluteFill} />
          <View style={styles.fade}>
            <Svg width="100%" height="100%" aria-hidden>
              <Defs>
                <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0" stopColor={colors.scrim} stopOpacity={0} />
                  <Stop offset="1" stopColor={colors.scrim} />
                </LinearGradient>
              </Defs>
              <Rect width="100%" height="100%" fill={`url(#${fadeId})`} />
            </Svg>
          </View>
        </>
      ) : (
        <EmblemPortrait member={card} style={styles.emblem} />
      )}
      <View style={[styles.caption, card.photoUrl && styles.overPhoto]}>
        <MemberName member={card} tone={tone} numberOfLines={2} />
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

const useStyles = makeStyles(({ colors }) => ({
  picture: { flex: 1, justifyContent: 'flex-end' },
  emblem: { flex: 1, overflow: 'visible' },
  fade: { height: FADE_HEIGHT },
  caption: { paddingHorizontal: space.lg, paddingBottom: space.md },
  overPhoto: { backgroundColor: colors.scrim },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sample: { top: space.md },
}));
