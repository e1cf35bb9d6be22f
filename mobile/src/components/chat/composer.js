import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { messageText } from '#core/schemas/chat.js';
import { radius, space, TARGET } from '../../context/theme.js';
import { showError } from '../../context/toasts.js';
import { pickPhotos } from '../../device/photos';
import { describeIssue } from '../../i18n/index.js';
import { sendMessage } from '../../store/chat.js';
import { useWrite } from '../../store/index.js';
import { GameChip } from '../games/gameChip.js';
import { ErrorText, IconButton, Photo, TextField } from '../ui/index.js';
import { Attachment } from './attachment.js';
import { useAnnounceTyping } from './hooks/typing.js';
import { useDraft } from './hooks/useDraft.js';
import { inputTraits } from './utils/inputTraits';

export function Composer({ conversation: { id: conversationId, member } }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const queue = useWrite(sendMessage);
  const announceTyping = useAnnounceTyping(conversationId);
  const [draft, changeDraft] = useDraft(conversationId);
  const [photo, setPhoto] = useState(null);

  const { data: text, error } = messageText.safeParse(draft.text);
  const canSend = !error && Boolean(text || photo || draft.gameId);

  async function send() {
    if (!canSend) return;
    changeDraft({ text: '', gameId: undefined });
    setPhoto(null);
    const isSaved = await queue(
      { conversationId, text, gameId: draft.gameId },
      photo ? [photo] : [],
    );
    if (isSaved) return;
    changeDraft(draft);
    setPhoto(photo);
  }

  const addPhoto = () => pickPhotos(1).then(([picked]) => picked && setPhoto(picked), showError);

  const { inputStyle, ...traits } = inputTraits(send);

  return (
    <>
      {draft.gameId && (
        <Attachment
          removeLabel={t('composer.removeGame')}
          onRemove={() => changeDraft({ gameId: undefined })}
        >
          <GameChip gameId={draft.gameId} />
        </Attachment>
      )}
      {photo && (
        <Attachment removeLabel={t('composer.removePhoto')} onRemove={() => setPhoto(null)}>
          <Photo uri={photo.uri} label={t('photo')} style={styles.photo} />
        </Attachment>
      )}
      {error && <ErrorText>{describeIssue(error.issues[0])}</ErrorText>}
      <View style={styles.row}>
        <IconButton
          icon="dice-outline"
          tone="accentText"
          label={t('startGame')}
          onPress={() => navigation.navigate('NewGame', { partnerId: member.id })}
        />
        <IconButton
          icon="image-outline"
          tone="accentText"
          label={t('common:photos.add')}
          onPress={addPhoto}
        />
        <TextField
          multiline
          hideLabel
          label={t('composer.message')}
          placeholder={t('composer.message')}
          value={draft.text}
          invalid={Boolean(error)}
          onChangeText={(typed) => {
            changeDraft({ text: typed });
            if (typed) announceTyping();
          }}
          style={styles.field}
          inputStyle={[styles.input, inputStyle]}
          {...traits}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('common:send')}
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1, marginLeft: space.xs, marginRight: space.sm },
  input: { minHeight: TARGET, maxHeight: 132, paddingVertical: 11, borderRadius: radius.chip },
  photo: { width: 72, height: 72, borderRadius: radius.card },
});
