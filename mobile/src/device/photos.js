import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { choosePhotos } from './choosePhotos';
import { PHOTO_QUALITY, uploadSize } from './photoSize';
import { randomId } from './randomId';

const keptFolder = () => new Directory(Paths.document, 'waiting-photos');
const keptFile = ({ id }) => new File(keptFolder(), `${id}.jpg`);

async function shrink(asset) {
  // The picker's width and height can predate the photo's rotation; the decoded image's cannot.
  const upright = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const image = await ImageManipulator.manipulate(upright)
    .resize(uploadSize(upright))
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  upright.release();
  image.release();
  return { id: randomId(), uri };
}

/** Lets the member choose up to `limit` photos. Gives `[{ id, uri }]`, ready to upload. */
export async function pickPhotos(limit) {
  const photos = [];
  // One at a time, since a decoded 48-megapixel photo takes 200 MB.
  for (const asset of await choosePhotos(limit)) photos.push(await shrink(asset));
  return photos;
}

export const photoFormPart = ({ id, uri }) => ({ uri, name: `${id}.jpg`, type: 'image/jpeg' });

/** Copies a photo to storage that the system does not clear. */
export async function keepPhoto(photo) {
  keptFolder().create({ idempotent: true });
  await new File(photo.uri).copy(keptFile(photo));
}

/** A kept photo with today's address: iOS moves the app's folder at each update. */
export const reopenPhoto = async (photo) => ({ ...photo, uri: keptFile(photo).uri });

export async function dropPhoto(photo) {
  const file = keptFile(photo);
  if (file.exists) file.delete();
}
