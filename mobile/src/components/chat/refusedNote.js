import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { describeError } from '../../i18n/index.js';
import { discardWrite, retryWrite } from '../../store/index.js';
import { Button, Text } from '../ui/index.js';

/** Why a message was not sent. It stays until the member sends it again or deletes it. */
export function RefusedNote({ message: { id, error } }) {
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();
  return (
    <View style={styles.note}>
      <Text role="alert" variant="caption" tone="danger" style={styles.reason}>
        {t('notSent', { reason: describeError(error) })}
      </Text>
      <View style={styles.buttons}>
        <Button
          compact
          variant="ghost"
          label={t('common:delete')}
          onPress={() => dispatch(discardWrite(id))}
        />
        <Button
          compact
          variant="ghost"
          label={t('common:retry')}
          onPress={() => dispatch(retryWrite(id))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { maxWidth: '100%', alignItems: 'flex-end' },
  reason: { textAlign: 'right' },
  buttons: { flexDirection: 'row' },
});
