const esModulePackages = [
  '@firebase',
  '@react-native',
  '@react-navigation',
  '@expo',
  '@shopify/flash-list',
  'expo',
  'firebase',
  'immer',
  'nativewind',
  'react-native',
  'react-redux',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!${esModulePackages.join('|')})`];

// Jest does not read `paths` from tsconfig.json.
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createNodeProject(displayName, options) {
  return {
    displayName,
    testEnvironment: 'node',
    moduleNameMapper,
    transform: {
      '\\.m?[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: ['/node_modules/(?!jose)'],
    ...options,
  };
}

function createPhoneProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
  };
}

module.exports = {
  // The default leaves one core idle, which doubles the run on a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', {
      testMatch: ['<rootDir>/{domain,src,functions/src,dev,test/release}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/device/'],
    }),
    createPhoneProject('ios', [
      '<rootDir>/{src,dev}/**/*.test.tsx',
      '<rootDir>/src/services/device/**/*.test.ts',
    ]),
    // Only code that reads `Platform.OS` differs between the presets. Its tests have this suffix.
    createPhoneProject('android', ['<rootDir>/src/**/*.platform.test.{ts,tsx}']),
    createNodeProject('emulator', {
      testMatch: ['<rootDir>/test/{rules,functions,sync}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/emulator/setUpEmulatorTests.ts'],
    }),
  ],
};
