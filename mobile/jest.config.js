/** Packages published as ES modules or untranspiled source, which Babel must transform. */
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.js'],
  moduleNameMapper: { '^#core/(.*)$': '<rootDir>/../core/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/nativeMocks.js'],
});

// React Native loads its parts on first use, so with a cold cache a first test also compiles them.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
