const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/tests/**'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '@yieldband/dev-mobile/**'],
  message: 'Production code must not import from dev/.',
};

/** Forbids imports that match `forbiddenPatterns`, and imports from dev/, in production `files`. */
function restrictImports(files, forbiddenPatterns, message) {
  const layerPatterns = forbiddenPatterns.length > 0 ? [{ group: forbiddenPatterns, message }] : [];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...layerPatterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.venv/', '.cache/', 'packages/shared/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // The TypeScript compiler checks imports, and these rules parse every dependency to do so.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  // Playwright names its fixture callback `use`, and requires a destructuring first parameter.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  restrictImports(['mobile/**', 'backoffice/**', 'packages/**'], []),
  restrictImports(
    ['mobile/store/**'],
    ['**/components/**', '**/app/**'],
    'store/ may import only services/ and domain/.',
  ),
  restrictImports(
    ['mobile/services/**'],
    ['**/components/**', '**/app/**', '**/store/**'],
    'services/ may import only domain/.',
  ),
  restrictImports(
    ['mobile/domain/**'],
    ['**/components/**', '**/app/**', '**/store/**', '**/services/**', 'react*', 'expo*', 'axios'],
    'domain/ must not import React, Expo or I/O.',
  ),
  {
    files: ['mobile/{app,components}/**', 'backoffice/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}/]',
          message: 'Use a colour from @yieldband/shared/tokens instead of a hex literal.',
        },
      ],
    },
  },
]);
