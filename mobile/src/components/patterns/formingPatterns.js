import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { FormingMeter } from '../questions/formingMeter.js';
import { Button, Card, Text } from '../ui/index.js';
import { EmblemBadge } from './emblemBadge.js';
import { FurtherReading } from './furtherReading.js';

/** One from each area, as a taste of what the member might turn out to be. */
const FORETASTE = ['telescope', 'lighthouse', 'ember', 'sailboat', 'moon'];

export function FormingPatterns({ answerCount }) {
  const { t } = useTranslation('questions-ui');
  const navigation = useNavigation();
  const count = ANSWERS_FOR_ARCHETYPE - answerCount;
  return (
    <>
      <Card>
        <View style={styles.foretaste}>
          {FORETASTE.map((id) => (
            <EmblemBadge key={id} patternId={id} size={48} />
          ))}
        </View>
        <Text variant="question">
          {count > 0 ? t('myPatterns.formingMessage', { count }) : t('flow.offlineMessage')}
        </Text>
        <FormingMeter answerCount={answerCount} />
        <Button label={t('keepAnswering')} onPress={() => navigation.navigate('Questions')} />
      </Card>
      <FurtherReading />
    </>
  );
}

const styles = StyleSheet.create({
  foretaste: { flexDirection: 'row', justifyContent: 'space-between' },
});
