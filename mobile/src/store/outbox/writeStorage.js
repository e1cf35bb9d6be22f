import { dropPhoto, keepPhoto, reopenPhoto } from '../../device/photos';
import { parseJson } from '../parseJson';

const FOLDER = 'outbox/';

const withLastingPhotos = async (write) => ({
  ...write,
  photos: await Promise.all(write.photos.map(reopenPhoto)),
});

/** Each write has its own key, so that saving one can never damage another. */
export function createWriteStorage(storage) {
  const update = (write) => storage.save(FOLDER + write.id, JSON.stringify(write));

  return {
    update,

    async readAll() {
      const stored = await storage.readAll(FOLDER);
      const writes = stored.map(([, text]) => parseJson(text)).filter(Boolean);
      return Promise.all(writes.sort((a, b) => a.order - b.order).map(withLastingPhotos));
    },

    async add(write) {
      for (const photo of write.photos) await keepPhoto(photo);
      await update(write);
    },

    async remove(write) {
      await storage.remove(FOLDER + write.id);
      await Promise.all(write.photos.map(dropPhoto));
    },
  };
}
