import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { levelOf } from '#core/compatibilityLevels.js';
import { space } from '../../context/theme.js';
import { useOwnMember } from '../../store/index.js';
import { Avatar, Card, Text } from '../ui/index.js';
import { useScore } from './hooks/useScore.js';
import { ScoreRing } from './scoreRing.js';

/** The two members, with their score between them. */
export function PairHeader({ profile }) {
  const { t } = useTranslation('compatibility');
  const me = useOwnMember();
  const { figure, words, label } = useScore(profile);

  const person = (member, name) => (
    <View style={styles.person}>
      <Avatar member={member} size={60} />
      <Text variant="label" center numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {member.archetypeId && (
        <Text variant="caption" tone="accent" center>
          {t(`patterns:${member.archetypeId}.name`)}
        </Text>
      )}
    </View>
  );

  return (
    <Card tinted style={styles.card}>
      <View style={styles.pair}>
        {person(me, t('you'))}
        <View accessible role="img" aria-label={label}>
          <ScoreRing score={profile.compatibility} figure={figure} size={96} />
        </View>
        {person(profile, profile.displayName)}
      </View>
      <View>
        <Text variant="heading" center>
          {words}
        </Text>
        <Text variant="secondary" tone="text" center>
          {t(`levels.${levelOf(profile.compatibility)}.about`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingVertical: space.gutter },
  pair: { flexDirection: 'row', alignItems: 'center' },
  person: { flex: 1, alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: space.xs },
});
