import { readdirSync } from 'node:fs';

import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** A directory of src/ may import only those before it, so the directories form no cycle. */
const DIRECTORY_ORDER = [
  // Infrastructure, which imports no resource.
  ...['database', 'storage', 'mail', 'http'],
  ...['changes', 'users', 'auth', 'city', 'markers', 'media', 'streets', 'routing', 'search'],
  ...[
    'places',
    'historical-maps',
    'map-scans',
    'tours',
    'topics',
    'bundles',
    'walks',
    'tour-authoring',
    'tour-reports',
  ],
  ...['place-editing', 'proposals', 'corrections', 'overview', 'topic-preview'],
  ...['place-import', 'city-import', 'account', 'web-pages', 'cli'],
];

const DEV_PATTERN = { group: ['**/dev/**'], message: 'The release must work without dev/.' };

const sourceDirectories = readdirSync(new URL('src', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

function createDirectoryConfig(directory) {
  const index = DIRECTORY_ORDER.indexOf(directory);
  if (index === -1) throw new Error(`Add src/${directory} to DIRECTORY_ORDER`);
  const laterDirectoryPatterns = DIRECTORY_ORDER.slice(index + 1).map((laterDirectory) => ({
    regex: `^(\\.\\./)+${laterDirectory}/`,
    message: `${laterDirectory} comes after ${directory} in DIRECTORY_ORDER.`,
  }));
  return {
    files: [`src/${directory}/**/*.ts`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_PATTERN, ...laterDirectoryPatterns] }],
    },
  };
}

export default defineConfig(
  { ignores: ['dist', 'storage', 'coverage'] },
  eslint.configs.recommended,
  { files: ['*.js'], languageOptions: { globals: { URL: 'readonly' } } },
  {
    files: ['**/*.ts'],
    extends: [typescriptEslint.configs.recommended],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['src/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_PATTERN] }] },
  },
  sourceDirectories.map(createDirectoryConfig),
);
