const { availableParallelism } = require('node:os');

// Expected dates in tests must not depend on the machine's time zone.
process.env.TZ = 'UTC';

/** Prefixes of the packages that ship ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'kdbush',
  'react-native',
  'standard-navigation',
  'supercluster',
];

/**
 * Mapped instead of passed to `jest.mock`, whose result is cached per file:
 * `createDevice` gives each simulated phone its own instance of these.
 */
const DEVICE_MOCKS = {
  '^@react-native-async-storage/async-storage$':
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  '^@react-native-community/netinfo$':
    '<rootDir>/__tests__/support/mocks/netInfo.ts',
  '^expo-constants$': '<rootDir>/__tests__/support/mocks/constants.ts',
  '^expo-secure-store$': '<rootDir>/__tests__/support/mocks/secureStore.ts',
};

const createProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', ...DEVICE_MOCKS },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/e2e/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Each worker's server may take 21 of PostgreSQL's default 100 connections.
  maxWorkers: Math.min(availableParallelism(), 3),
  // Every launch of the app leaves its modules on the worker's heap.
  workerIdleMemoryLimit: '1GB',
  // With a cold cache, the first render also transforms React Native's lazy modules.
  testTimeout: 180_000,
};
