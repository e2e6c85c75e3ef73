import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import prettier from 'eslint-plugin-prettier/recommended';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/__tests__/**'];

/** Imports run one way: a part may not reach the parts listed for it. Its tests may. */
const forbid = (files, parts, others = []) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ regex: `^(\\.\\./)+(${parts.join('|')})(/|$)` }, ...others] }],
  },
});
const NODE_ONLY = [{ regex: '^node:', message: 'This code also runs on Hermes and in browsers.' }];
const APP_LAYERS = ['screens', 'components', 'contexts', 'services', 'modules', 'theme'];

export default [
  { ignores: ['app/dist', 'app/build', 'app/.expo', 'data'] },
  js.configs.recommended,
  prettier,
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    plugins: { import: imports },
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/first': 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', ['internal', 'parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      '*.js',
      '{.ci,bench,cli,e2e,scripts,server}/**',
      'app/*.{js,cjs,mjs}',
      'app/{jest,plugins,scripts}/**',
      ...TESTS,
    ],
    languageOptions: { globals: globals.node },
  },
  // These hold functions that run inside the page.
  { files: ['{bench,e2e}/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': hooks },
    languageOptions: {
      globals: { ...globals.browser, __DEV__: 'readonly', process: 'readonly', require: 'readonly' },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['app/**/__tests__/**', 'app/**/__mocks__/**', 'app/jest/**'], languageOptions: { globals: globals.jest } },
  forbid(['core/**'], ['sdk', 'server', 'cli', 'app'], NODE_ONLY),
  forbid(['sdk/**'], ['server', 'cli', 'app'], NODE_ONLY),
  forbid(['server/**'], ['sdk', 'cli', 'app']),
  ...APP_LAYERS.slice(1).map((layer, above) => forbid([`app/src/${layer}/**`], APP_LAYERS.slice(0, above + 1))),
];
