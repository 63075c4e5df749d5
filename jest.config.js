const { createJestProject } = require('./test/setup/createJestProject');

module.exports = {
  // The first test of a file also pays for transforming the modules that it loads.
  testTimeout: 120_000,
  projects: [
    createJestProject('ios', ['{src,dev,plugins,test}']),
    createJestProject('android', ['src/adapters', 'test/acceptance']),
  ].map((project) => ({ ...project, testPathIgnorePatterns: ['<rootDir>/test/real-data/'] })),
};
