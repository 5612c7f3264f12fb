module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testEnvironment: 'node',
  // Covers a release export of both platforms with a cold Metro cache.
  testTimeout: 600_000,
};
