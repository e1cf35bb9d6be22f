import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/index.js';

const MARKS = {
  sending: { name: 'time-outline', tone: 'muted' },
  refused: { name: 'alert-circle', tone: 'danger' },
  sent: { name: 'checkmark', tone: 'muted' },
  delivered: { name: 'checkmark-done', tone: 'muted' },
  read: { name: 'checkmark-done-circle', tone: 'accent' },
};

export function Ticks({ status }) {
  const { t } = useTranslation('chat');
  return (
    <View role="img" accessible aria-label={t(`status.${status}`)}>
      <Icon size={16} {...MARKS[status]} />
    </View>
  );
}
