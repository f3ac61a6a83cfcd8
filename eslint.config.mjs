import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP_SOURCE = 'apps/mobile/src';
const SHIPPED_FILES = [`${APP_SOURCE}/**/*.{ts,tsx}`, 'packages/shared/src/**/*.ts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**/*.{js,ts,tsx}'];

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'hooks',
  'store',
  'services',
  'theme',
  'types',
];

const NATIVE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@sayem314/react-native-keep-awake',
  '@sbaiahmed1/react-native-biometrics',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-sound',
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'The app makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this.';

function createLayerConfig(layer, index) {
  const forbiddenDirectories = ['App', 'dev', 'test', ...LAYERS.slice(0, index)].join('|');
  const patterns = [
    {
      regex: `^(@/|@|(\\.\\./)+)(${forbiddenDirectories})(/|$)`,
      message: `${layer}/ may import only the layers below it.`,
    },
    { regex: '^@/features/[^/]+/', message: "Import from the feature's index." },
  ];
  if (layer !== 'services') {
    patterns.push({ group: NATIVE_ONLY_PACKAGES, message: 'Use the service from useServices().' });
  }
  return {
    files: [`${APP_SOURCE}/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['output', 'coverage', 'apps/mobile/android', 'apps/mobile/ios', '**/.venv']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: [...SHIPPED_FILES, 'apps/mobile/dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      // An interface may require a promise from an implementation that has nothing to await.
      '@typescript-eslint/require-await': 'off',
      // React Navigation's route types are registered by declaration merging.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: [...SHIPPED_FILES, 'apps/mobile/index.js'],
    ignores: TEST_FILES,
    rules: {
      // Logs could contain the user's text.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globalObjects: ['global'],
          globals: [
            ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
            ...['structuredClone', 'TextDecoder', 'crypto'].map((name) => ({
              name,
              message: HERMES_MESSAGE,
            })),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: 'Literal[value=/^(https?|wss?):/]', message: NETWORK_MESSAGE },
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'The app does not detect the preview.',
        },
      ],
    },
  },
  LAYERS.map(createLayerConfig)
);
