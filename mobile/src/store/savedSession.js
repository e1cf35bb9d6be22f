import { deleteSecret, readSecret, saveSecret } from '../device/secureStore';

const KEY = 'session';

export const readSavedSession = async () => JSON.parse((await readSecret(KEY)) ?? 'null');

export const saveSession = (session) => saveSecret(KEY, JSON.stringify(session));

export const deleteSavedSession = () => deleteSecret(KEY);
