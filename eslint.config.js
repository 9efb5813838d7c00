const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const forbid = (target, ...from) => ({ target, from });

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'ios', 'test-results']),
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // The type check answers these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbid(['./index.tsx', './src', './modules'], './dev', './server', './content'),
            forbid('./core', './src', './dev', './server', './content'),
            forbid('./content', './src', './dev', './server'),
            forbid('./server', './src', './dev'),
          ],
        },
      ],
    },
  },
  { files: ['index.tsx', 'src/**', 'core/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Text', 'TextInput', 'Button', 'Alert', 'Linking'],
              message: 'Use the shared, accessible component or a hook.',
            },
          ],
          patterns: [
            {
              group: ['expo-*', '@react-native-community/*'],
              message: 'Screens reach devices through hooks.',
            },
          ],
        },
      ],
    },
  },
]);
