const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

// The plugin turns import() into require(), since Jest runs the sources as CommonJS.
const BABEL_OPTIONS = { presets: ['expo/internal/babel-preset'], plugins: ['dynamic-import-node'] };

const getTestPatterns = (directories) =>
  directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`);

const createNodeProject = (displayName, directories) => ({
  displayName,
  testMatch: getTestPatterns(directories),
  testEnvironment: 'node',
  transform: { '\\.js$': ['babel-jest', BABEL_OPTIONS] },
});

const createAppProject = (platform, directories) => ({
  displayName: platform,
  testMatch: getTestPatterns(directories),
  preset: `jest-expo/${platform}`,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        ...BABEL_OPTIONS,
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  fakeTimers: { enableGlobally: true },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', ['domain', 'store', 'peer', 'scripts', 'dev']),
    createAppProject('ios', ['acceptance', 'app', 'components', 'hooks', 'services']),
    createAppProject('android', ['acceptance']),
    createNodeProject('native', ['native']),
    createNodeProject('emulators', ['rules', 'functions', 'server']),
    createNodeProject('e2e', ['e2e']),
  ],
};
