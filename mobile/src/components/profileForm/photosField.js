import { useTranslation } from 'react-i18next';
import { PROFILE_PHOTOS_MAX } from '#core/limits.js';
import { Labelled, PhotoGrid, Text } from '../ui/index.js';

/** `uploads` comes from `usePhotoUploads`. */
export function PhotosField({ uploads }) {
  const { t } = useTranslation('onboarding');
  const { photos } = uploads;
  const hasSeveral = photos.length > 1;
  return (
    <Labelled
      label={t('fields.photos')}
      note={<Text variant="caption">{`${photos.length}/${PROFILE_PHOTOS_MAX}`}</Text>}
      hint={hasSeveral && t('fields.photosHint')}
      error={uploads.failure}
    >
      <PhotoGrid
        photos={photos}
        max={PROFILE_PHOTOS_MAX}
        firstTag={hasSeveral && t('fields.mainPhoto')}
        onAdd={uploads.add}
        onPress={hasSeveral ? uploads.makeMain : undefined}
        onRetry={uploads.retry}
        onRemove={uploads.remove}
      />
    </Labelled>
  );
}
