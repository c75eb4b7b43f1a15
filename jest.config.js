const nodeBabelOptions = require('./scripts/nodeBabelOptions');

const UNTRANSPILED_PACKAGES =
  '@?react-native|@react-navigation|expo|@expo|standard-navigation|immer|@reduxjs|react-redux|image-dimensions|p-timeout';

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/js', '<rootDir>/scripts'],
      testMatch: ['<rootDir>/js/__test__/{core,catalog,state}/**/*.test.js', '<rootDir>/scripts/__test__/**/*.test.js'],
      transform: {'\\.js$': ['babel-jest', nodeBabelOptions]},
      transformIgnorePatterns: ['/node_modules/(?!image-dimensions)'],
    },
    {
      displayName: 'native',
      preset: 'jest-expo/ios',
      roots: ['<rootDir>/js'],
      testMatch: ['<rootDir>/js/__test__/{components,screens,services,navigation}/**/*.test.js'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/js/__test__/support/setUpNativeTests.js'],
      transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`],
    },
  ],
};
