import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { oneWayFolders } from './apps/mobile/folder-order.mjs';

/** Imports run one way: a package may import only those listed before it. */
const PURE =
  'domain aero tables navdata cycle route weather calculators planner flight-plan report sync'.split(
    ' ',
  );
const LAYERS = [...PURE, 'db', 'bundled-data'];
const APPS = ['api', 'cli', 'mobile'];
const TOOLS = ['flight-model', 'benchmarks'];
const TESTS = ['**/__tests__/**'];

const restrict = (folder, forbidden, ...patterns) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@turboprop/(${forbidden.join('|')})(/|$)`,
            message: 'Imports run one way: see docs/architecture.md.',
          },
          {
            regex: `^(\\.\\./)+((packages|apps|tools)/|(${[...LAYERS, ...APPS].join('|')})/src/)`,
            message: 'Import another package by its name.',
          },
          ...patterns,
        ],
      },
    ],
  },
});

const noPlatform = {
  regex: '^(node:|react|expo|axios)',
  message: 'Computing packages have no React, storage or network.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '.data/', 'packages/bundled-data/data/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-definitions': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  LAYERS.map((name, index) =>
    restrict(
      `packages/${name}`,
      [...LAYERS.slice(index + 1), ...APPS, ...TOOLS],
      ...(PURE.includes(name) ? [noPlatform] : []),
    ),
  ),
  restrict('apps/api', ['cli', 'mobile', ...TOOLS]),
  restrict('apps/cli', ['mobile', ...TOOLS]),
  restrict('apps/mobile', ['db', 'api', 'cli', ...TOOLS]),
  {
    files: PURE.map((name) => `packages/${name}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Computing packages have no clock: pass the time in.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: globals.jest },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/*/**'],
    ignores: TESTS,
    plugins: { app: { rules: { 'one-way-folders': oneWayFolders } } },
    rules: { 'app/one-way-folders': 'error' },
  },
  {
    files: ['apps/mobile/src/screens/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXIdentifier[name=/^(Pressable|Touchable.*|Button|IconButton|Switch)$/]',
          message: 'Use Tap, Action or Toggle from components, which count a double tap once.',
        },
      ],
    },
  },
  {
    // Jest's mock factories and the Expo tool configs are CommonJS.
    files: ['apps/mobile/*.js', 'apps/mobile/**/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['e2e/**'], languageOptions: { globals: globals.browser } },
);
