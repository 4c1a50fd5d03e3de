const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** From the top: a directory of src/ imports only from its own layer and those below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['navigation', 'stores'],
  ['session'],
  ['import'],
  ['library', 'sync'],
  ['records', 'links', 'canvas'],
  ['search', 'images'],
  ['db', 'api', 'services', 'theme', 'i18n'],
  ['utils'],
];
const REACT_DIRECTORIES = [
  'app',
  'components',
  'navigation',
  'stores',
  'services',
  'theme',
  'i18n',
];
const DOMAIN_DIRECTORIES = LAYERS.flat().filter((name) => !REACT_DIRECTORIES.includes(name));
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const toSourcePaths = (names) => names.map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  toSourcePaths(LAYERS.slice(0, index + 1).flat()).map((from) => ({
    target: toSourcePaths(layer),
    from,
    // The image decoder service shares this module, which imports nothing.
    except: from === './src/images' ? ['./pixels.ts'] : [],
  })),
);

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'server', 'dev/public', 'dev/.data'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'dev/jest/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**', 'desktop/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./index.ts', './src', './desktop'], from: './dev' }] },
      ],
    },
  },
  {
    files: DOMAIN_DIRECTORIES.map((name) => `src/${name}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo)',
              message: 'Domain logic runs without React: pass the dependency as an argument.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/app/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { name: 'axios', message: 'HTTP belongs in src/api.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Color literals belong in src/theme.',
        },
        {
          selector: 'CallExpression[callee.property.name=/^(query|transact)$/]',
          message: 'SQL belongs in a domain directory.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The preview gets its stand-ins from dev/index.ts.',
        },
      ],
    },
  },
  // A Playwright fixture must destructure its first argument, and its `use` is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
