module.exports = {
  testEnvironment: 'node',
  testTimeout: 60_000,
  maxWorkers: 1,
  // The tests and the code under test are CommonJS.
  transform: {},
};
