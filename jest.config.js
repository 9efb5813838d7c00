const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Jest is here for one job: rendering with React Native's own runtime, which Vitest cannot load.
module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/native/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/bench'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(n2words|'),
  ),
  testTimeout: 180_000,
};
