import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { dismissAllNotificationsAsync } from 'expo-notifications';

const PHOTO_FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** Loose files are data downloads and, on iOS, picked photos, apart from the app's own fonts. */
const isPrivate = (entry) =>
  entry instanceof File
    ? !entry.name.startsWith('ExponentAsset')
    : PHOTO_FOLDERS.includes(entry.name);

async function deletePrivateFiles() {
  for (const entry of Paths.cache.list().filter(isPrivate)) entry.delete();
}

/** Erases what libraries keep of a member: photos seen or picked, downloads and notifications. */
export const eraseTraces = () =>
  Promise.allSettled([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    dismissAllNotificationsAsync(),
    deletePrivateFiles(),
  ]);
