const reactNative = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');

/** A server area may import only the areas in the rows below its own. */
const SERVER_LAYERS = [
  ['home', 'account', 'moderation'],
  ['packs'],
  ['sessions'],
  ['chat', 'gyms', 'matching'],
  ['notifications', 'members', 'auth'],
  ['access'],
];

const NATIVE_ONLY = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/*',
  '@sentry/react-native',
  'expo-background-task',
  'expo-clipboard',
  'expo-crypto',
  'expo-file-system',
  'expo-sharing',
  'expo-task-manager',
  'react-native-add-calendar-event',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
];

const area = name => `./server/src/${name}`;

const layerZones = SERVER_LAYERS.flatMap((layer, depth) =>
  layer.map(name => ({
    target: area(name),
    from: SERVER_LAYERS.slice(0, depth + 1)
      .flat()
      .filter(other => other !== name)
      .map(area),
    message: 'Server areas import only downwards.',
  })),
);

const app = ['./src', './App.tsx', './index.js'];

const zones = [
  { target: './domain', from: [...app, './server'], message: 'domain imports nothing of ours.' },
  { target: app, from: './server', message: 'The app and the server share only domain.' },
  { target: './server', from: app, message: 'The app and the server share only domain.' },
  {
    target: [...app, './domain', './server'],
    from: ['./dev', './test', './bench'],
    message: 'Nothing shipped imports dev, test or bench.',
  },
  {
    target: ['./App.tsx', './src/!(native)/**'],
    from: './src/native',
    message: 'Only entry points import src/native.',
  },
  ...layerZones,
];

module.exports = [
  { ignores: ['android', 'ios', 'coverage', 'test-results', '**/dist', '**/.cache', '**/.expo'] },
  ...reactNative,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: ['error', 'multi-line'],
      'no-void': ['error', { allowAsStatement: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    ignores: ['**/__tests__/**'],
    rules: { 'import-x/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import icons one by one: the barrel adds megabytes to the bundle.',
            },
            { name: 'date-fns', message: 'Import functions one by one, as date-fns/addDays.' },
          ],
          patterns: [{ group: NATIVE_ONLY, message: 'Native libraries belong in src/native.' }],
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/theme/**', '**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in the theme.',
        },
      ],
    },
  },
];
