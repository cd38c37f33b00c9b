import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/testing/**'];

/** Returns a config that forbids production code under `workspace` to import `forbiddenNames`. */
function restrictImports(workspace, forbiddenNames, extraPatterns = []) {
  const names = forbiddenNames.join('|');
  const boundary = {
    regex: `^(@pheri/|(\\.\\./)+)(${names})(/|$)`,
    message: `${workspace} must not import ${forbiddenNames.join(', ')}.`,
  };
  return {
    files: [`${workspace}/**/*.js`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [boundary, ...extraPatterns] }] },
  };
}

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'dev/public/'] },
  js.configs.recommended,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '**/*.cjs', '{server,dev,tests,bench}/**/*.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{mobile,dev,tests}/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        process: 'readonly',
        require: 'readonly',
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['{dev,tests/browser}/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.test.js', 'mobile/**/testing/**', 'tests/{acceptance,jest}/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['{mobile,domain}/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks Map.groupBy.' },
      ],
    },
  },
  {
    files: ['domain/**/*.js'],
    ignores: TEST_FILES,
    languageOptions: { globals: { TextEncoder: 'readonly' } },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'domain takes the time as an argument.',
        },
      ],
    },
  },
  restrictImports(
    'domain',
    ['mobile', 'server', 'dev'],
    [{ regex: '^(node:|react|expo)', message: 'domain uses no I/O, React or Node API.' }],
  ),
  restrictImports('mobile', ['server', 'dev']),
  restrictImports('server', ['mobile', 'dev']),
];
