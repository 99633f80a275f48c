import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'store', 'peer', 'domain', 'constants'];
const APP_FILES = [
  'index.js',
  ...[...LAYERS, 'services', 'modules'].map((name) => `${name}/**/*.js`),
];

const createZone = (target, forbiddenDirectories) => ({
  target: `./${target}`,
  from: forbiddenDirectories.map((directory) => `./${directory}`),
});

const importZones = [
  ...LAYERS.map((layer, index) =>
    createZone(layer, [...LAYERS.slice(0, index), 'services', 'modules', 'scripts', 'dev', 'test']),
  ),
  createZone('services', ['app', 'hooks', 'context', 'store', 'scripts', 'dev', 'test']),
  ...['index.js', 'modules', 'functions'].map((target) => createZone(target, ['dev', 'test'])),
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_GLOBALS = ['Buffer', 'crypto', 'FinalizationRegistry', 'Iterator', 'Temporal'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
  ' > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

export default [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // The resolver does not read package export maps, so it checks project files only.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: '__DEV__', message: 'Pass a stand-in from dev/index.js.' },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        { selector: 'ImportExpression', message: 'Inline requires defer a static import.' },
      ],
    },
  },
  {
    files: ['domain/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|firebase|redux)' }] },
      ],
    },
  },
  {
    files: ['*.config.{js,cjs}', '{dev,functions,plugins,scripts,test}/**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
];
