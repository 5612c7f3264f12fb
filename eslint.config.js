const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', 'e2e/**', '**/*.test.*'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'ios', 'android', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      // Imports run one way: components → services → utils → config.
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['src', 'index.tsx'], from: ['dev', 'test', 'e2e', 'benchmarks'] },
            { target: 'src/services', from: 'src/components' },
            { target: 'src/utils', from: ['src/components', 'src/services'] },
            { target: 'src/config', from: ['src/components', 'src/services', 'src/utils'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/components/**'],
    ignores: ['src/components/ui/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal', 'Pressable', 'Switch', 'Text'],
          message: 'Use the themed component from src/components/ui.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
