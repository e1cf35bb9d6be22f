import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ANSWERS_FOR_ARCHETYPE as NEEDED } from '#core/limits.js';
import { space } from '../../context/theme.js';
import { Emblem } from '../patterns/emblem.js';
import { Card, Icon, ProgressBar, Text } from '../ui/index.js';
import { useArchetypeColors } from './hooks/useArchetypeColors.js';

/** A member's archetype, or how far their pattern has formed. */
export function ArchetypeCard({ profile, onPress }) {
  const { t } = useTranslation('profile');
  const { strong, soft } = useArchetypeColors(profile);
  const { archetypeId, formingCount } = profile;
  return (
    <Card tinted onPress={onPress} style={[styles.card, { backgroundColor: soft }]}>
      {archetypeId && <Emblem patternId={archetypeId} size={64} color={strong} />}
      {archetypeId ? (
        <View style={styles.words}>
          <Text variant="caption" weight="semibold" color={strong}>
            {t('archetype')}
          </Text>
          <Text variant="heading" color={strong}>
            {t(`patterns:${archetypeId}.name`)}
          </Text>
          <Text variant="secondary" tone="text">
            {t(`patterns:${archetypeId}.essence`)}
          </Text>
        </View>
      ) : (
        <View style={[styles.words, styles.forming]}>
          <Text variant="question" weight="bold" color={strong}>
            {t('questions-ui:forming', { count: formingCount, needed: NEEDED })}
          </Text>
          <ProgressBar value={formingCount} max={NEEDED} />
          <Text variant="secondary" tone="text">
            {t('formingAbout', { needed: NEEDED })}
          </Text>
        </View>
      )}
      {onPress && <Icon name="chevron-forward" size={18} color={strong} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  forming: { gap: space.sm },
});
