const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
];

/** Screens and device adapters run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.js', '<rootDir>/src/services/device/**/*.test.js'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFiles: ['<rootDir>/tests/support/nativeMocks.js'],
  };
}

/** The domain, the store and the services do not depend on a platform. */
const unitProject = {
  displayName: 'unit',
  testMatch: ['<rootDir>/{src,dev,plugins}/**/*.test.js'],
  testPathIgnorePatterns: ['/src/services/device/'],
  transform: { '\\.js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

module.exports = {
  projects: [unitProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 60_000,
};
