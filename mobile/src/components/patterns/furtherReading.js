import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../ui/index.js';

export function FurtherReading() {
  const { t } = useTranslation('questions-ui');
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="list-outline"
        title={t('myAnswers.title')}
        onPress={() => navigation.navigate('MyAnswers')}
      />
      <ListRow
        icon="map-outline"
        title={t('atlas.title')}
        onPress={() => navigation.navigate('Atlas')}
      />
    </Card>
  );
}
