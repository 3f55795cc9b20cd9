import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_TEST_FILES = ['app/**/*.test.js', 'app/tests/**'];

/** Forbids each layer to import from any layer that is listed before it. */
function createLayerZones(rootDirectory, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${rootDirectory}/${layer}`,
    from: layers.slice(0, index + 1).map((upperLayer) => `${rootDirectory}/${upperLayer}`),
    message: `Imports point one way: ${layers.join(' → ')}.`,
  }));
}

const importZones = [
  ...createLayerZones('./app/src', [
    'navigation',
    'screens',
    'components',
    'hooks',
    'forms',
    'services',
    'store',
    'domain',
    'utils',
  ]),
  {
    target: './app/src/constants',
    from: './app/src',
    except: ['./constants', './services/api/generated'],
    message: 'Constants import only each other and the generated API schemas.',
  },
  ...createLayerZones('./server', ['routes', 'services', 'repositories']),
  {
    target: ['./app', './server'],
    from: ['./app/dev', './app/tests', './server/dev', './server/tests'],
    message: 'Release code does not import from dev/ or tests/.',
  },
  { target: './server', from: './app', message: 'The server is deployed without the app.' },
  { target: './app', from: './server', message: 'The app uses the generated API schemas.' },
];

const hermesMessage = 'Hermes does not implement it.';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', '**/test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      '*.js',
      '{server,scripts,bench,e2e,integration}/**',
      'app/plugins/**',
      '**/*.config.js',
    ],
    languageOptions: { globals: globals.node, ecmaVersion: 'latest' },
    // The plugin's resolver does not read the `exports` field of Node packages.
    rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]'] }] },
  },
  {
    files: ['app/**', 'server/**'],
    ignores: ['**/dev/**', '**/tests/**', '**/bench/**', '**/*.test.js'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['app/**'],
    ignores: APP_TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { property: 'formatToParts', message: hermesMessage },
        { object: 'crypto', property: 'randomUUID', message: hermesMessage },
        { object: 'Intl', property: 'RelativeTimeFormat', message: hermesMessage },
        { object: 'Intl', property: 'PluralRules', message: hermesMessage },
        { object: 'Intl', property: 'ListFormat', message: hermesMessage },
        { object: 'Intl', property: 'supportedValuesOf', message: hermesMessage },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
          name,
          message: 'Import by path: the package index adds all of its modules to the bundle.',
        })),
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructured parameter, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: APP_TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    languageOptions: { globals: globals.node },
  },
]);
