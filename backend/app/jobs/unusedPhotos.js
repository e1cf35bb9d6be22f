import { DAY, HOUR } from '#core/time.js';
import { deleteMedia, disownUnusedMedia, findAbandonedMediaKeys } from '../models/media.js';
import { deletePhoto } from '../models/photoFiles.js';

/** An upload can wait this long for the profile, post or message that it was made for. */
const KEPT_UNUSED_FOR = 7 * DAY;

export default async function deleteUnusedPhotos({ db, config, now }) {
  await disownUnusedMedia(db, now - KEPT_UNUSED_FOR);
  // A younger photo without an owner may be one that is still being stored.
  for (const key of await findAbandonedMediaKeys(db, now - HOUR)) {
    await deletePhoto(config.photoDir, key);
    await deleteMedia(db, key);
  }
}
