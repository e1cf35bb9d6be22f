import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { firmnessOf } from '#core/firmness.js';
import { memberProfile } from '#core/schemas/users.js';
import { space } from '../../context/theme.js';
import { Button, Card, ProgressBar, Text } from '../ui/index.js';

const BANDS = memberProfile.shape.firmness.unwrap().options;

export function FirmnessNote({ firmness, ownAnswerCount }) {
  const { t } = useTranslation('compatibility');
  const navigation = useNavigation();
  const isUpToViewer = firmness !== BANDS.at(-1) && firmnessOf(ownAnswerCount) === firmness;
  return (
    <Card title={t('firmness.title')}>
      <View style={styles.steps}>
        {BANDS.map((band, step) => (
          <ProgressBar
            key={band}
            max={1}
            value={Number(step <= BANDS.indexOf(firmness))}
            style={styles.step}
          />
        ))}
      </View>
      <View>
        <Text variant="strong">{t(`firmness.${firmness}.name`)}</Text>
        <Text variant="secondary">{t(`firmness.${firmness}.about`)}</Text>
      </View>
      {isUpToViewer && (
        <Button
          label={t('questions-ui:answerMore')}
          variant="soft"
          compact
          onPress={() => navigation.navigate('Questions')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1 },
});
