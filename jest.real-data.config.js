const { createJestProject } = require('./test/setup/createJestProject');

// `npm run test:real-data` builds the packs that these tests read.
module.exports = { testTimeout: 600_000, projects: [createJestProject('ios', ['test/real-data'])] };
