import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/index.js';

const ICONS = { messages: 'chatbubbles-outline', connections: 'people-outline' };

export function NobodyYet({ section }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ICONS[section]}
      title={t(`empty.${section}.title`)}
      message={t(`empty.${section}.message`)}
      action={{ label: t('empty.discover'), onPress: () => navigation.navigate('Discover') }}
    />
  );
}
