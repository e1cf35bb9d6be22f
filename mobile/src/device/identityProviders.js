import { Platform } from 'react-native';

export const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

export const AUTHORIZE_URLS = {
  apple: 'https://appleid.apple.com/auth/authorize',
  google: 'https://accounts.google.com/o/oauth2/v2/auth',
};

/** The client id for this platform from the server's `/about`, if the provider is set up for it. */
export const clientIdFor = (about, provider) => about.signIn[provider][Platform.OS];
