const commonOptions = { modulePathIgnorePatterns: ['<rootDir>/[^/]+/dist/'] };

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: {
    '\\.tsx?$': ['babel-jest', { caller: { name: 'babel-jest', isServer: true, platform: 'web' } }],
  },
};

/** Packages that publish untranspiled source or ES modules only. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'react-error-boundary',
  'standard-navigation',
  'make-plural',
];

function createAppProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/app/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupNativeMocks.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // Metro resolves this entry point to its source, whose worklets Babel must compile.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
    },
    { ...nodeOptions, displayName: 'emulator', testMatch: ['<rootDir>/**/*.emulator.test.ts'] },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
