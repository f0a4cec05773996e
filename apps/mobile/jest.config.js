const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 6;

const matchDirectories = directoryNames =>
  directoryNames.map(directoryName => `<rootDir>/test/${directoryName}/**/*.test.js`);

// Only the module syntax is compiled, so an import of React Native from these layers fails.
const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

const createNativeProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: matchDirectories(['screens', 'components', 'adapters']),
  resolver: 'react-native-worklets/jest/resolver.js',
  // Metro resolves this entry to its source. In the compiled copy, Babel misses the worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // These packages publish ES modules or uncompiled source.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list))',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  // Testing Library comes first, so that it unmounts the app before the test's devices stop.
  setupFilesAfterEnv: ['@testing-library/react-native', '<rootDir>/test/setup/nativeModules.js'],
});

module.exports = {
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  // The screen tests are CPU-bound.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A worker's heap grows with each file. Freeing a larger one can exceed the 500 ms that Jest
  // allows a worker to exit in.
  workerIdleMemoryLimit: '600MB',
  coverageDirectory: '../../output/coverage',
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: matchDirectories(['store', 'services', 'utils', 'styles', 'config']),
    },
    {
      ...nodeProject,
      displayName: 'integration',
      testMatch: matchDirectories(['contract', 'simulation']),
      globalSetup: '<rootDir>/test/setup/startApi.mjs',
      globalTeardown: '<rootDir>/test/setup/stopApi.mjs',
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
