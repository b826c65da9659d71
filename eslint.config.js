const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'e2e/build/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/index.js', 'mobile/src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [{ target: './mobile', from: ['./mobile/dev', './mobile/test'] }],
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.js', 'scripts/**', 'e2e/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
    // Playwright names its fixture callback `use`, which is not the React hook.
    rules: { 'no-console': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
