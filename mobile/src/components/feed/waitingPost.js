import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnMember } from '../../store/index.js';
import { Button, Card, MemberRow, Text } from '../ui/index.js';
import { PhotoMosaic } from './photoMosaic.js';
import { WaitingStatus } from './waitingStatus.js';

/** A post that is still on this device: on its way, or refused. */
export function WaitingPost({ write, style }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { text, audience } = write.payload;
  const reuse = () => navigation.navigate('Compose', { refused: { id: write.id, text, audience } });
  return (
    <Card testID="waiting-post" style={style}>
      <MemberRow
        member={useOwnMember()}
        avatarSize={44}
        subtitle={t(`audience.${audience}`)}
        style={styles.author}
      />
      {Boolean(text) && <Text selectable>{text}</Text>}
      {write.photos.length > 0 && <PhotoMosaic photos={write.photos} />}
      <WaitingStatus write={write}>
        {Boolean(write.error && text) && (
          <Button compact variant="ghost" label={t('waiting.reuse')} onPress={reuse} />
        )}
      </WaitingStatus>
    </Card>
  );
}

const styles = StyleSheet.create({ author: { paddingVertical: 0 } });
