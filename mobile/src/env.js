import Constants from 'expo-constants';

const SERVER_PORT = 4000;

// In development the server runs on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const API_URL = (
  process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:${SERVER_PORT}`
).replace(/\/+$/, '');
