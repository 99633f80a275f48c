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

// A global is slow to look up in Jest's sandbox, unless each module receives it as an argument.
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Math',
  'Number',
  'Object',
  'String',
];

// Naming the engine selects the transforms of the phone's bundle, which keeps classes and async.
const createBabelTransform = (caller) => [
  'babel-jest',
  {
    configFile: './test/support/babel.config.cjs',
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', ...caller },
  },
];

const getTestPatterns = (directories) =>
  directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`);

const createNodeProject = (displayName, directories) => ({
  displayName,
  testMatch: getTestPatterns(directories),
  testEnvironment: 'node',
  transform: { '\\.js$': createBabelTransform() },
  sandboxInjectedGlobals: INJECTED_GLOBALS,
});

const createAppProject = (platform, directories) => ({
  displayName: platform,
  testMatch: getTestPatterns(directories),
  preset: `jest-expo/${platform}`,
  transform: { '\\.[jt]sx?$': createBabelTransform({ platform }) },
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  fakeTimers: { enableGlobally: true },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  // With an empty cache, the first screen test also transforms the app and React Native.
  testTimeout: 300_000,
  projects: [
    createNodeProject('node', ['domain', 'store', 'peer', 'scripts', 'dev']),
    createAppProject('ios', ['acceptance', 'app', 'components', 'hooks', 'services']),
    createAppProject('android', ['acceptance']),
    createNodeProject('native', ['native']),
    createNodeProject('emulators', ['rules', 'functions', 'server']),
    createNodeProject('e2e', ['e2e']),
  ],
};
