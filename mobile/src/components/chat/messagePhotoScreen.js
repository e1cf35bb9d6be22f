import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PHOTO_LONG_EDGE } from '#core/limits.js';
import { useSession } from '../../store/index.js';
import { EmptyState, IconButton, Photo, Screen } from '../ui/index.js';
import { useReportMessage } from './hooks/useReportMessage.js';

/** A message's whole photo. One that is withheld can still be reported from here. */
export function MessagePhotoScreen({ route: { params: message } }) {
  const { t } = useTranslation('chat');
  const { userId: myId } = useSession();
  const report = useReportMessage();
  const { senderId, photoUrl, photoUri } = message;
  return (
    <Screen
      title={t('photo')}
      right={
        senderId !== myId && (
          <IconButton
            icon="flag-outline"
            label={t('reportMessage')}
            onPress={() => report(message)}
          />
        )
      }
    >
      {photoUrl || photoUri ? (
        <Photo
          url={photoUrl}
          uri={photoUri}
          size={PHOTO_LONG_EDGE}
          fit="contain"
          label={t('photo')}
          style={styles.photo}
        />
      ) : (
        <EmptyState icon="eye-off-outline" title={t('photoWithheld')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
