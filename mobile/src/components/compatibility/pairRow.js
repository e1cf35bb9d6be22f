import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../context/theme.js';
import { Emblem } from '../patterns/emblem.js';
import { usePatternColors } from '../patterns/hooks/usePatternColors.js';
import { ProgressBar, Text, Touchable } from '../ui/index.js';

/** One pattern: the viewer's bar grows to the left of it, and the other member's to the right. */
export function PairRow({ row: { id, mine, theirs }, name }) {
  const { t } = useTranslation('compatibility');
  const navigation = useNavigation();
  const { strong, soft } = usePatternColors(id);
  const pattern = t(`patterns:${id}.name`);
  const notShown = t('sideBySide.notShown');
  const bar = { color: strong, trackColor: soft };
  return (
    <Touchable
      aria-label={t('sideBySide.row', { pattern, name, mine, theirs: theirs ?? notShown })}
      onPress={() => navigation.navigate('Pattern', { patternId: id })}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text variant="label" color={strong} style={styles.half}>
          {mine}
        </Text>
        <Emblem patternId={id} size={22} color={strong} />
        <Text variant="label">{pattern}</Text>
        <Text
          variant={theirs === null ? 'caption' : 'label'}
          color={theirs === null ? undefined : strong}
          style={[styles.half, styles.theirs]}
        >
          {theirs ?? notShown}
        </Text>
      </View>
      <View style={styles.line}>
        <ProgressBar {...bar} value={mine} style={[styles.half, styles.mirrored]} />
        <ProgressBar {...(theirs !== null && bar)} value={theirs ?? 0} style={styles.half} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, justifyContent: 'center', gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  half: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
  theirs: { textAlign: 'right' },
});
