const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const noFeatureCycle = require('./scripts/eslint/no-feature-cycle');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** For each directory of src, the other directories of src that it may import. */
const ALLOWED_IMPORTS = {
  app: ['features', 'components', 'theme', 'i18n', 'store', 'db', 'services', 'domain'],
  features: ['components', 'theme', 'i18n', 'store', 'db', 'services', 'domain'],
  components: ['theme', 'i18n', 'store', 'services', 'domain'],
  theme: ['store', 'domain'],
  i18n: ['store', 'domain'],
  store: ['services', 'domain'],
  db: ['services', 'domain'],
  platform: ['services', 'domain'],
  services: ['domain'],
  domain: [],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [directory, ...allowedDirectories],
    message: `src/${directory} may import only: ${allowedDirectories.join(', ') || 'itself'}.`,
  })),
  { target: 'src/root.tsx', from: 'src/platform', message: 'Only index.tsx imports src/platform.' },
  {
    target: ['src', 'index.tsx'],
    from: ['dev', 'e2e', 'scripts'],
    message: 'The app must build without its development tooling.',
  },
];

const MISSING_IN_HERMES = 'It is missing from Hermes, so it fails only on a phone.';
const RESTRICTED_PROPERTIES = [
  ...[
    { property: 'toSorted' },
    { property: 'formatToParts' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Intl', property: 'PluralRules' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'ListFormat' },
  ].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES })),
  { object: 'Intl', property: 'NumberFormat', message: 'Its rounding differs between platforms.' },
  { property: 'localeCompare', message: 'It is slow on Android; reuse an Intl.Collator.' },
  { object: 'Number', property: 'parseFloat', message: 'Use parseDecimal.' },
];

const RESTRICTED_SYNTAX = [
  {
    selector:
      'CallExpression:matches([callee.property.name="transaction"], [callee.name="runTransaction"]) > :function[async=true]',
    message: 'An async transaction callback commits at its first await and never rolls back.',
  },
  {
    selector: 'Property[key.name="textTransform"]',
    message: 'textTransform ignores the app language; use toLocaleUpperCase(language).',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'src is written for the phone; inject a service instead.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'android', 'ios', 'output', 'expo-env.d.ts', 'src/db/migrations']),
  expoConfig,
  { linterOptions: { noInlineConfig: true } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // It rejects `fc.assert` and `Papa.unparse`, which are those libraries' documented usage.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
        { name: 'parseFloat', message: 'Use parseDecimal.' },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', '@expo/vector-icons', '@expo-google-fonts/inter'].map(
          (name) => ({ name, allowTypeImports: true, message: 'Import it by subpath.' }),
        ),
      ],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|drizzle|zustand|@tanstack|date-fns$)',
              message: 'src/domain is pure TypeScript, and imports date-fns by subpath.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { local: { rules: { 'no-feature-cycle': noFeatureCycle } } },
    rules: { 'local/no-feature-cycle': 'error' },
  },
]);
