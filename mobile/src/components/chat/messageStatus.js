import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { formatTime } from '../../i18n/index.js';
import { Text } from '../ui/index.js';
import { Ticks } from './ticks.js';

export function MessageStatus({ message: { status, createdAt }, isMine }) {
  const { t } = useTranslation('chat');
  const isStored = status !== 'sending';
  return (
    <View style={styles.line}>
      <Text variant="caption">{isStored ? formatTime(createdAt) : t('status.sending')}</Text>
      {isMine && isStored && <Ticks status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: space.xs,
  },
});
