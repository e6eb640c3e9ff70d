const { projects, testTimeout } = require('../../jest.config');

/** The tests of the production speech engine. They need the model, so `npm test` does not include them. */
module.exports = {
  ...projects.find((project) => project.displayName === 'unit'),
  displayName: 'speech',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/speech/**/*.test.ts'],
  testTimeout,
};
