const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'bench/**'];
const HERMES_MISSING_INTL_APIS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const barrelImport = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import by path. Metro bundles everything that the barrel exports.',
};
const featureInternalsImport = {
  regex: '^@/features/[^/]+/.',
  message: "Import another feature through its index.ts, and a feature's own files relatively.",
};

module.exports = defineConfig([
  globalIgnores(['android', 'build', 'ios', 'server', '**/.expo', '**/*.gen.ts']),
  expoConfig,
  {
    files: ['*.js', 'dev/*.js', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [barrelImport] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [barrelImport, featureInternalsImport] },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['src', 'index.ts'], from: ['dev', 'e2e'] },
            { target: 'src/shared', from: ['src/features', 'src/runtime', 'src/app'] },
            { target: 'src/features', from: ['src/runtime', 'src/app'] },
            { target: 'src/runtime', from: 'src/app' },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behavior in from dev/index.ts.' },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'formatToParts', message: 'Hermes on iOS mislabels the parts.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="textTransform"]',
          message: "textTransform ignores the app's language and corrupts İ and I.",
        },
        {
          selector: 'JSXText[value=/[A-Za-z]/]',
          message: 'Put text in src/shared/i18n/messages.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    // Playwright fixtures destructure their dependencies, even when they have none.
    files: ['e2e/**', 'bench/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
