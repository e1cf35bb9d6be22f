import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { AreaChip } from '../patterns/areaChip.js';
import { useQuestionTexts } from '../questions/hooks/useQuestionTexts.js';
import { Card, Text } from '../ui/index.js';
import { useCatalogue } from './hooks/useCatalogue.js';

/** A question of the bank with what was said to it. `corner` sits opposite the area. */
export function PromptCard({ questionId, corner, children, ...props }) {
  const { area } = useCatalogue()(questionId);
  const { promptOf } = useQuestionTexts();
  return (
    <Card {...props}>
      <View style={styles.top}>
        <AreaChip area={area} />
        {corner}
      </View>
      <Text variant="strong">{promptOf(questionId)}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
