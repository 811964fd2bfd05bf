/** Runs the pure `core/` tests in plain Node, and all others once per phone platform. */

const TEST_MATCH = ['**/*.test.{ts,tsx}'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: TEST_MATCH,
    testPathIgnorePatterns: ['<rootDir>/src/core/'],
    setupFilesAfterEnv: ['<rootDir>/src/tests/setup.ts'],
  };
}

module.exports = {
  // The default leaves one core idle, which is half of a CI runner.
  maxWorkers: '100%',
  testTimeout: 30_000,
  projects: [
    { displayName: 'core', roots: ['<rootDir>/src/core'], testMatch: TEST_MATCH },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
