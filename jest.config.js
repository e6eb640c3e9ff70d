const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['/dist/', '<rootDir>/functions/lib/', '<rootDir>/.cache/'];

/** Tests of code that runs on the phone. They run under both the iOS and the Android preset. */
const nativeTestMatch = [
  '<rootDir>/{app,components,constants,hooks,services}/**/*.test.{ts,tsx}',
  '<rootDir>/{admin,dev}/**/*.test.tsx',
];

/** Packages that ship ES modules or JSX, which Jest has to transform. */
const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'firebase',
  '@firebase',
  'standard-navigation',
];

function createNativeProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: nativeTestMatch,
    moduleNameMapper,
    modulePathIgnorePatterns,
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeTests.ts'],
  };
}

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    moduleNameMapper,
    modulePathIgnorePatterns,
    transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    // Server dependencies that ship only ES modules are transformed; the large CommonJS ones are not.
    transformIgnorePatterns: [
      '/node_modules/(@?firebase|@google|google-|@grpc|protobufjs|@tensorflow|wink-|zod|fast-check|@aws-sdk|@smithy|lodash|sharp|koffi|esbuild|playwright)',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{admin,dev,domain,functions/src,scripts}/**/*.test.ts']),
    createNativeProject('ios'),
    createNativeProject('android'),
    {
      ...createNodeProject('emulator', ['<rootDir>/tests/{functions,rules}/**/*.test.ts']),
      globalSetup: '<rootDir>/tests/support/startTestEmulators.ts',
      globalTeardown: '<rootDir>/tests/support/stopTestEmulators.ts',
    },
  ],
};
