const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

/** What each folder of src/ may import, besides itself. */
const LAYERS = {
  app: ['screens', 'ui'],
  screens: ['state', 'player', 'model', 'ui'],
  state: ['player', 'storage', 'model'],
  phone: ['player', 'storage', 'model'],
  player: ['model'],
  storage: ['model'],
  model: [],
  ui: [],
};

const layerZones = Object.entries(LAYERS).flatMap(([layer, allowed]) =>
  Object.keys(LAYERS)
    .filter((other) => other !== layer && !allowed.includes(other))
    .map((other) => ({ target: `src/${layer}`, from: `src/${other}` })),
);

/** Neither TypeScript nor Jest notices these missing. */
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'getRandomValues' },
  ...[
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'DurationFormat',
  ].map((property) => ({ object: 'Intl', property })),
].map((entry) => ({ ...entry, message: 'The phone’s engine does not have it.' }));

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'dist', 'coverage', 'ios', 'android']),
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'no-nested-ternary': 'error',
      'no-empty': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // Detox is installed in e2e/ only, by someone who has a simulator.
  { files: ['e2e/**'], rules: { 'import/no-unresolved': ['error', { ignore: ['^detox'] }] } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      // Requests and replies hold secrets, so the app logs nothing.
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'Buffer', 'process', 'window', 'document'],
      // Metro bundles all of a module, used or not.
      'no-restricted-imports': ['error', 'date-fns', '@expo/vector-icons'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['src/root.tsx', 'src/services.ts'], from: 'src/phone' },
            { target: ['src', 'index.ts'], from: ['dev', 'test', 'bench', 'scripts'] },
          ],
        },
      ],
    },
  },
]);
