const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

/** Forbids the shipped code of `workspace` to import any workspace but core, or any of `extraPatterns`. */
function restrictImports(workspace, extraPatterns = []) {
  const otherWorkspaces = ['app', 'voter', 'functions', 'dev'].filter((name) => name !== workspace);
  const workspacePattern = {
    regex: `^(@rankshape/|(\\.\\./)+)(${otherWorkspaces.join('|')})(/|$)`,
    message: `${workspace} may import no workspace other than core.`,
  };
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [workspacePattern, ...extraPatterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports('core', [{ regex: '^(react|preact|expo|firebase)', message: 'core is pure TypeScript.' }]),
  restrictImports('app', [
    {
      regex: '^(@expo/vector-icons|@expo-google-fonts/inter)$',
      message: 'Import one font by its path. The package root bundles every font.',
    },
  ]),
  restrictImports('voter', [
    { regex: '^(firebase|zod$|i18n-js)', message: 'This package exceeds the size budget of the voter page.' },
  ]),
  restrictImports('functions'),
]);
