export default {
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  transform: {},
  testTimeout: 120_000,
  // Each worker holds about ten PostgreSQL connections.
  maxWorkers: 2,
};
