import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import imports from 'eslint-plugin-import';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];
const node = {
  process: 'readonly',
  console: 'readonly',
  Buffer: 'readonly',
  URL: 'readonly',
  fetch: 'readonly',
};

export default defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'data*/**'] },
  {
    files: ['mobile/**'],
    extends: [expo],
    rules: { 'import/no-named-as-default-member': 'off', 'import/namespace': 'off' },
  },
  { files: ['**/*.{ts,tsx}'], ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [imports.flatConfigs.typescript],
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: node },
    rules: { 'no-undef': 'error', 'no-unused-vars': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/src/components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/store/*', '**/api/*', '**/screens/*'] }] },
  },
]);
