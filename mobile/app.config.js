const { version } = require('./package.json');
const { ios: permissionTexts } = require('./assets/locales/en.json');

const VIOLET = '#6c5ce7';
const NIGHT = '#121220';

/** An operator who publishes the app sets an id of their own. */
const appId = process.env.APP_ID ?? 'org.example.personalitydating';

module.exports = {
  name: 'Personality Dating',
  slug: 'personality-dating',
  description: 'Meet through personality.',
  version,
  scheme: ['personalitydating', appId],
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: VIOLET,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: appId,
    usesAppleSignIn: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: appId,
    // Saved chats and answers stay on the phone, out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/adaptiveIcon.png',
      backgroundColor: VIOLET,
    },
    // Libraries ask for these. A coarse position and the system's photo picker need none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: VIOLET },
  // Only the web build sets this, since it would move a phone build's assets too.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    'expo-apple-authentication',
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: VIOLET }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 140,
        backgroundColor: VIOLET,
        dark: { backgroundColor: NIGHT },
      },
    ],
  ],
};
