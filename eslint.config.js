const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['tests/**', '**/tests/**'];
const SHARED = ['components', 'constants', 'hooks', 'lib', 'schemas', 'state'];

function restrictImports(files, patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const NOT_THE_APP = {
  regex: '^@/(app|backend|scripts|bench|tests)/',
  message: 'The app imports no route, server, script or test code.',
};
const WHOLE_ICON_SET = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import icons one by one.',
};
const OTHER_UI = {
  regex: '^@/modules/[^/]+/ui/',
  message: "Reach another module's interface through its index.",
};
const PURE = '@/(constants|schemas)/|@/modules/[^/]+/logic/';

module.exports = defineConfig(
  globalIgnores(['dist', 'generated', '.cache', '.expo', 'android', 'ios', 'expo-env.d.ts']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: SHARED.map((folder) => `./${folder}`), from: './modules' },
            { target: './modules/*/logic/**', from: ['./modules/*/data/**', './modules/*/ui/**'] },
            { target: './modules/*/data/**', from: ['./modules/*/ui/**', './components/**'] },
          ],
        },
      ],
    },
  },
  restrictImports(
    ['app/**', 'modules/**', ...SHARED.map((folder) => `${folder}/**`)],
    [NOT_THE_APP, WHOLE_ICON_SET, OTHER_UI]
  ),
  restrictImports(
    ['modules/*/logic/**', 'schemas/**', 'constants/**'],
    [{ regex: `^(?!\\.|zod$|${PURE})`, message: 'Logic is pure: no React, platform or I/O.' }]
  ),
  {
    files: ['modules/*/logic/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'window', 'document', 'process', 'setTimeout'],
    },
  },
  restrictImports(
    ['backend/**'],
    [{ regex: `^(?!${PURE}|@/backend/)@/`, message: 'The backend shares only pure code.' }]
  ),
  { files: ['scripts/**', 'bench/**'], rules: { 'no-console': 'off' } },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } }
);
