/** Runs the app's tests once per phone platform; pure `core/` tests run under iOS only. */

function createProject(platform, ignoredPaths) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ignoredPaths,
    setupFilesAfterEnv: ['<rootDir>/src/tests/setup.ts'],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [createProject('ios', []), createProject('android', ['<rootDir>/src/core/'])],
};
