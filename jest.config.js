// Workers inherit these, so results do not depend on the developer's time zone or locale.
process.env.TZ = 'America/New_York';
process.env.LC_ALL = 'en_US.UTF-8';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'heroui-native',
  'uniwind',
  '@gorhom',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  '@notifee',
  '@kingstinct',
];

const TEST_ROOTS = ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/modules'];

/** Screen tests (`*.test.tsx`) and adapter tests run under the presets of both phones. */
function createPhoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: TEST_ROOTS,
    testMatch: ['**/*.test.tsx', '**/src/adapters/**/*.test.ts'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js'],
    fakeTimers: { enableGlobally: true },
    transform: {
      '\\.mjs$': transform['\\.[jt]sx?$'],
      '\\.css$': '<rootDir>/test/support/cssTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      roots: TEST_ROOTS,
      testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/adapters/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
