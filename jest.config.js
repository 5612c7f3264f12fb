// Tests assert on local times, so every machine runs them in one time zone.
process.env.TZ = 'UTC';

function createProject(platform, roots) {
  return {
    preset: `jest-expo/${platform}`,
    roots,
    testPathIgnorePatterns: ['<rootDir>/test/native/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
  };
}

module.exports = {
  // Covers cold Babel transforms of lazily required modules in the first test.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/src', '<rootDir>/test']),
    createProject('android', ['<rootDir>/test/acceptance']),
  ],
};
