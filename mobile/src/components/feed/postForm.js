import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { POST_MAX_LENGTH, POST_PHOTOS_MAX } from '#core/limits.js';
import { AUDIENCES, postInput } from '#core/schemas/posts.js';
import { showError } from '../../context/toasts.js';
import { pickPhotos } from '../../device/photos.js';
import { usePreferences } from '../../store/index.js';
import {
  Button,
  Labelled,
  PhotoGrid,
  Screen,
  Segmented,
  TextField,
  useForm,
  useLeaveGuard,
} from '../ui/index.js';

/** Photos have no keys until they are uploaded, so their ids stand in for the check. */
const draftPost = z.preprocess(
  ({ photos, ...draft }) => ({ ...draft, mediaKeys: photos.map(({ id }) => id) }),
  postInput,
);

/** Edits `{ text, audience, photos }`, and leaves once `onSave` says that it kept them. */
export function PostForm({ start, isEdit, onSave }) {
  const { t } = useTranslation('feed');
  const form = useForm(draftPost, start);
  const leave = useLeaveGuard(form.isDirty);
  const [{ publicPosts }] = usePreferences();
  const [isSaving, setIsSaving] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const { photos, audience } = form.values;
  const audiences = publicPosts || start.audience === 'public' ? AUDIENCES : ['connections'];

  async function addPhotos() {
    setIsPicking(true);
    try {
      form.set('photos', [...photos, ...(await pickPhotos(POST_PHOTOS_MAX - photos.length))]);
    } catch (error) {
      showError(error);
    }
    setIsPicking(false);
  }

  async function save({ text }) {
    setIsSaving(true);
    if (await onSave({ text, audience, photos })) leave();
    else setIsSaving(false);
  }

  return (
    <Screen
      scroll
      title={t(isEdit ? 'compose.editTitle' : 'compose.title')}
      footer={
        <Button
          label={t(isEdit ? 'common:save' : 'compose.share')}
          busy={isSaving || isPicking}
          onPress={form.submit(save)}
        />
      }
    >
      <TextField
        multiline
        autoFocus={!isEdit}
        label={t('compose.text')}
        placeholder={t('compose.placeholder')}
        maxCharacters={POST_MAX_LENGTH}
        inputStyle={styles.text}
        {...form.field('text')}
      />
      <Labelled
        label={t('compose.audience')}
        hint={t(publicPosts ? `compose.${audience}Hint` : 'errors.publicPostsOff')}
      >
        <Segmented
          label={t('compose.audience')}
          options={audiences.map((value) => ({ value, label: t(`audience.${value}`) }))}
          value={audience}
          onChange={(value) => form.set('audience', value)}
        />
      </Labelled>
      <Labelled label={t('compose.photos', { max: POST_PHOTOS_MAX })}>
        <PhotoGrid
          photos={photos}
          max={POST_PHOTOS_MAX}
          onAdd={addPhotos}
          onRemove={(removed) =>
            form.set(
              'photos',
              photos.filter((photo) => photo !== removed),
            )
          }
        />
      </Labelled>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160 } });
