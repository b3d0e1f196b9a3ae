module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
};
