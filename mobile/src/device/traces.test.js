import { fakeServer, signedInStore } from '../../tests/fakeServer';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { dismissAllNotificationsAsync } from 'expo-notifications';
import { signOut } from '../store/session';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-file-system', () => {
  const entries = new Set();
  class Entry {
    constructor(name) {
      this.name = name;
      entries.add(this);
    }

    delete() {
      entries.delete(this);
    }
  }
  return {
    File: class extends Entry {},
    Directory: class extends Entry {},
    Paths: { cache: { list: () => [...entries] } },
  };
});

test("signing out erases photos, downloads and notifications, and keeps the app's own files", async () => {
  ['picked.heic', 'my-data.json', 'ExponentAsset-font.ttf'].forEach((name) => new File(name));
  ['ImagePicker', 'ImageManipulator', 'system'].forEach((name) => new Directory(name));
  fakeServer({});
  const store = await signedInStore();

  await store.dispatch(signOut());
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['ExponentAsset-font.ttf', 'system']);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
});
