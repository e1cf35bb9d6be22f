import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REACTION_KINDS } from '#core/schemas/posts.js';
import { radius, space, useTheme } from '../../../context/theme.js';
import { Text } from '../../ui/index.js';
import { ReactionGlyph } from '../reactions/reactionGlyph.js';

/** How many flowers and hearts there are in all. */
export function Tally({ reactions }) {
  const { t } = useTranslation('feed');
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {REACTION_KINDS.map((kind) => (
        <View key={kind} style={[styles.tile, { backgroundColor: colors[`${kind}Soft`] }]}>
          <ReactionGlyph kind={kind} size={36} />
          <Text variant="strong" tone={kind} center>
            {t(`${kind}.count`, { count: reactions[kind] })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.large,
  },
});
