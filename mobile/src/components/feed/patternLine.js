import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AREA_OF_PATTERN } from '#core/patterns.js';
import { space } from '../../context/theme.js';
import { Score } from '../compatibility/score.js';
import { Chip } from '../ui/index.js';

/** A member's archetype, and the viewer's score with them. */
export function PatternLine({ member }) {
  const { t } = useTranslation('patterns');
  const { archetypeId } = member;
  return (
    <View style={styles.line}>
      {archetypeId && (
        <Chip
          area={AREA_OF_PATTERN[archetypeId]}
          label={t(`${archetypeId}.name`)}
          style={styles.chip}
        />
      )}
      <Score member={member} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  chip: { alignSelf: 'center', marginVertical: space.sm, paddingVertical: space.xs },
});
