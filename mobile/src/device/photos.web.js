import { del, get, set } from 'idb-keyval';
import { choosePhotos } from './choosePhotos';
import { PHOTO_QUALITY, uploadSize } from './photoSize';
import { randomId } from './randomId';

const RESIZABLE_TYPES = ['image/jpeg', 'image/png'];

const blobs = new Map();

function hold(photo, blob) {
  blobs.set(photo.id, blob);
  return { ...photo, uri: URL.createObjectURL(blob) };
}

/** What the browser cannot decode (HEIC, a damaged file) goes as it is, for the server to judge. */
async function shrink(file) {
  if (!RESIZABLE_TYPES.includes(file.type)) return file;
  const image = await createImageBitmap(file).catch(() => null);
  if (!image) return file;
  const { width, height } = uploadSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return canvas.convertToBlob({ type: file.type, quality: PHOTO_QUALITY });
}

export async function pickPhotos(limit) {
  const photos = [];
  for (const { file } of await choosePhotos(limit)) {
    photos.push(hold({ id: randomId() }, await shrink(file)));
  }
  return photos;
}

export const photoFormPart = ({ id }) => blobs.get(id);

export const keepPhoto = ({ id }) => set(id, blobs.get(id));

// A copy that the browser has cleared becomes an empty file, which the server refuses with a cause.
export const reopenPhoto = async (photo) => hold(photo, (await get(photo.id)) ?? new Blob());

export const dropPhoto = ({ id }) => del(id);
