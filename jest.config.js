// The phone's time zone in every test.
process.env.TZ = 'Europe/Prague';

const PACKAGES_TO_TRANSFORM = [
  '@?react-native[^/]*',
  '@badrap',
  '@dr.pogodin',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lodash-es',
  'react-redux',
  'standard-navigation',
  'yaml',
];

// Reading a global is slow in Jest's sandbox, and rendering reads these constantly.
const FREQUENT_GLOBALS = [
  '__DEV__',
  'Array',
  'Boolean',
  'Error',
  'Map',
  'Math',
  'Object',
  'Reflect',
  'Set',
  'String',
  'Symbol',
];

const buildProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  globals: {__DEV__: true},
  sandboxInjectedGlobals: FREQUENT_GLOBALS,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  // A test file's first render transforms React Native when the cache is cold.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1.5GB',
};
