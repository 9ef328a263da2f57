const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'server/test/**'];
const TEST_GLOBALS = 'jest describe it expect beforeAll afterAll beforeEach afterEach Buffer __dirname'.split(' ');

/** The layers of `src/`, highest first. A layer imports only from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['actions'],
  ['sync'],
  ['store'],
  ['storage', 'api', 'services'],
  ['lib'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  except: ['./schema.generated.ts'],
  message:
    'Imports run one way: app, components, hooks, actions, sync, store, then storage, api and services, then lib.',
}));

const previewBranchSelectors = [
  { selector: 'Identifier[name="__DEV__"]', message: 'Pass the difference in through Services.' },
  { selector: 'Literal[value="web"]', message: 'Pass the difference in through Services.' },
  { selector: 'TSAsExpression > TSNeverKeyword', message: 'Fix the type instead of casting to never.' },
];

const clockSelectors = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
].map((selector) => ({ selector, message: 'lib never reads the clock: take `today` or `now` as a parameter.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'src/api/schema.generated.ts', 'test-results/']),
  expoConfig,
  {
    rules: {
      // The type checker reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { groups: [['builtin', 'external']], 'newlines-between': 'always' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './server', './test', './e2e'] },
            { target: './server/src', from: ['./server/dev', './server/test', './src'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', ...previewBranchSelectors],
      // React Compiler silently skips a component that it cannot compile.
      'react-hooks/invariant': 'error',
      'react-hooks/todo': 'error',
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', ...previewBranchSelectors, ...clockSelectors],
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', 'tamagui', '@tamagui/*'] },
      ],
    },
  },
  {
    files: ['src/**/*.{web,native,ios,android}.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: 'The bundler swaps no file.' }] },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TEST_FILES,
    languageOptions: {
      globals: Object.fromEntries(TEST_GLOBALS.map((name) => [name, 'readonly'])),
    },
    rules: {
      // The type checker does not read tests.
      'no-undef': 'error',
      // `jest.mock` factories and isolated modules load with `require`.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // Playwright fixtures call a parameter named `use`, which is not a React hook.
    files: ['e2e/**', 'server/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
