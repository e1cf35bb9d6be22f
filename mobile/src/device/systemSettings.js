import { Linking } from 'react-native';

/** Opens the place where a refused permission can be given after all. */
export const openSystemSettings = () => Linking.openSettings();
