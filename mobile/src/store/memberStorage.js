import AsyncStorage from '@react-native-async-storage/async-storage';

/** One member's corner of the device's storage. Its operations happen in the order asked. */
export function createMemberStorage(userId) {
  const root = `member/${userId}/`;
  let latest = Promise.resolve();

  function inTurn(operation) {
    const result = latest.then(operation);
    latest = result.catch(() => {});
    return result;
  }

  const keysUnder = async (folder) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(root + folder));

  return {
    /** Every `[key, text]` whose key starts with `folder`. */
    readAll: (folder) =>
      inTurn(async () => {
        const pairs = await AsyncStorage.multiGet(await keysUnder(folder));
        return pairs.map(([key, text]) => [key.slice(root.length), text]);
      }),
    save: (key, text) => inTurn(() => AsyncStorage.setItem(root + key, text)),
    remove: (key) => inTurn(() => AsyncStorage.removeItem(root + key)),
    wipe: () => inTurn(async () => AsyncStorage.multiRemove(await keysUnder(''))),
  };
}
