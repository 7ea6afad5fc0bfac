import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';

const workspace = (name) => ({
  regex: `^(@duovink/|(\\.\\./)+)${name}(/|$)`,
  message: `This workspace must not import ${name}/. See docs/architecture.md.`,
});
const forbid = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [workspace('dev'), workspace('test'), ...patterns] },
  ],
});
const platform = {
  regex: '(^|/)platform/',
  message: 'Only an entry point imports platform/. Use the interface that is handed in.',
};
const tests = ['test/**', '**/*.test.*', '**/__tests__/**'];

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.faults/',
    '**/test-results/',
    '**/nativewind-env.d.ts',
  ]),
  expo,
  prettier,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['core/**'],
    rules: forbid(workspace('backend'), workspace('mobile'), {
      regex: '^node:',
      message: 'core does no I/O.',
    }),
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // A fixture that needs no others must still destructure its first argument.
  { files: tests, rules: { 'no-empty-pattern': 'off' } },
  { files: ['backend/**'], rules: forbid(workspace('mobile')) },
  { files: ['mobile/**'], rules: forbid(workspace('backend'), platform) },
  {
    files: ['mobile/index.ts', 'mobile/platform/**', 'mobile/__tests__/**'],
    rules: forbid(workspace('backend')),
  },
]);
