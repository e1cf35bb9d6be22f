import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILE_PHOTOS_MAX } from '#core/limits.js';
import { showError } from '../../../context/toasts.js';
import { pickPhotos } from '../../../device/photos.js';
import { isTemporary } from '../../../store/failure.js';
import { useUploadPhoto } from '../../../store/index.js';

/** A profile's photos, each uploaded as soon as it is chosen. `stored` is `[{ key, url }]`. */
export function usePhotoUploads(stored) {
  const { t } = useTranslation('onboarding');
  const uploadPhoto = useUploadPhoto();
  const [photos, setPhotos] = useState(() => stored.map((photo) => ({ id: photo.key, ...photo })));

  const others = (all, { id }) => all.filter((other) => other.id !== id);
  const remove = (photo) => setPhotos((all) => others(all, photo));
  const replace = (photo) =>
    setPhotos((all) => all.map((other) => (other.id === photo.id ? photo : other)));

  async function upload(photo) {
    replace({ ...photo, status: 'uploading' });
    try {
      // The server's copy is shown from here on, since a browser cannot draw a HEIC original.
      replace({ id: photo.id, ...(await uploadPhoto(photo)) });
    } catch (error) {
      if (isTemporary(error)) return replace({ ...photo, status: 'failed' });
      remove(photo);
      showError(error);
    }
  }

  async function add() {
    const picked = await pickPhotos(PROFILE_PHOTOS_MAX - photos.length).catch(() => {
      showError({ code: 'photoDamaged' });
      return [];
    });
    setPhotos((all) => [...all, ...picked].slice(0, PROFILE_PHOTOS_MAX));
    picked.forEach(upload);
  }

  const someAre = (status) => photos.some((photo) => photo.status === status);

  return {
    photos,
    uploaded: photos.filter(({ key }) => key).map(({ key, url }) => ({ key, url })),
    isUploading: someAre('uploading'),
    failure: someAre('failed') ? t('fields.photosFailed') : undefined,
    add,
    remove,
    retry: upload,
    makeMain: (photo) => setPhotos((all) => [photo, ...others(all, photo)]),
  };
}
