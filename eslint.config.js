const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The top-level directories that each production directory may import, besides itself. */
const allowedImports = {
  app: ['components', 'hooks', 'services', 'domain', 'constants', 'assets', 'legal'],
  admin: ['app', 'components', 'hooks', 'services', 'domain', 'constants', 'assets'],
  components: ['hooks', 'services', 'domain', 'constants', 'assets'],
  hooks: ['services', 'domain', 'constants'],
  services: ['domain', 'constants'],
  functions: ['domain'],
  constants: ['assets'],
  domain: [],
};

const importZones = Object.entries(allowedImports).map(([directory, allowedDirectories]) => ({
  target: `./${directory}`,
  from: '.',
  except: [directory, ...allowedDirectories, 'node_modules'].map((name) => `./${name}`),
  message: `${directory}/ may import only: ${allowedDirectories.join(', ') || 'packages'}.`,
}));

const testFiles = ['**/*.test.{ts,tsx}', 'tests/**'];
const screenFiles = ['{app,admin,components,hooks}/**/*.{ts,tsx}'];

const infrastructureImports = {
  group: ['firebase', 'firebase/*', '@react-native-async-storage/*'],
  message: 'Reach Firebase and AsyncStorage through services/.',
};
const rawTextImport = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use Text from components/ui.',
};
const colorLiteralPattern = '/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*)$/';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/', '.cache/', 'dev/.data/', 'ios/', 'android/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'no-empty': ['error', { allowEmptyCatch: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: './index.tsx', from: './dev' }] },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'firebase*'] }],
    },
  },
  {
    files: screenFiles,
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { paths: [rawTextImport], patterns: [infrastructureImports] }],
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${colorLiteralPattern}]`, message: 'Use a color token from constants/.' },
      ],
    },
  },
  {
    files: ['components/ui/**'],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [infrastructureImports] }] },
  },
  {
    files: ['{app,components,hooks,services}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}', ...testFiles],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'] },
  },
  {
    files: testFiles,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      // jest.mock factories are hoisted above imports, so they load their modules with require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
