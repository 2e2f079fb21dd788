const baseConfig = require('./jest.config');

/** @type {import('jest').Config} */
module.exports = {
  ...baseConfig,
  testMatch: ['<rootDir>/__tests__/recorded/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [],
};
