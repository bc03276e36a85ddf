const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'store', 'utils', 'types'];
const PRODUCT_DIRECTORIES = [...LAYERS, 'config', 'context', 'legal', 'locales'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const EXPORTED_HOOK_SELECTOR = [
  'ExportNamedDeclaration > FunctionDeclaration[id.name=/^use[A-Z]/]',
  'ExportNamedDeclaration > VariableDeclaration > VariableDeclarator[id.name=/^use[A-Z]/]',
].join(', ');

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: [...PRODUCT_DIRECTORIES, 'AppRoot.tsx'], from: 'adapters/device' },
  {
    target: [...PRODUCT_DIRECTORIES, 'adapters', 'AppRoot.tsx', 'index.tsx'],
    from: ['dev', 'test', 'e2e', 'server'],
  },
  { target: 'utils', from: ['adapters', 'context'] },
];

/** A feature has one name, which its directory has in every layer that it uses. */
const FEATURES = [
  'account',
  'admin',
  'answers',
  'auth',
  'changes',
  'corrections',
  'downloads',
  'historicalMaps',
  'legal',
  'location',
  'map',
  'mapScans',
  'narration',
  'navigation',
  'nearby',
  'placeEditing',
  'placeFilter',
  'placeImport',
  'places',
  'proposals',
  'review',
  'search',
  'topicPreview',
  'topics',
  'tourAuthoring',
  'tourReports',
  'tourRun',
  'tours',
  'tourSharing',
  'users',
  'walks',
  'welcome',
];
const SHARED_DIRECTORIES = ['api', 'content', 'forms', 'root', 'saving', 'storage', 'ui'];

for (const layer of ['components', 'hooks', 'services', 'store', 'utils']) {
  for (const entry of readdirSync(path.join(__dirname, layer), { withFileTypes: true })) {
    if (entry.isDirectory() && ![...FEATURES, ...SHARED_DIRECTORIES].includes(entry.name)) {
      throw new Error(`${layer}/${entry.name} is in neither FEATURES nor SHARED_DIRECTORIES`);
    }
  }
}

/**
 * TypeScript resolves globals itself, and import/no-cycle serialises the list of over 1,000
 * for each import that it follows.
 */
function limitGlobalsToJavaScript(config) {
  const { globals, ...languageOptions } = config.languageOptions ?? {};
  if (!globals || config.files) return config;
  return [
    { ...config, languageOptions },
    { ignores: ['**/*.{ts,tsx}'], languageOptions: { globals } },
  ];
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'playwright-report/',
    'types/api.generated.ts',
  ]),
  expoConfig.map(limitGlobalsToJavaScript),
  prettierConfig,
  {
    settings: {
      // No import cycle passes through a package, so import/no-cycle need not parse them.
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      // TypeScript checks these, and they parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // One program for all files: the project service would build a second one for dev/.
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // Nothing imports these files, and the rule would traverse the import graph again for each.
    ignores: ['**/*.{test,spec}.{ts,tsx}'],
    rules: { 'import/no-cycle': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: restrictedZones }] },
  },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: EXPORTED_HOOK_SELECTOR,
          message: 'An exported hook belongs under hooks/.',
        },
      ],
    },
  },
  {
    files: ['store/**', 'services/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'v',
          property: 'object',
          message: 'It drops unlisted fields: use v.looseObject.',
        },
      ],
    },
  },
  {
    files: ['utils/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
