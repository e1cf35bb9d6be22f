import { useTranslation } from 'react-i18next';
import { Text } from '../ui/index.js';

export function Caveat() {
  const { t } = useTranslation('questions-ui');
  return (
    <Text variant="caption" center>
      {t('atlas.caveat')}
    </Text>
  );
}
