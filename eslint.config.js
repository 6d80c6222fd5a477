const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'styles'];

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: [...UI_DIRECTORIES, 'hooks', 'stores', 'services', 'database', 'platform'],
  platform: [...UI_DIRECTORIES, 'hooks', 'stores', 'services', 'database'],
  database: [...UI_DIRECTORIES, 'hooks', 'stores', 'services', 'platform/native'],
  services: [...UI_DIRECTORIES, 'hooks', 'stores', 'platform/native'],
  stores: [...UI_DIRECTORIES, 'hooks', 'database', 'platform/native'],
  hooks: ['screens', 'components', 'database', 'platform/native'],
  components: ['screens', 'database', 'platform/native'],
  navigation: ['database', 'platform/native'],
  screens: ['database', 'platform/native'],
  'App.tsx': ['database', 'platform/native'],
};

const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-mmkv-storage',
  'react-native-modal-datetime-picker',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-pdf',
  'react-native-screens',
  'react-native-share',
  'react-native-zip-archive',
];

const HERMES_MESSAGE = 'Node provides this API, but Hermes does not.';
const MISSING_GLOBALS = ['Buffer', 'TextDecoder', 'crypto', 'document', 'process', 'window'];
const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

module.exports = [
  { ignores: ['android/', 'ios/', '**/build/', 'coverage/', 'screenshots/', 'vendor/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.mjs'],
    languageOptions: { sourceType: 'module' },
  },
  {
    files: ['**/*.ts', '**/*.tsx', '**/*.mts'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
    rules: { 'no-empty': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx', 'index.js'],
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.json'] } } },
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: ['./dev', './test', './bench'] },
            ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) => ({
              target: `./src/${directory}`,
              from: forbiddenDirectories.map(name => `./src/${name}`),
            })),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_APIS.map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'formatToParts', message: 'Hermes on iOS lacks it on Intl.NumberFormat.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The preview adapts in dev/; src/ is written for the phone.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    ignores: ['src/platform/native/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Appearance', 'AppState', 'Linking', 'Share'],
              message: 'Use the adapter that src/platform/ declares.',
            },
          ],
          patterns: [
            {
              group: [...NATIVE_LIBRARIES, '**/specs/*'],
              message: 'Only src/platform/native/ imports native modules.',
            },
          ],
        },
      ],
    },
  },
];
