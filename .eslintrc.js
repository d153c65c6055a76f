// Imports run one way: each layer may use only the layers after it.
const LAYERS = ['navigators', 'screens', 'components', 'contexts', 'redux'];

const PLATFORM_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-documents/*',
    '@sayem314/*',
    'idb-keyval',
    'react-native-blob-util',
    'react-native-share',
    'react-native-sound',
  ],
  message: 'Use the adapter in src/contexts/platform.',
};

const USER_INTERFACE = {
  group: ['react', 'react-redux', 'react-native', 'react-i18next', 'i18next'],
  message: 'The model runs without a user interface; it is handed its adapters.',
};

const layersAbove = layer => ({
  group: LAYERS.slice(0, LAYERS.indexOf(layer)).map(above => `**/${above}/**`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
});

const forbidImports = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: patterns.filter(({ group }) => group.length) }],
  },
});

const NOT_IN_HERMES = 'Hermes, which runs the app on phones, lacks this.';
const NO_NETWORK = 'The app makes no network call.';

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['dist/', 'build/', 'coverage/', 'test-results/', '!.*.js'],
  rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  overrides: [
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.web.js', 'web/**', 'tests/browser/**', 'bench/**', 'scripts/**'],
      env: { browser: true },
    },
    { files: ['tests/**'], env: { jest: true, node: true } },
    {
      files: ['src/**', 'App.js', 'index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
            name,
            message: NOT_IN_HERMES,
          })),
          ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({ name, message: NO_NETWORK })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { property: 'groupBy' },
            { property: 'formatToParts' },
            ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
              property => ({ object: 'Intl', property }),
            ),
          ].map(member => ({ ...member, message: NOT_IN_HERMES })),
        ],
      },
    },
    ...LAYERS.map(layer =>
      forbidImports([`src/${layer}/**`], layersAbove(layer), PLATFORM_LIBRARIES),
    ),
    forbidImports(['src/contexts/platform/**'], layersAbove('contexts')),
    forbidImports(['src/redux/**'], layersAbove('redux'), PLATFORM_LIBRARIES, USER_INTERFACE),
    forbidImports(['src/redux/photography/**'], PLATFORM_LIBRARIES, USER_INTERFACE, {
      group: [...LAYERS, 'exposures', 'films', 'gear', 'persistence', 'plan', 'settings', 'timer']
        .map(folder => `../**/${folder}/**`)
        .concat('@reduxjs/*'),
      message: 'photography imports nothing else of the app.',
    }),
  ],
};
