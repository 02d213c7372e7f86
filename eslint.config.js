const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const forbidImports = (files, regex, message) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
  },
});

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-*/', '.expo/', 'android/', 'ios/'] },
  expo,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  forbidImports(
    ['src/**/domain/**'],
    '^(react|expo|@expo|@react-native|@tanstack|axios|node:)|/(data|presentation|widgets|tools)/',
    'Domain code is pure: no React, Expo, I/O or outer layer.',
  ),
  forbidImports(
    ['src/features/*/data/**'],
    '/(presentation|widgets|tools)/',
    'Adapters point at the domain, not at screens.',
  ),
  forbidImports(
    ['src/features/*/presentation/**'],
    '/(data|tools)/',
    'Screens reach adapters through useServices().',
  ),
]);
