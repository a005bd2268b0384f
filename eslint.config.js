const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// Each layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'domain'];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-calendar',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-localization',
  'expo-location',
  'expo-maps',
  'expo-network',
  'expo-notifications',
  'expo-sharing',
  'expo-task-manager',
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app makes no network calls.';

const networkImports = [{ name: 'expo/fetch', message: NETWORK_MESSAGE }];
const barrelImports = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module; the barrel adds the whole library to the bundle.',
}));
const deviceImports = {
  group: DEVICE_PACKAGES,
  allowTypeImports: true,
  message: 'Only src/adapters may import device packages.',
};
const frameworkImports = {
  group: ['react', 'react-*', '@reduxjs/*', 'redux*', 'expo', 'expo-*'],
  message: 'src/domain holds pure rules and imports no React, Redux or Expo.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [...networkImports, ...barrelImports], patterns },
    ],
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'bench/build', 'ios', 'android', 'test-results'] },
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(deviceImports),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
            { target: './src/!(adapters)/**', from: './src/adapters' },
            { target: './src/*.{ts,tsx}', from: './src/adapters' },
            // Route types are exempt: screens and hooks need them to type their navigation.
            ...LAYERS.slice(1).flatMap((layer, index) =>
              LAYERS.slice(0, index + 1).map((higherLayer) => ({
                target: `./src/${layer}`,
                from: `./src/${higherLayer}`,
                except: ['./routes.ts'],
              })),
            ),
          ],
        },
      ],
    },
  },
  { files: ['src/adapters/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: restrictImports() },
  { files: ['src/domain/**/*.ts'], ignores: TEST_FILES, rules: restrictImports(frameworkImports) },
]);
