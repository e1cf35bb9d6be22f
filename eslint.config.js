import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.js'];

/** Imports run one way: `files` may not reach into the named folders. */
const keepOut = (files, folders, packages = []) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: [`(^|/)(${folders.join('|')})/`, ...packages.map((name) => `^${name}`)].join(
              '|',
            ),
            message: 'Imports run one way; see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const OUTSIDE_SERVER = ['mobile', 'samples', 'bench', 'e2e'];

export default defineConfig(
  globalIgnores(['web/', 'data/', 'data-local/', 'mobile/{dist,ios,android,.expo}/']),
  js.configs.recommended,
  { ignores: ['mobile/**', 'core/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.js'],
    extends: [expo],
    settings: { react: { version: '19.2' } },
    rules: {
      // These four parse every dependency, which is slow; the bundle exports check imports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // Every text on screen comes from a translation key.
  { files: ['mobile/src/**/*.js'], ignores: TESTS, rules: { 'react/jsx-no-literals': 'error' } },
  {
    files: ['mobile/**/*.test.js', 'mobile/tests/**', 'mobile/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  keepOut(['core/**'], ['backend', ...OUTSIDE_SERVER], ['node:']),
  keepOut(['backend/app/**'], OUTSIDE_SERVER),
  keepOut(['backend/app/routes/**'], ['models', 'matching', ...OUTSIDE_SERVER], ['kysely']),
  keepOut(['backend/app/services/**'], ['routes', ...OUTSIDE_SERVER], ['kysely', 'fastify']),
  keepOut(['backend/app/models/**'], ['routes', 'services', ...OUTSIDE_SERVER]),
  keepOut(
    ['backend/app/matching/**', 'backend/app/bank/**'],
    ['routes', 'services', 'models', ...OUTSIDE_SERVER],
    ['kysely', 'node:fs'],
  ),
  keepOut(['mobile/src/components/**'], ['backend'], ['axios']),
  keepOut(['mobile/src/store/**'], ['backend', 'components', 'navigation']),
  keepOut(['mobile/src/device/**'], ['backend', 'components', 'navigation', 'store']),
);
