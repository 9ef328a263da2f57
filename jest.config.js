// A time zone away from UTC exposes dates that pass through UTC. `npm test` runs one on each side of it.
process.env.TZ ??= 'America/New_York';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  'tamagui',
  '@tamagui',
  '@shopify/flash-list',
  'standard-navigation',
];

// Starts the dev server once per run. Set TEST_API_URL to use a dev server that is already running.
const SERVER_SETUP = {
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
};

function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    ...SERVER_SETUP,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx', '<rootDir>/(src/services|dev)/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.ts'],
    // The phone build of axios needs XMLHttpRequest, which Node lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transform: {
      // React Compiler runs on source files, as in the app. A compiled `jest.mock` factory would not load.
      '^(?!.*(node_modules|\\.test\\.)).*/src/.*\\.tsx?$': [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.m?[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      roots: ['<rootDir>/src', '<rootDir>/scripts'],
      testMatch: ['<rootDir>/(src/lib|src/theme|scripts)/**/*.test.ts'],
    },
    {
      ...SERVER_SETUP,
      displayName: 'data',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['<rootDir>/(test/data|src/storage)/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
