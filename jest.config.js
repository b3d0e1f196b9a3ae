module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'native-modules', 'dev', 'test'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
};
