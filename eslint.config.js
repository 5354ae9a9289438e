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

/** In each list, a folder may import only the folders before it. */
const LAYERS = {
  'core/src': 'common accounts shop prices alarms tools catalogue orders files api',
  'server/src':
    'db runtime http mail spreadsheet gateway shopInfo alarms prices history catalogue addresses orders accounts live monitoring feed openapi demo backup commands',
  'mobile/src': 'theme i18n platform api store components providers push session screens navigation',
};

const layerZones = Object.entries(LAYERS).flatMap(([root, names]) => {
  const folders = names.split(' ').map((name) => `${root}/${name}`);
  return folders.slice(0, -1).map((target, index) => ({ target, from: folders.slice(index + 1) }));
});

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
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.name="vi"][callee.property.name=/^wait/][arguments.length=1]',
          message:
            'Give a long timeout or use expect.poll: the default of one second fails on a busy machine.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/store/*', '**/api/*', '**/screens/*'] }] },
  },
]);
