const { projects } = require('../../jest.config');

/** Apart from `npm test`, because these tests need the SeaweedFS binary. */
module.exports = {
  ...projects.find((project) => project.displayName === 'unit'),
  displayName: 'storage',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/storage/*.test.ts'],
  testTimeout: 120_000,
};
