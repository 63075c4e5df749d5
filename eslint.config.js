const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e)/',
  message: 'Only tests may import from dev/, test/ or e2e/.',
};
const DEVICE_IMPORTS = {
  regex:
    '^(expo-(?!font$|status-bar$|linear-gradient$)|react-native-maps|@react-native-async-storage/|@/adapters/)',
  message: 'Device modules belong in src/adapters/. Use the injected service.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|@react|redux|@reduxjs|expo|@expo|i18next|@/(?!domain/|types/|constants/))',
  message: 'src/domain/ is pure: it imports only domain rules, types and constants.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    'bench',
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'coverage',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['index.ts', 'src/**'], [TOOLING_IMPORTS]),
  restrictImports(['App.tsx', 'src/!(adapters)/**'], [TOOLING_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(['src/domain/**'], [TOOLING_IMPORTS, FRAMEWORK_IMPORTS]),
]);
