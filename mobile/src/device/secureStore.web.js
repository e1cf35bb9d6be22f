// A browser has no keychain; the origin's own storage is the nearest thing.
export const readSecret = async (key) => window.localStorage.getItem(key);

export const saveSecret = async (key, value) => window.localStorage.setItem(key, value);

export const deleteSecret = async (key) => window.localStorage.removeItem(key);
