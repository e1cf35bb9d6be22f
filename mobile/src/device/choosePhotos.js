import { launchImageLibraryAsync } from 'expo-image-picker';

export async function choosePhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  // The browser's picker ignores the limit.
  return (assets ?? []).slice(0, limit);
}
