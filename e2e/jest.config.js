const nodeBabelOptions = require('../scripts/nodeBabelOptions');

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/e2e'],
  globalSetup: '<rootDir>/e2e/support/globalSetup.js',
  globalTeardown: '<rootDir>/e2e/support/globalTeardown.js',
  setupFilesAfterEnv: ['<rootDir>/e2e/support/setUpBrowserTests.js'],
  maxWorkers: 2,
  maxConcurrency: 2,
  testTimeout: 180000,
  transform: {'\\.js$': ['babel-jest', nodeBabelOptions]},
};
