import { PHOTO_MAX_BYTES } from '#core/limits.js';
import { photo as photoSchema } from '#core/schemas/users.js';
import { MINUTE } from '#core/time.js';
import { photoFormPart } from '../device/photos';
import { failure } from './failure';
import { useWrite } from './outbox/hooks';
import { request } from './request';

const MEGABYTE = 1024 * 1024;

/** Uploads a photo from `pickPhotos`. Resolves with `{ key, url }`; rejects with a failure. */
export const uploadPhoto = (photo) => async (dispatch) => {
  const file = photoFormPart(photo);
  if (file.size > PHOTO_MAX_BYTES)
    throw failure(413, 'photoTooLarge', { max: PHOTO_MAX_BYTES / MEGABYTE });
  const data = new FormData();
  data.append('file', file);
  return dispatch(
    request({
      method: 'POST',
      url: '/media',
      data,
      // React Native needs it said; in a browser axios removes it so that the boundary is added.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 2 * MINUTE,
      schema: photoSchema,
    }),
  );
};

export const useUploadPhoto = () => useWrite(uploadPhoto);
